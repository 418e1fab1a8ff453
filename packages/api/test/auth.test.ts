import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { SessionsService } from '../src/modules/auth/sessions.service.ts';
import { SignInCodesService } from '../src/modules/auth/sign-in-codes.service.ts';
import { TestAccount, useServer } from './support/index.ts';

const server = useServer();

let email: string;
beforeEach(() => void (email = `${randomUUID()}@atelier.example`));

const ask = (on = server, body = {}) =>
  on.anonymous.request('POST', '/auth/code', { email, ...body });
const verify = (code: string, on = server) =>
  on.anonymous.request('POST', '/auth/verify', { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function nextCode() {
  server.clock.advance({ seconds: 60 });
  expect((await ask()).status).toBe(204);
  return server.smtp.codeFor(email);
}

test('a mailed code signs in once, and the first sign-in makes a blank profile', async () => {
  const code = await nextCode();
  const { body } = await verify(code);
  const profile = await new TestAccount(server.apiUrl, email, body).get('/profile');

  expect(profile).toMatchObject({ id: body.profile_id, email, business_name: '', currency: 'EUR' });
  expect(await verify(code)).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
});

test('an address is the same account in any case and with outer spaces', async () => {
  const { id } = await server.signIn(email);
  await ask(server, { email: `  ${email.toUpperCase()} `, language: 'fr' });

  expect(server.smtp.mails[0].subject).toContain('votre code');
  expect((await verify(server.smtp.codeFor(email))).body.profile_id).toBe(id);
});

test('neither a code nor a token is stored as it is', async () => {
  const code = await nextCode();
  const [{ code_hash }] = await server.sql('SELECT * FROM sign_in_codes WHERE email = $1', [email]);
  const { token, profile_id } = (await verify(code)).body;
  const [{ token_hash }] = await server.sql('SELECT * FROM sessions WHERE owner_id = $1', [
    profile_id,
  ]);

  expect(code_hash.includes(code)).toBe(false);
  expect([token_hash.toString(), token_hash.toString('base64url')]).not.toContain(token);
});

test('a second code must wait 60 seconds', async () => {
  await ask();
  server.clock.advance({ seconds: 45 });
  const early = await ask();

  expect(early).toMatchObject({ status: 429, body: { code: 'code_cooldown' } });
  expect(early.headers.get('Retry-After')).toBe('15');
  expect(server.smtp.mails).toHaveLength(1);
});

test.each([
  [599, 200],
  [601, 401],
])('after %i seconds a code gives %i', async (seconds, status) => {
  const code = await nextCode();
  server.clock.advance({ seconds });
  expect((await verify(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gives %i', async (tries, status) => {
  const code = await nextCode();
  for (let n = 0; n < tries; n++) await verify(otherThan(code));
  expect((await verify(code)).status).toBe(status);
});

test('twenty wrong tries close an address for the day', async () => {
  let code = '';
  for (let n = 0; n < 20; n++) {
    if (n % 4 === 0) code = await nextCode();
    await verify(otherThan(code));
  }
  expect(await verify(code)).toMatchObject({ status: 429, body: { code: 'too_many_tries' } });
  expect((await ask()).body.code).toBe('too_many_tries');

  server.clock.advance({ days: 1 });
  expect((await verify(await nextCode())).status).toBe(200);
});

test('an address gets twenty codes a day', async () => {
  for (let n = 0; n < 20; n++) await nextCode();
  server.clock.advance({ minutes: 5 });
  expect(await ask()).toMatchObject({ status: 429, body: { code: 'too_many_codes' } });
});

test('a code that could not be mailed is reported, and can be asked for again at once', async () => {
  server.smtp.behaviour = 'refuse';
  expect(await ask()).toMatchObject({ status: 502, body: { code: 'mail_refused' } });
  server.smtp.behaviour = 'accept';
  expect((await ask()).status).toBe(204);
});

test('a resend that could not be mailed leaves the earlier code working', async () => {
  const code = await nextCode();
  server.clock.advance({ seconds: 60 });
  server.smtp.behaviour = 'refuse';
  expect((await ask()).status).toBe(502);
  expect((await verify(code)).status).toBe(200);
});

test('signing out ends that sign-in and no other', async () => {
  const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
  await phone.post('/auth/sign-out');

  expect((await phone.request('GET', '/profile')).status).toBe(401);
  expect((await tablet.request('GET', '/profile')).status).toBe(200);
});

test('a token lasts while it is used, and is forgotten after 90 idle days', async () => {
  const [used, idle] = [await server.signIn(email), await server.signIn(email)];
  server.clock.advance({ days: 89 });
  await used.get('/profile');
  server.clock.advance({ days: 2 });
  expect((await idle.request('GET', '/profile')).status).toBe(401);

  await server.app.get(SessionsService).forgetExpired();
  expect(await server.sql('SELECT FROM sessions WHERE owner_id = $1', [used.id])).toHaveLength(1);
  expect((await used.request('GET', '/profile')).status).toBe(200);
});

test('an address that asked for a code is forgotten after two days', async () => {
  await ask();
  server.clock.advance({ days: 2 });
  await server.app.get(SignInCodesService).forgetOldAddresses();
  expect(await server.sql('SELECT FROM sign_in_codes WHERE email = $1', [email])).toEqual([]);
});

describe('on two servers at once', () => {
  const second = useServer(() => ({
    env: { DATABASE_URL: server.settings.DATABASE_URL, SMTP_URL: server.smtp.url },
  }));

  async function statusesOf(call: (on: typeof server) => Promise<{ status: number }>) {
    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, n) => call(n % 2 ? server : second)),
    );
    return replies.map(({ status }) => status).sort();
  }

  test('forty requests mail one code', async () => {
    expect(await statusesOf(ask)).toEqual([204, ...Array(39).fill(429)]);
    expect(server.smtp.mails).toHaveLength(1);
  });

  test('of forty guesses only five are compared', async () => {
    const code = await nextCode();
    expect(await statusesOf((on) => verify(otherThan(code), on))).toEqual(Array(40).fill(401));

    const [row] = await server.sql('SELECT * FROM sign_in_codes WHERE email = $1', [email]);
    expect(row.wrong_tries_today).toBe(5);
    expect((await verify(code)).status).toBe(401);
  });

  test('the right code signs in once', async () => {
    const code = await nextCode();
    expect(await statusesOf((on) => verify(code, on))).toEqual([200, ...Array(39).fill(401)]);
  });
});
