import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, it } from 'vitest';
import { at, MAIL, readyToSend, verdict } from '../documents/helpers.ts';
import { useServer } from '../support/index.ts';

// If a waiting request held a database connection, this many would leave none for anyone else.
const POOL_SIZE = 2;
const WAITING = 6;

const unanswered = [];
const silentModel = createServer((_request, response) => unanswered.push(response));
afterAll(() => silentModel.close());

const server = useServer(async () => {
  await once(silentModel.listen(0, '127.0.0.1'), 'listening');
  const LLM_BASE_URL = `http://127.0.0.1:${silentModel.address().port}/v1`;
  return { env: { LLM_BASE_URL, LLM_MODEL: 'silent', DATABASE_POOL_SIZE: String(POOL_SIZE) } };
});

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

it('serves everyone, the sender included, while the mail server stalls', async () => {
  const ana = await server.newAccount();
  const documents = await times(WAITING, async () => readyToSend(ana, await ana.createDraft()));
  server.smtp.behaviour = 'stall';
  const sending = Promise.all(documents.map((one) => ana.request('POST', at(one, '/send'), MAIL)));
  await server.smtp.stalled(WAITING);

  server.smtp.behaviour = 'accept';
  for (const user of [ana, await server.newAccount()]) {
    expect((await user.createSent()).status).toBe('sent');
  }

  server.smtp.release();
  expect((await sending).map(verdict)).toEqual(Array(WAITING).fill('200'));
});

it('serves everyone while the language model stalls', async () => {
  const request = { text: 'Paint 2 rooms, 3 days at 250 a day', type: 'quote' };
  const drafting = times(WAITING, async () =>
    (await server.newAccount()).request('POST', '/ai/draft', request),
  );
  while (unanswered.length < WAITING) await once(silentModel, 'request');

  expect((await (await server.newAccount()).createSent()).status).toBe('sent');
  expect(unanswered.filter((response) => response.closed)).toEqual([]);

  silentModel.closeAllConnections();
  expect((await drafting).map(({ body }) => body.code)).toEqual(Array(WAITING).fill('ai_failed'));
});
