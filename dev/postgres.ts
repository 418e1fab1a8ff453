import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Where Linux packages and Homebrew put the socket. Only there does the OS user need no password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** `DATABASE_URL`, or else the dev database on the local server, as the OS user. */
export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@localhost/saybill_dev${socket ? `?host=${socket}` : ''}`;
}

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  sql: string,
): Promise<Row[]> {
  const connection = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await connection.connect();
  try {
    return (await connection.query<Row>(sql)).rows;
  } finally {
    await connection.end();
  }
}

/** Gives the new database's address. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  const [database, source] = [name, template].map((one) => pg.escapeIdentifier(one));
  await queryOnce(
    databaseUrl('postgres'),
    `CREATE DATABASE ${database} TEMPLATE ${source} ENCODING 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
  await queryOnce(databaseUrl('postgres'), sql);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const url = devDatabaseUrl();
  try {
    await queryOnce(url, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing) throw error;
    await createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)));
  }
}
