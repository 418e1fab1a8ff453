import { DataSource, type DataSourceOptions } from 'typeorm';
import { migrations } from './migrations/index.ts';

export function databaseOptions(url: string, poolSize = 2): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    poolSize,
    migrations,
    applicationName: 'saybill',
    connectTimeoutMS: 10_000,
    installExtensions: false,
    extra: {
      // A server cut off mid-write would otherwise hold its locks until TCP gives up.
      idle_in_transaction_session_timeout: 60_000,
      keepAlive: true,
      // After pg's ten seconds, one user's every save would open a connection and plan anew.
      idleTimeoutMillis: 180_000,
    },
  };
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(options: DataSourceOptions): Promise<DataSource> {
  const database = await new DataSource(options).initialize();
  try {
    // TypeORM takes no lock, so two servers starting together would both apply a migration.
    await database.transaction(async (lockHolder) => {
      await lockHolder.query('SET LOCAL idle_in_transaction_session_timeout = 0');
      await lockHolder.query(`SELECT pg_advisory_xact_lock(hashtext('saybill migrations'))`);
      await database.runMigrations({ transaction: 'all' });
    });
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
