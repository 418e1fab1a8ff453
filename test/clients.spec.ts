import { button, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('a client is added, found without accents, edited and deleted', async ({ page, account }) => {
  const stored = async () => (await account.get('/clients?q=helene')).items;
  await account.createClient({ name: 'Garage Oriol' });
  await page.goto('/clients');
  await tap(page, 'Add client');
  await page.getByLabel('Name').fill('Hélène Roux');
  await tap(page, 'Save');

  await page.getByRole('searchbox').pressSequentially('helene');
  await expect(button(page, /Garage Oriol/)).toBeHidden();
  await tap(page, /Hélène Roux/);
  await tap(page, 'Edit client');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('Helene@Roux.example');
  await tap(page, 'Save');
  await expect(button(page, 'Write to helene@roux.example')).toBeVisible();
  await expect.poll(stored).toMatchObject([{ email: 'helene@roux.example' }]);

  await tap(page, 'Edit client');
  await tap(page, 'Delete client');
  await tap(page, 'Delete');
  await expect(page.getByText('No results')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a client with documents shows them, and is archived rather than deleted', async ({
  page,
  account,
}) => {
  const client = await account.createClient({ name: 'Garage Oriol' });
  await account.createSent({ type: 'quote', client_id: client.id });
  const isArchived = async () => (await account.get(`/clients/${client.id}`)).archived;

  await page.goto('/clients');
  await tap(page, /Garage Oriol/);
  await expect(button(page, /Q-2026-0001/)).toBeVisible();
  await tap(page, 'Edit client');
  await tap(page, 'Delete client');
  await expect(page.getByText('Garage Oriol can’t be deleted')).toBeVisible();
  await tap(page, 'Archive');
  await expect(page.getByText('No clients yet')).toBeVisible();
  await expect.poll(isArchived).toBe(true);

  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await tap(page, /Garage Oriol/);
  await tap(page, 'Restore');
  await expect(button(page, 'New document')).toBeVisible();
  await expect.poll(isArchived).toBe(false);
});

// page.goBack() would wait for ever on a navigation that the app holds.
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back asks before dropping what was typed', async ({ page, account }) => {
  await page.goto('/clients');
  await tap(page, 'Add client');
  await page.getByLabel('Name').fill('A false start');
  await pressBrowserBack(page);
  await tap(page, 'Discard');

  await tap(page, 'Add client');
  await page.getByLabel('Name').fill('Lina Morvan');
  await pressBrowserBack(page);
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await expect(button(page, /Lina Morvan/)).toBeVisible();
  await expect(page).toHaveURL('/clients');
  await expect.poll(async () => (await account.get('/clients')).items).toHaveLength(1);
});
