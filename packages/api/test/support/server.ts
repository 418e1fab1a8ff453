import { randomUUID } from 'node:crypto';
import {
  API_PREFIX,
  createApp,
  readSettings,
  SessionsService,
  systemsNamedIn,
  type Environment,
  type OutsideSystems,
} from '@saybill/api';
import type { ProfileInput } from '@saybill/shared';
import { DataSource } from 'typeorm';
import { ApiCaller } from '../../../../dev/api-caller.ts';
import { TestAccount } from './account.ts';
import { START_OF_TESTS, TestClock } from './clock.ts';
import { createTestDatabase } from './database.ts';
import { startSmtp } from './smtp.ts';

export interface ServerOptions {
  /** Another server's `DATABASE_URL` makes this one run beside it. */
  env?: Environment;
  systems?: Partial<OutsideSystems>;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real app on a free port, with a database, an SMTP server and a clock of its own. */
export async function startServer({ env = {}, systems = {} }: ServerOptions = {}) {
  const database = env.DATABASE_URL ? null : await createTestDatabase();
  const smtp = await startSmtp();
  const clock = new TestClock();
  const settings = readSettings({
    DATABASE_URL: database?.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'billing@service.example',
    RATE_LIMIT_PER_MINUTE: '0',
    LOG_LEVEL: 'error',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
    WEB_ROOT: process.env.WEB_ROOT,
    ...env,
  });
  const app = await createApp(settings, { ...systemsNamedIn(settings), clock, ...systems });
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const apiUrl = url + API_PREFIX;

  /** Signs in without a code. A new address has no business set up. */
  async function signIn(email = `user-${randomUUID()}@atelier.example`) {
    return new TestAccount(apiUrl, email, await app.get(SessionsService).open(email));
  }

  return {
    app,
    url,
    apiUrl,
    settings,
    smtp,
    clock,
    anonymous: new ApiCaller(apiUrl),
    sql: (query: string, parameters?: unknown[]) => app.get(DataSource).query(query, parameters),
    signIn,
    /** A new account whose business is set up: euros, VAT at 20 %, Paris time. */
    async newAccount(profile: Partial<ProfileInput> = {}) {
      const account = await signIn();
      await account.put('/profile', {
        business_name: 'Atelier Ana',
        address: '12 rue des Lilas\n69001 Lyon',
        email: 'ana@atelier.example',
        default_vat_bp: 2000,
        time_zone: 'Europe/Paris',
        ...profile,
      });
      return account;
    },
    reset() {
      clock.set(START_OF_TESTS);
      smtp.reset();
    },
    async close() {
      await smtp.close();
      app.getHttpServer().closeAllConnections();
      await app.close();
      await database?.drop();
    },
  };
}
