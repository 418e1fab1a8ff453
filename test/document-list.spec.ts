import { button, expectStatus, shown, tap } from './support/documents.ts';
import { generateDraft } from './support/editor.ts';
import { expect, test } from './support/index.ts';

test('filters by type and status, and searches numbers and names without accents', async ({
  page,
  account,
  travelTo,
}) => {
  const helene = await account.createClient({ name: 'Hélène Lefèvre' });
  await account.createSent({ type: 'invoice', client_id: helene.id, due_date: '2026-03-05' });
  await account.createSent({ type: 'invoice' });
  await account.createSent({ validity_days: 3 });
  await account.createDraft({ client_id: helene.id });
  await travelTo('2026-03-10');
  await page.goto('/');
  const rows = shown(page, 'document-row');
  await expect(rows).toHaveText([
    /Draft/,
    /Q-2026-0001.*Expired/,
    /F-2026-0002.*Sent/,
    /F-2026-0001.*Overdue/,
  ]);

  await page.getByLabel('Type', { exact: true }).selectOption('Invoices');
  await expect(rows).toHaveText([/F-2026-0002/, /F-2026-0001/]);
  await page.getByLabel('Status', { exact: true }).selectOption('Overdue');
  await expect(rows).toHaveText([/F-2026-0001/]);
  await page.getByLabel('Status', { exact: true }).selectOption('Paid');
  await tap(page, 'Clear filters');

  await page.getByRole('searchbox').pressSequentially('LEFEVRE');
  await expect(rows).toHaveText([/Hélène Lefèvre/, /Hélène Lefèvre/]);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.getByRole('searchbox').fill('0002');
  await expect(rows).toHaveText([/F-2026-0002/]);
});

test('scrolling and search both reach past the first page', async ({ page, account, server }) => {
  await account.createDraft({
    client_id: (await account.createClient({ name: 'Garage Oriol' })).id,
  });
  server.clock.advance({ minutes: 1 });
  const { id: client_id } = await account.createClient();
  for (let count = 0; count < 70; count++) await account.createDraft({ client_id });
  await page.goto('/');
  const oldest = button(page, /Garage Oriol/);

  await shown(page, 'document-row').first().hover();
  await expect(oldest).toBeHidden();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.reload();
  await page.getByRole('searchbox').fill('oriol');
  await expect(shown(page, 'document-row')).toHaveText([/Garage Oriol/]);
});

test('shows Paid on returning to the foreground after another device marked it', async ({
  page,
  account,
  server,
}) => {
  const invoice = await account.createSent({ type: 'invoice' });
  await page.goto('/');
  await expect(shown(page, 'document-row')).toContainText('Sent');
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);

  await setVisibility('hidden');
  server.clock.advance({ minutes: 2 });
  const otherDevice = await server.signIn(account.email);
  await otherDevice.setStatus(invoice, 'paid');
  await setVisibility('visible');

  await expect(shown(page, 'document-row')).toContainText('Paid');
  await shown(page, 'document-row').click();
  await expectStatus(page, 'Paid');
});

test('a list under another screen fetches no further page', async ({ page, account }) => {
  const { id: client_id } = await account.createClient();
  for (let count = 0; count < 40; count++) await account.createDraft({ client_id });
  const furtherPages = [];
  page.on('request', (request) => {
    if (request.url().includes('cursor=')) furtherPages.push(request.url());
  });

  await page.goto('/documents/new');
  await generateDraft(page);
  expect(furtherPages).toEqual([]);
});
