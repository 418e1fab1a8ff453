import { screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { fill, press } from '../support/render';

test.each([
  ['EUR', '19.99', 1999],
  ['EUR', '1 250,50', 125_050],
  ['JPY', '6,000', 6000],
])('a price in %s typed as %s is %i minor units', async (currency, typed, unit_price_cents) => {
  const { api } = await openApp('/services/new', { api: new MemoryApi({ currency }) });
  await fill('Name', 'Tiling');
  choose('Unit', 'm²');
  await fill('Unit price', typed);
  await press('Save');

  expect(api.services.all()).toMatchObject([
    { name: 'Tiling', unit: 'm²', unit_price_cents, vat_bp: null },
  ]);
});

test('a price that could be read two ways is refused, and stays as typed', async () => {
  const { api } = await openApp('/services/new');
  await fill('Name', 'Logo design');
  await fill('Unit price', '1,250');
  await press('Save');

  expect(screen.getByText(/Thousands or decimals/)).toBeVisible();
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('1,250');
  expect(api.services.all()).toEqual([]);
});

test('a rate of 0 % is kept apart from having no rate', async () => {
  const api = new MemoryApi();
  const { id } = api.addService({ vat_bp: 0 });
  await openApp(`/services/${id}`, { api });
  await fill('Name', 'Training');
  await press('Save');

  expect(api.services.get(id)).toMatchObject({
    name: 'Training',
    vat_bp: 0,
    unit_price_cents: 6000,
  });
});

test('a service added offline shows at once, waiting to sync', async () => {
  await openApp('/services', { online: false });
  await press('Add service');
  await fill('Name', 'Call-out');
  await fill('Unit price', '40');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: 'Call-out, €40.00, Per hour, Waiting to sync' }),
  ).toBeOnTheScreen();
});
