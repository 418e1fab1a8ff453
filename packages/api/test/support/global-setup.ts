import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDatabase, databaseUrl, dropDatabase } from '../../../../dev/postgres.ts';
import { databaseOptions, openDatabase } from '../../src/database/open-database.ts';
import { explainStartFailure } from '../../src/start-failure.ts';

/**
 * Migrates one template database for this run. The run holds a connection under the template's
 * name, so runs can overlap, and the next one clears up after any that was killed.
 */
export default async function setUp() {
  const template = `saybill_test_${randomBytes(4).toString('hex')}`;
  const run = new pg.Client({
    connectionString: databaseUrl('postgres'),
    application_name: template,
  });
  try {
    await run.connect();
    const database = await openDatabase(databaseOptions(await createDatabase(template)));
    await database.destroy();
  } catch (error) {
    await run.end();
    throw new Error(explainStartFailure(error));
  }
  process.env.TEST_TEMPLATE_DATABASE = template;

  return async function tearDown() {
    const { rows } = await run.query(
      `SELECT datname FROM pg_database, substring(datname FROM '^saybill_test_[0-9a-f]{8}') AS run
       WHERE datname ~ '^saybill_test(_[0-9a-f]{8}){1,2}$' AND pg_has_role(datdba, 'USAGE')
         AND (run = $1 OR NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = run))`,
      [template],
    );
    for (const { datname } of rows) await dropDatabase(datname);
    await run.end();
  };
}
