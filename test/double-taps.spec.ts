import type { Locator, Page } from '@playwright/test';
import { button, expectStatus, tap } from './support/documents.ts';
import { PAINTING_JOB, textbox } from './support/editor.ts';
import { expect, test } from './support/index.ts';

/** Taps the same spot again once `next` has appeared, with the page's clock all but stopped. */
async function doubleTap(
  page: Page,
  first: Locator,
  next: Locator,
  position?: { x: number; y: number },
) {
  await first.hover({ position });
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
  await page.mouse.down();
  await page.mouse.up();
  await expect
    .poll(() => page.clock.runFor(16).then(() => next.isVisible()), { intervals: [200, 1000] })
    .toBe(true);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test('a double tap on the editor’s Send opens the mail, and doesn’t send it', async ({
  page,
  account,
  server,
}) => {
  await page.goto(`/documents/edit?id=${(await account.createDraft()).id}`);
  await doubleTap(page, button(page, 'Send'), textbox(page, 'Subject'));

  await textbox(page, 'Subject').fill('As promised');
  await tap(page, 'Send');
  await expectStatus(page, 'Sent');
  expect(server.smtp.mailsTo('dupont@client.example')).toMatchObject([{ subject: 'As promised' }]);
});

test('a double tap on Mark accepted doesn’t convert the quote', async ({ page, account }) => {
  await page.goto(`/documents/${(await account.createSent({ type: 'quote' })).id}`);
  const convert = page.getByRole('button', { name: 'Convert to invoice', disabled: false });
  await doubleTap(page, button(page, 'Mark accepted'), convert);

  await convert.click({ trial: true });
  expect((await account.get('/documents')).items).toMatchObject([{ status: 'accepted' }]);
});

test('a double tap doesn’t also confirm the flag that moves under the finger', async ({
  page,
  account,
}) => {
  const flags = ['quantity', 'unit_price'].map((field) => ({ field, reason: 'not_said' }));
  await page.goto(`/documents/edit?id=${(await account.createDraft({ lines: [{ flags }] })).id}`);
  await doubleTap(page, button(page, 'Confirm the quantity'), page.getByText('1 thing to check'));
  await expect(page.getByText('Check the price')).toBeVisible();
});

test('a double tap on Cancel doesn’t start a blank draft', async ({ page, account: _signedIn }) => {
  await page.route('**/ai/draft', () => undefined);
  await page.goto('/documents/new');
  await textbox(page, 'Describe the work').fill(PAINTING_JOB);
  await tap(page, 'Generate draft');
  await doubleTap(page, button(page, 'Cancel'), button(page, 'Start blank'));

  await button(page, 'Start blank').click({ trial: true });
  await expect(page).toHaveURL('/documents/new');
});

test('a double tap on one question’s answer doesn’t answer the next', async ({
  page,
  account,
  server,
}) => {
  const draft = await account.createDraft({
    issue_date: '2026-02-20',
    lines: [{}, { unit_price_cents: 0 }],
  });
  await page.goto(`/documents/send?id=${draft.id}`);
  await tap(page, 'Send');
  const keepDate = page.getByRole('button', { name: /^Keep / });
  await doubleTap(page, button(page, 'Send anyway'), keepDate);

  await keepDate.click({ trial: true });
  expect(server.smtp.mailsTo('dupont@client.example')).toEqual([]);
});

test('a double tap that opens a sheet doesn’t close it again', async ({ page, account }) => {
  await page.goto(`/documents/${(await account.createSent({ type: 'invoice' })).id}`);
  await doubleTap(page, button(page, 'Record a payment'), button(page, 'Close'));
  await expect(button(page, 'Close')).toBeVisible();
});

test('a double tap on a quote in the list doesn’t decline it', async ({ page, account }) => {
  await account.createSent({ type: 'quote' });
  await page.goto('/');
  const decline = page.getByRole('button', { name: 'Mark declined', disabled: false });
  await doubleTap(page, page.getByTestId('document-row'), decline, { x: 60, y: 85 });

  await decline.click({ trial: true });
  expect((await account.get('/documents')).items).toMatchObject([{ status: 'sent' }]);
});
