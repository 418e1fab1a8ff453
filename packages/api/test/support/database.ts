import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../../../dev/postgres.ts';

/** A copy of this run's migrated template, which global-setup.ts makes. */
export async function createTestDatabase({ migrated = true } = {}) {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  if (!template) throw new Error('Run this through Vitest or Playwright.');
  const name = `${template}_${randomBytes(4).toString('hex')}`;
  const url = await createDatabase(name, migrated ? template : undefined);
  return { url, drop: () => dropDatabase(name) };
}
