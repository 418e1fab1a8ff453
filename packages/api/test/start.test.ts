import { databaseOptions, explainStartFailure, openDatabase, readSettings } from '@saybill/api';
import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '../src/database/migrations/index.ts';
import { createTestDatabase } from './support/database.ts';
import { startServer } from './support/index.ts';
import { startSmtp } from './support/smtp.ts';

const REQUIRED = {
  DATABASE_URL: 'postgresql://saybill@db.example/saybill',
  SMTP_URL: 'smtps://saybill:secret@mail.example',
  MAIL_FROM: 'Billing <billing@service.example>',
};

test('three settings are enough, and a blank one is unset', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', LLM_BASE_URL: ' ' })).toMatchObject({
    PORT: 3000,
    MAIL_FROM: { name: 'Billing', address: 'billing@service.example' },
  });
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [
    { SMTP_URL: 'https://saybill:secret@mail.example' },
    'SMTP_URL must start with smtp:// or smtps://',
  ],
  [{ MAIL_FROM: 'Billing' }, 'MAIL_FROM must be an address'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ LLM_BASE_URL: 'http://models.example/v1' }, 'LLM_MODEL is required with LLM_BASE_URL'],
])('%o is refused by name', (change, problem) => {
  expect(() => readSettings({ ...REQUIRED, ...change })).toThrow(
    new Error(`Check the settings: ${problem}.`),
  );
});

test('servers that start together apply each migration once, and each can be undone', async () => {
  const { url, drop } = await createTestDatabase({ migrated: false });
  onTestFinished(drop);
  const opened = await Promise.all([1, 2, 3].map(() => openDatabase(databaseOptions(url))));
  onTestFinished(async () => void (await Promise.all(opened.map((one) => one.destroy()))));
  const [database] = opened;

  expect(await database.query('SELECT FROM migrations')).toHaveLength(migrations.length);

  for (let left = migrations.length; left > 0; left--) await database.undoLastMigration();
  expect(
    await database.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`),
  ).toEqual([{ tablename: 'migrations' }]);
});

test('a database that is down or missing is explained in one line', async () => {
  const explain = (DATABASE_URL: string) =>
    openDatabase(databaseOptions(DATABASE_URL)).catch(explainStartFailure);
  const stopped = await startSmtp();
  await stopped.close();
  const dropped = await createTestDatabase();
  await dropped.drop();

  expect(await explain(stopped.url.replace('smtp', 'postgresql'))).toMatch(
    /^PostgreSQL can't be reached .*DATABASE_URL.*$/,
  );
  expect(await explain(dropped.url)).toMatch(/^PostgreSQL says .*: create it.*$/);
});

test('a server that is told to stop first finishes the mail it is sending', async () => {
  const { url, drop } = await createTestDatabase();
  const server = await startServer({ env: { DATABASE_URL: url } });
  const { smtp } = server;
  onTestFinished(async () => void (await Promise.all([smtp.close(), drop()])));
  smtp.behaviour = 'stall';
  const sending = (await server.newAccount()).createSent();
  await smtp.stalled();

  const stopped = server.app.close();
  await expect.poll(() => server.app.getHttpServer().listening, { timeout: 30_000 }).toBe(false);
  smtp.release();

  expect((await sending).status).toBe('sent');
  await stopped;
});
