import type { TestServer } from './server.ts';

export interface Route {
  /** Such as `PUT /clients/{id}`. */
  name: string;
  method: string;
  path: string;
  queryNames: string[];
}

/** Every route in the server's OpenAPI document, so that a test of all routes misses no new one. */
export async function listRoutes(server: TestServer): Promise<Route[]> {
  const { paths } = await (await fetch(`${server.url}/api/docs-json`)).json();
  return Object.entries(paths).flatMap(([fullPath, operations]) =>
    Object.entries(operations).map(([verb, { parameters = [] }]) => {
      const [method, path] = [verb.toUpperCase(), fullPath.replace('/api/v1', '')];
      const queryNames = parameters.filter((one) => one.in === 'query').map(({ name }) => name);
      return { name: `${method} ${path}`, method, path, queryNames };
    }),
  );
}

/** Every row of every table, as text, by table. */
export async function dumpTables(server: TestServer): Promise<Record<string, string[]>> {
  const tables = await server.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await server.sql(`SELECT t::text AS text FROM ${tablename} t ORDER BY 1`);
    dump[tablename] = rows.map(({ text }) => text);
  }
  return dump;
}
