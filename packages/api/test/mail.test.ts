import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { SmtpMailer } from '../src/modules/mail/smtp-mailer.ts';
import { startSmtp, type TestSmtp } from './support/smtp.ts';

const MAIL = { to: 'dupont@client.example', subject: 'Your quote', text: 'Hello' };

let smtp: TestSmtp;
beforeAll(async () => void (smtp = await startSmtp()));
beforeEach(() => smtp.reset());
afterAll(() => smtp.close());

function mailer(settings = {}) {
  return new SmtpMailer({
    SMTP_URL: smtp.url,
    SMTP_TIMEOUT_MS: 25_000,
    MAIL_FROM: { name: '', address: 'billing@service.example' },
    ...settings,
  });
}

test.each([
  ['accept', 'accepted'],
  ['refuse', 'refused'],
  ['refuse-message', 'refused'],
  ['hang-up-early', 'refused'],
  ['hang-up', 'uncertain'],
] as const)('a server set to %s gives "%s"', async (behaviour, outcome) => {
  smtp.behaviour = behaviour;
  expect(await mailer().send(MAIL)).toBe(outcome);
});

test('silence before the message leaves is a definite failure', async () => {
  smtp.behaviour = 'stall-early';
  expect(await mailer({ SMTP_TIMEOUT_MS: 500 }).send(MAIL)).toBe('refused');
});

test('silence after the message has left is an unknown outcome', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  smtp.behaviour = 'stall';
  const outcome = mailer().send(MAIL);
  await smtp.stalled();
  vi.advanceTimersByTime(25_000);
  expect(await outcome).toBe('uncertain');
});

test('a server that is down is a definite failure', async () => {
  const stopped = await startSmtp();
  await stopped.close();
  expect(await mailer({ SMTP_URL: stopped.url }).send(MAIL)).toBe('refused');
});

test.each([
  ['smtps', { secure: true }],
  ['smtp', { disabledCommands: [] }],
])('signs in over TLS with %s://, and checks the certificate', async (scheme, options) => {
  const secured = await startSmtp({
    ...options,
    authOptional: false,
    onAuth: ({ username, password }, { secure }, answer) =>
      secure && password === 'p@ss' ? answer(null, { user: username }) : answer(new Error('No')),
  });
  onTestFinished(() => secured.close());
  const url = secured.url.replace('smtp://', `${scheme}://ana:p%40ss@`);

  expect(await mailer({ SMTP_URL: url }).send(MAIL)).toBe('refused');
  const trusting = `${url}?tls.rejectUnauthorized=false`;
  expect(await mailer({ SMTP_URL: trusting }).send(MAIL)).toBe('accepted');
});

test('what the user typed adds no header and no recipient', async () => {
  await mailer().send({
    ...MAIL,
    senderName: 'Roux & Fils" <x@other.example>\r\nBcc: y@other.example',
    subject: 'Hello\r\nBcc: z@other.example',
    replyTo: 'ana@atelier.example',
  });
  const [mail] = smtp.mails;
  expect(mail.recipients).toEqual([MAIL.to]);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.from.value.map(({ address }) => address)).toEqual(['billing@service.example']);
  expect(mail.replyTo.text).toBe('ana@atelier.example');
});
