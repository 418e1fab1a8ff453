import { hash } from 'node:crypto';
import type { PoolClient } from 'pg';
import { QueryFailedError, type EntityManager } from 'typeorm';

/**
 * Like `manager.query`, but each connection parses and plans the statement only once. It is for
 * frequent statements that find their rows by key, as one plan must suit accounts of every size.
 * Name the result's columns: PostgreSQL refuses a prepared `*` once a migration has added one.
 */
export async function queryPrepared<Row = never>(
  manager: EntityManager,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const connection: PoolClient = await runner.connect();
    const name = hash('sha256', text, 'base64url');
    const { rows } = await connection.query({ name, text, values }).catch((error: Error) => {
      throw new QueryFailedError(text, values, error);
    });
    return rows;
  } finally {
    if (runner !== manager.queryRunner) await runner.release();
  }
}
