import type { EntityManager, EntityTarget, ObjectLiteral } from 'typeorm';
import { queryPrepared } from './prepared.ts';

// Rows travel as one JSON parameter. A statement's text then depends only on the columns given, so
// it can be prepared, where TypeORM builds a new one with a parameter for every value.

/** The entity's columns that any of these rows has a value for. */
export function columnsGiven<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  rows: Partial<Row>[],
): string[] {
  return manager.dataSource
    .getMetadata(entity)
    .columns.filter(({ propertyName }) => rows.some((row) => row[propertyName] !== undefined))
    .map(({ databaseName }) => databaseName);
}

/** A column that no row gives takes its default. One that only some give is null in the others. */
export async function insertRows<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  rows: Partial<Row>[],
  { skipTaken = false } = {},
): Promise<void> {
  if (rows.length === 0) return;
  const table = manager.dataSource.getMetadata(entity).tableName;
  const columns = columnsGiven(manager, entity, rows).join();
  await queryPrepared(
    manager,
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)
     ${skipTaken ? 'ON CONFLICT DO NOTHING' : ''}`,
    [JSON.stringify(rows)],
  );
}
