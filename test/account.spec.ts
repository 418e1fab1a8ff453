import { button, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('deleting the account ends its sign-ins, wipes the device and frees the address', async ({
  page,
  server,
  account,
  travelTo,
}) => {
  const client = await account.createClient({ name: 'Garage Oriol' });
  await account.createSent({ client_id: client.id });
  const onDevice = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await page.goto('/account');
  await expect.poll(onDevice).toContain('Garage Oriol');

  await tap(page, 'Delete account');
  await tap(page, 'Export my data');
  await expect(page).toHaveURL('/account/export');
  await tap(page, 'Back');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete my account');

  await expect(button(page, 'Send code')).toBeVisible();
  expect((await account.request('GET', '/profile')).status).toBe(401);
  await expect
    .poll(onDevice)
    .not.toMatch(new RegExp(`Garage Oriol|${account.id}|${account.token}`));

  await travelTo('2026-03-02');
  await page.getByLabel('E-mail').fill(account.email);
  await tap(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.smtp.codeFor(account.email));
  await expect(page.getByLabel('Business name')).toHaveValue('');
});

test('the theme and the language are remembered', async ({ page, account }) => {
  await page.goto('/account');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Français' }).press('Space');
  await page.reload();

  await expect(page.getByText(`Identifiant : ${account.email}`)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a file that is no picture is refused as a logo, and a real one is kept', async ({
  page,
  account,
}) => {
  const chooseLogo = async (file) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(page, 'Choose a logo');
    await (await chooser).setFiles(file);
  };
  await page.goto('/account/branding');

  await chooseLogo({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not a picture'),
  });
  await expect(page.getByRole('alert')).toContainText('This picture can’t be used');
  expect((await account.get('/profile')).logo_id).toBeNull();

  await chooseLogo('packages/mobile/assets/icon.png');
  await expect(button(page, 'Remove the logo')).toBeVisible();
  const { logo_id } = await account.get('/profile');
  expect((await account.get(`/logos/${logo_id}`)).data_uri).toMatch(/^data:image\/png;base64,/);
});

test('screens that failed to download can be fetched again', async ({ page, account }) => {
  await page.route('**/deferred-screens-*.js', (route) => route.abort());
  await page.goto('/account');
  await expect(page.getByText(/Saybill can’t be reached/)).toBeVisible();

  await page.unrouteAll();
  await tap(page, 'Try again');
  await expect(page.getByText(`Signed in as ${account.email}`)).toBeVisible();
});
