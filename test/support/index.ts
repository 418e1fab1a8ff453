import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { ProfileInput } from '@saybill/shared';
import { startModelServer, type ModelServer } from '../../dev/stand-ins/model-server.ts';
import type { TestAccount } from '../../packages/api/test/support/account.ts';
import { START_OF_TESTS } from '../../packages/api/test/support/clock.ts';
import { startServer, type TestServer } from '../../packages/api/test/support/server.ts';

export * from '../../packages/api/test/support/account.ts';
export { expect };

/** Puts the account's sign-in in the browser's storage, as if it had signed in there earlier. */
async function signInAs(context: BrowserContext, account: TestAccount) {
  const { token, email, apiUrl } = account;
  const session = { version: 1, token, email, profile: await account.get('/profile') };
  const localStorage = [{ name: 'saybill/session', value: JSON.stringify(session) }];
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: new URL(apiUrl).origin, localStorage }],
  });
}

interface WorkerFixtures {
  /** The stand-in models behind OpenAI-compatible routes. */
  models: ModelServer;
  /** The built server and browser app, on PostgreSQL and a real SMTP server. */
  server: TestServer;
  serverEnv: Record<string, string | undefined>;
}

interface TestFixtures {
  /** What `account`'s profile has besides the defaults. */
  business: Partial<ProfileInput>;
  /** A new account that is set up, and signed in on the page. */
  account: TestAccount;
  /** Moves the server's and the browser's clock to a day or an instant. */
  travelTo: (when: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  business: [{}, { option: true }],

  models: [
    async ({}, use) => {
      const models = await startModelServer();
      await use(models);
      await models.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ models, serverEnv }, use) => {
      const standIns = {
        LLM_BASE_URL: models.baseUrl,
        LLM_MODEL: 'stand-in',
        SPEECH_URL: models.speechUrl,
      };
      const server = await startServer({ env: { ...standIns, ...serverEnv } });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  context: async ({ context, server, models }, use) => {
    server.reset();
    for (const route of [models.chat, models.speech]) route.calls.length = route.next.length = 0;
    // The date is fixed but the time runs, or animations would never end.
    await context.clock.setSystemTime(START_OF_TESTS);

    const crashes: string[] = [];
    context.on('weberror', (crash) => crashes.push(String(crash.error().stack)));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) crashes.push(message.text());
    });
    await use(context);
    expect(crashes, 'uncaught errors and blocked content').toEqual([]);
  },

  account: async ({ server, context, business }, use) => {
    const account = await server.newAccount(business);
    await signInAs(context, account);
    await use(account);
  },

  travelTo: ({ server, context }, use) =>
    use(async (when) => {
      server.clock.set(when);
      await context.clock.setSystemTime(server.clock.now());
    }),
});
