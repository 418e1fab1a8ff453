import { expect, test } from 'vitest';
import { QuotasService } from '../src/modules/quotas/quotas.service.ts';
import { useServer } from './support/index.ts';

const server = useServer({ env: { MAILS_PER_DAY: '3', AI_CALLS_PER_DAY: '0' } });
const spend = (id: string, kind: 'mail' | 'ai') => server.app.get(QuotasService).spend(id, kind);

test('a quota holds under parallel use, for one account and one day', async () => {
  const [ana, ben] = [await server.newAccount(), await server.newAccount()];
  const tries = await Promise.allSettled(Array.from({ length: 20 }, () => spend(ana.id, 'mail')));

  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  await expect(spend(ana.id, 'mail')).rejects.toMatchObject({
    status: 429,
    code: 'mail_quota',
    details: { retryAfterSeconds: 14 * 60 * 60 },
  });
  await expect(spend(ben.id, 'mail')).resolves.toBeUndefined();

  server.clock.advance({ days: 1 });
  await expect(spend(ana.id, 'mail')).resolves.toBeUndefined();
});

test('a quota of zero allows nothing', async () => {
  const { id } = await server.newAccount();
  await expect(spend(id, 'ai')).rejects.toMatchObject({ code: 'ai_quota' });
});
