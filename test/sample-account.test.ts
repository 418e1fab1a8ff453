import { standingOn } from '@saybill/shared';
import { expect, test } from 'vitest';
import { SAMPLE_LOGIN, seedSampleAccount } from '../dev/sample/seed.ts';
import { useServer } from '../packages/api/test/support/index.ts';

const server = useServer();

test('the sample account has work at every stage, and is made only once', async () => {
  await seedSampleAccount(server.settings, server.clock.now());
  const sample = await server.signIn(SAMPLE_LOGIN);
  const { items } = await sample.get('/documents?limit=200');

  expect(new Set(items.map((item) => standingOn(item, '2026-03-01')))).toEqual(
    new Set('draft sent accepted declined expired converted overdue part_paid paid'.split(' ')),
  );

  await seedSampleAccount(server.settings, server.clock.now());
  expect((await sample.get('/documents?limit=200')).items).toEqual(items);
}, 240_000);
