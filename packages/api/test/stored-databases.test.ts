import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { queryOnce } from '../../../dev/postgres.ts';
import { createTestDatabase } from './support/database.ts';
import { startServer } from './support/server.ts';

// Each fixture is a `pg_dump --inserts --no-owner` of an account with a row in every table, beside
// what the API answered when it was taken. Add one for each release that migrates, and edit none.
const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (file) => readFileSync(new URL(file, FIXTURES), 'utf8');
const dumps = readdirSync(FIXTURES).filter((file) => file.endsWith('.sql'));

test.each(dumps)('%s opens whole through the migrations, and its series go on', async (dump) => {
  const { email, replies, pdf_sha256, next_invoice } = JSON.parse(
    read(dump.replace('.sql', '.json')),
  );
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(database.drop);
  await queryOnce(database.url, read(dump));
  const server = await startServer({ env: { DATABASE_URL: database.url } });
  onTestFinished(server.close);
  const owner = await server.signIn(email);

  for (const [path, reply] of Object.entries(replies)) {
    expect(await owner.get(path), path).toMatchObject(reply);
  }
  for (const [id, sha256] of Object.entries(pdf_sha256)) {
    const pdf = await owner.get(`/documents/${id}/pdf`);
    expect(createHash('sha256').update(pdf).digest('hex')).toBe(sha256);
  }
  expect((await owner.createSent({ type: 'invoice' })).number).toBe(next_invoice);
});
