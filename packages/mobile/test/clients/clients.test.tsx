import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../support/app';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { answer, fill, press, settle, toggle } from '../support/render';

test('a client is added once from the empty list, however fast Save is tapped', async () => {
  const { api } = await openApp('/clients');
  expect(await screen.findByText(/create one while drafting/)).toBeVisible();
  await press('Add client');
  await fill('Name', 'Lina Morvan');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();

  expect(await screen.findByText('Lina Morvan')).toBeOnTheScreen();
  expect(api.clients.all()).toMatchObject([{ name: 'Lina Morvan', email: null, kind: 'private' }]);
});

test('legal details stay folded until wanted, and a doubtful VAT number only warns', async () => {
  const { api } = await openApp('/clients/new');
  await toggle('radio', 'Business');
  await fill('Name', 'Holz GmbH');
  expect(screen.queryByLabelText('Tax ID (VAT number)')).toBeNull();

  await press('Legal details');
  choose('Country', 'DE');
  choose('Document language', 'en');
  await fill('Tax ID (VAT number)', 'DE136695977');
  expect(await screen.findByText(/VAT number doesn’t look right/)).toBeVisible();
  await press('Save');

  expect(api.clients.all()).toMatchObject([
    { kind: 'business', country: 'DE', language: 'en', tax_id: 'DE136695977' },
  ]);
});

test('leaving a changed form asks first', async () => {
  const { api, pathname } = await openApp('/clients');
  await press('Add client');
  await fill('Name', 'Lina');
  await press('Back');
  await answer('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lina');

  await press('Back');
  await answer('Discard');
  expect(pathname()).toBe('/clients');
  expect(api.clients.all()).toEqual([]);
});

test('an edit made elsewhere while the form was open is not overwritten', async () => {
  const api = new MemoryApi();
  const { id, revision } = api.addClient();
  const { session } = await openApp(`/clients/${id}/edit`, { api });
  await fill('Name', 'Anne Dupont');
  api.clients.patch(id, { phone: '06 12 34 56 78', revision: revision + 1 });
  void session.queries.invalidateQueries();
  await settle();
  await press('Save');

  expect(await screen.findByText(/1 change needs your attention/)).toBeVisible();
  expect(api.clients.get(id)).toMatchObject({ name: 'Mme Dupont', phone: '06 12 34 56 78' });
});

test('a client who no longer exists says so', async () => {
  const api = new MemoryApi();
  await openApp(`/clients/${api.newId()}`, { api });
  expect(await screen.findByText(/This no longer exists/)).toBeVisible();
});
