import { profileSchema } from '@saybill/shared';
import { expect, test } from 'vitest';
import { useServer } from './support/index.ts';
import { aLogo, PNG_PIXEL } from './support/logo.ts';

const server = useServer();

const ESSENTIALS = {
  business_name: 'Atelier Brune',
  address: '1 rue Haute',
  email: 'hello@brune.example',
  default_vat_bp: 1000,
};

test('the essentials are enough to set a business up', async () => {
  const profile = await (await server.signIn()).put('/profile', ESSENTIALS);
  expect(profileSchema.strict().parse(profile)).toMatchObject({
    ...ESSENTIALS,
    currency: 'EUR',
    default_validity_days: 30,
    vat_regime: 'standard',
  });
});

test('legal and bank details outlast a save that leaves them out', async () => {
  const ana = await server.newAccount({
    country: 'fr',
    legal_form: 'EI',
    iban: 'fr76 3000 6000 0112 3456 7890 189',
    bic: 'agrifrpp',
  });
  expect(await ana.put('/profile', { ...ESSENTIALS, legal_form: '' })).toMatchObject({
    country: 'FR',
    legal_form: null,
    iban: 'FR7630006000011234567890189',
    bic: 'AGRIFRPP',
  });
});

test('each bad field is named, and nothing changes', async () => {
  const ana = await server.newAccount();
  const before = await ana.get('/profile');
  const { body } = await ana.request('PUT', '/profile', {
    ...ESSENTIALS,
    iban: 'FR7630006000011234567890188',
    default_vat_bp: 10_001,
    time_zone: 'Mars/Olympus',
  });

  expect(body.fields).toEqual({
    iban: 'invalid_iban',
    default_vat_bp: 'percent_range',
    time_zone: 'invalid',
  });
  expect(await ana.get('/profile')).toEqual(before);
});

test('the printed e-mail is not a way to sign in', async () => {
  const ana = await server.newAccount({ email: 'printed@atelier.example' });
  expect((await server.signIn('printed@atelier.example')).id).not.toBe(ana.id);
  expect((await server.signIn(ana.email)).id).toBe(ana.id);
});

test("the counts are this year's, and a save cannot set them", async () => {
  const ana = await server.newAccount();
  await ana.createSent();
  expect(await ana.put('/profile', { ...ESSENTIALS, quote_seq: 9 })).toMatchObject({
    quote_seq: 1,
    invoice_seq: 0,
  });

  server.clock.set('2026-12-31T23:30:00Z');
  expect((await (await server.signIn(ana.email)).get('/profile')).quote_seq).toBe(0);
});

test('a logo stays readable after it is replaced or removed', async () => {
  const ana = await server.newAccount();
  const { logo_id } = await ana.put('/profile/logo', aLogo(PNG_PIXEL, 'jpeg'));

  expect((await ana.put('/profile/logo', aLogo())).logo_id).not.toBe(logo_id);
  expect((await ana.delete('/profile/logo')).logo_id).toBeNull();
  expect(await ana.get(`/logos/${logo_id}`)).toEqual(aLogo(PNG_PIXEL, 'png'));
});

const widePng = Buffer.from(PNG_PIXEL);
widePng.writeUInt32BE(50_000, 16);

test.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a cut PNG', PNG_PIXEL.subarray(0, 50)],
  ['a JPEG with no picture', Buffer.from('ffd8ffe00002ffd9', 'hex')],
  ['a picture 50,000 pixels wide', widePng],
])('%s is refused as a logo', async (_, bytes) => {
  const ana = await server.newAccount();
  const { logo_id } = await ana.put('/profile/logo', aLogo());

  expect(await ana.request('PUT', '/profile/logo', aLogo(bytes))).toMatchObject({
    status: 400,
    body: { code: 'invalid_logo' },
  });
  expect((await ana.get('/profile')).logo_id).toBe(logo_id);
});

test('a service keeps its figure when the currency has another minor unit', async () => {
  const ana = await server.newAccount();
  const { id } = await ana.createService({ unit_price_cents: 6000 });
  const prices = [];
  for (const currency of ['GBP', 'JPY', 'TND']) {
    await ana.updateProfile({ currency });
    prices.push((await ana.get(`/services/${id}`)).unit_price_cents);
  }
  expect(prices).toEqual([6000, 60, 60_000]);
});
