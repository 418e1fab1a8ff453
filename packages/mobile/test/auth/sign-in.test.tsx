import { act, screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { MemoryApi } from '../support/memory-api';
import { fill, press } from '../support/render';

async function askForCode(api = new MemoryApi()) {
  const app = await openApp('/', { api, signedIn: false });
  await fill('E-mail', ' Ana@Atelier.example ');
  await press('Send code');
  return app;
}

const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

test('a first sign-in shows a focused code field, then Business Setup', async () => {
  const { api } = await askForCode(new MemoryApi({ business_name: '' }));
  expect(api.calls('auth.requestCode')).toEqual([
    [{ email: 'ana@atelier.example', language: 'en' }],
  ]);
  expect(await screen.findByLabelText('6-digit code')).toHaveProp('autoFocus', true);

  await fill('6-digit code', '123456');
  expect(await screen.findByText('Business setup')).toBeVisible();
});

test('a wrong code is refused inline, and a pasted one opens Documents', async () => {
  await askForCode();
  await fill('6-digit code', '654321');
  expect(await screen.findByText('This code is wrong or has expired.')).toBeVisible();

  await fill('6-digit code', 'Code: 123 456');
  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test.each([
  ['typed', ['6543211', '123456']],
  ['pasted', ['654321123456']],
  ['pasted with the time of its mail', ['09:41 Your Saybill sign-in code is 123456.']],
])('the right code replaces a refused one when it is %s', async (_how, texts) => {
  const { api } = await askForCode();
  await fill('6-digit code', '654321');
  await screen.findByText('This code is wrong or has expired.');

  for (const text of texts) {
    await fill('6-digit code', text);
    expect(screen.queryByDisplayValue('654321')).toBeNull();
  }
  expect(await screen.findByText('No documents yet')).toBeVisible();
  expect(api.calls('auth.verify')).toHaveLength(2);
});

test('a malformed address never reaches the server', async () => {
  const { api } = await openApp('/', { signedIn: false });
  await fill('E-mail', 'ana@atelier');
  await press('Send code');

  expect(screen.getByText(/Enter an e-mail address/)).toBeVisible();
  expect(api.calls('auth.requestCode')).toEqual([]);
});

test('a failed request says why and keeps the address', async () => {
  const api = new MemoryApi();
  api.failNext('auth.requestCode', 429, { code: 'too_many_codes' });
  await askForCode(api);

  expect(await screen.findByText(/Too many codes/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(/Ana@Atelier.example/);
});

test('the code can be resent only after 60 seconds', async () => {
  const { api } = await askForCode();
  wait(59);
  expect(screen.getByText(/Resend code in 1\ss/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  wait(1);
  await press('Resend code');
  expect(api.calls('auth.requestCode')).toHaveLength(2);
  expect(await screen.findByText(/Resend code in 60\ss/)).toBeVisible();
});

test('asking again too soon leads to the code field, with the server’s cooldown', async () => {
  const api = new MemoryApi();
  api.failNext('auth.requestCode', 429, { code: 'code_cooldown', retryAfterSeconds: 42 });
  await askForCode(api);

  expect(await screen.findByText(/Resend code in 42\ss/)).toBeVisible();
});

test('a link into the app leads to Sign-in when signed out', async () => {
  const { pathname } = await openApp('/clients/new', { signedIn: false });
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
  expect(pathname()).toBe('/sign-in');
});

test('a sign-in that the server ended says so, and offers the same address', async () => {
  const { api } = await openApp('/account/legal');
  api.failNext('profile.update', 401);
  await fill('Legal name', 'Ana Brune');
  await press('Save');

  expect(await screen.findByText(/Your sign-in has ended. Sign in again, and/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@atelier.example');
});
