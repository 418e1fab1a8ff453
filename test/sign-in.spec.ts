import { tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('a new user signs in with the mailed code, sets up the business and stays signed in', async ({
  page,
  server,
}) => {
  const email = 'lina@morvan.example';
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await tap(page, 'Send code');

  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeInViewport();
  await expect(codeField).toBeFocused();
  await expect(page.getByText(/Resend code in \d+/)).toBeVisible();

  const code = server.smtp.codeFor(email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');
  await codeField.fill(code);
  await expect(page.getByRole('heading', { name: 'Business setup' })).toBeVisible();

  await page.getByLabel('Business name').fill('Morvan Peinture');
  await page.getByLabel('Postal address').fill('4 rue des Saules\n29000 Quimper');
  await page.getByLabel('Country').selectOption('France');
  await expect(page.getByLabel('Default VAT rate')).toHaveValue('20');
  await tap(page, 'Save and start');
  await expect(page.getByText('No documents yet')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Morvan Peinture')).toBeVisible();
});

test('a returning user asks for a second code after a minute, and lands on Documents', async ({
  page,
  server,
  account,
  travelTo,
}) => {
  await travelTo('2026-03-01T11:00:00Z');
  await page.goto('/account');
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('E-mail').fill(account.email);
  await tap(page, 'Send code');
  await expect(page.getByText(/Resend code in/)).toBeVisible();

  await travelTo('2026-03-01T11:05:00Z');
  await tap(page, 'Resend code');
  await expect(page.getByText(/Resend code in/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.smtp.codeFor(account.email));
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the first screen and its errors are in French', async ({ page }) => {
    await page.goto('/');
    await tap(page, 'Recevoir le code');
    await expect(page.getByRole('alert')).toHaveText('Remplissez ce champ.');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });
});
