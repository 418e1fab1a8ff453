import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { openApp } from '../support/app';
import { MemoryApi } from '../support/memory-api';
import { answer, fill, press, toggle } from '../support/render';

test('the theme reaches the system’s own controls, and the language applies at once', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp('/account');
  await toggle('radio', 'Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await toggle('radio', 'System');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');

  await toggle('radio', 'Français');
  expect(screen.getByText('Votre entreprise')).toBeVisible();
  await toggle('radio', 'Auto');
  expect(screen.getByText('Your business')).toBeVisible();
});

test('signing out warns of changes that have not synced', async () => {
  await openApp('/clients/new', { online: false });
  await fill('Name', 'Lina Morvan');
  await press('Save');
  await toggle(/tab|button/, /^Account/);

  await press('Sign out');
  expect(screen.getByText('1 change hasn’t synced')).toBeVisible();
  await answer('Stay signed in');

  await press('Sign out');
  await answer('Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
});

test('deleting the account needs the typed word, and a failure leaves the user signed in', async () => {
  const { api } = await openApp('/account/delete');
  expect(screen.getByRole('button', { name: 'Export my data' })).toBeVisible();
  await fill('Type DELETE to confirm', 'delet');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await fill('Type DELETE to confirm', 'delete ');
  api.failNext('account.remove', 500);
  await press('Delete my account');
  expect(await screen.findByText(/Something went wrong on the server/)).toBeVisible();

  await press('Delete my account');
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
});

test('an account can be deleted before it is set up', async () => {
  const { api } = await openApp('/', { api: new MemoryApi({ business_name: '' }) });
  await press('Delete account');
  await fill('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible();
  expect(api.calls('account.remove')).toHaveLength(1);
});
