import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { fill, press, setOnline } from '../support/render';

test('a failed checksum warns but still saves, and the rest of the profile stays', async () => {
  const api = new MemoryApi({ payment_terms: '30 days', currency: 'CHF', tax_id: 'FR44732829320' });
  const before = api.profile;
  await openApp('/account/legal', { api });
  await fill('Registration number', '732 829 321');
  expect(await screen.findByText(/SIREN or SIRET doesn’t look right/)).toBeVisible();

  await press('Save');
  expect(api.profile).toEqual({
    ...before,
    registration_number: '732 829 321',
    time_zone: api.profile.time_zone,
  });
});

test('an IBAN with a typo is refused, and a right one is saved without its spaces', async () => {
  const { api } = await openApp('/account/bank');
  await fill('IBAN', 'FR76 3000 6000 0112 3456 7890 188');
  await press('Save');
  expect(screen.getByText(/This IBAN isn’t valid/)).toBeVisible();

  await fill('IBAN', 'fr76 3000 6000 0112 3456 7890 189');
  await press('Save');
  expect(api.profile.iban).toBe('FR7630006000011234567890189');
});

test('changing the currency says what it leaves alone', async () => {
  const { api } = await openApp('/account/defaults');
  choose('Currency', 'GBP');
  expect(await screen.findByText(/saved services aren’t converted/)).toBeVisible();

  await press('Save');
  expect(api.profile.currency).toBe('GBP');
});

test('what was typed outlasts a server error and a lost connection', async () => {
  const { api } = await openApp('/account/business');
  await fill('Business name', 'Atelier Brune');
  api.failNext('profile.update', 500);
  await press('Save');
  expect(screen.getByText(/Something went wrong on the server/)).toBeVisible();

  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await setOnline(true);
  await press('Save');
  expect(api.profile.business_name).toBe('Atelier Brune');
});

test('only a series that is not in use can be given its next number', async () => {
  const api = new MemoryApi({ quote_seq: 1 });
  api.addDocument({ status: 'sent', number: 'Q-2026-0001' });
  await openApp('/account/numbering', { api });

  await press('Change, Next invoice');
  await fill('Next number', '42');
  expect(screen.getByText('It will be numbered F-2026-0042.')).toBeVisible();
  await press('Save');

  expect(await screen.findByText('F-2026-0042')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Change, Next quote' })).toBeNull();
});

test('a save keeps what another device changed while the form was open', async () => {
  const { api } = await openApp('/account/business');
  await fill('Business name', 'Atelier Brune');
  const elsewhere = { address: '9 quai Neuf', payment_terms: 'On receipt' };
  api.profile = { ...api.profile, ...elsewhere };

  await press('Save');
  expect(api.profile).toMatchObject({ ...elsewhere, business_name: 'Atelier Brune' });
});
