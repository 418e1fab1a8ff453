import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { fill, press, toggle } from '../support/render';

async function startSetup() {
  const api = new MemoryApi({ business_name: '', address: '', country: null, default_vat_bp: 0 });
  await openApp('/', { api });
  await fill('Business name', 'Atelier Brune');
  await fill('Postal address', '4 rue des Saules');
  return api;
}

test('a name, an address and a country are enough to start', async () => {
  const api = await startSetup();
  choose('Country', 'DE');
  await press('Save and start');

  expect(await screen.findByText('No documents yet')).toBeVisible();
  expect(api.profile).toMatchObject({
    business_name: 'Atelier Brune',
    country: 'DE',
    email: 'ana@atelier.example',
    vat_regime: 'standard',
    default_vat_bp: 1900,
    default_validity_days: 30,
    currency: 'EUR',
  });
});

test('a typed rate no longer follows the country', async () => {
  const api = await startSetup();
  await fill('Default VAT rate', '5,5');
  choose('Country', 'FR');
  await press('Save and start');

  expect(api.profile.default_vat_bp).toBe(550);
});

test('every problem is shown at once, and nothing is saved', async () => {
  const api = await startSetup();
  choose('Country', '');
  await fill('Default VAT rate', '120');
  await fill('Default quote validity', '400');
  await press('Save and start');

  expect(screen.getByText(/Choose your country/)).toBeVisible();
  expect(screen.getByText(/Enter a rate from 0 to 100/)).toBeVisible();
  expect(screen.getByText('Enter 1 to 365 days.')).toBeVisible();
  expect(api.calls('profile.update')).toEqual([]);
});

test('an exemption of one’s own needs its wording, and ignores the hidden rate', async () => {
  const api = await startSetup();
  choose('Country', 'FR');
  await fill('Default VAT rate', 'none');
  await toggle('switch', 'I charge VAT');
  choose('Reason', 'other');
  await press('Save and start');
  expect(screen.getByText('Fill in this field.')).toBeVisible();

  await fill('Wording to print', 'Exempt training');
  await press('Save and start');
  expect(api.profile).toMatchObject({
    vat_regime: 'other',
    vat_reason: 'Exempt training',
    default_vat_bp: 0,
  });
});

test('a British business is offered pounds', async () => {
  const api = await startSetup();
  choose('Country', 'GB');
  await press('Bill in GBP instead');
  await press('Save and start');

  expect(api.profile.currency).toBe('GBP');
});
