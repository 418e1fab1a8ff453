import { button, expectStatus, shown, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('part payments bring an invoice to Paid, and a reversal reopens it', async ({
  page,
  account,
  travelTo,
}) => {
  const invoice = await account.createSent({ type: 'invoice' });
  await travelTo('2026-03-20');
  await page.goto(`/documents/${invoice.id}`);

  await tap(page, 'Record a payment');
  await page.getByLabel('Amount received').fill('300,50');
  await page.getByLabel('Payment date').fill('2026-03-12');
  await page.getByLabel('Method').selectOption('Cheque');
  await tap(page, 'Save payment');
  await expectStatus(page, 'Part paid');
  await expect(shown(page, 'balance')).toContainText('€599.50');

  await tap(page, 'Record a payment');
  await expect(page.getByLabel('Amount received')).toHaveValue('599.50');
  await tap(page, 'Save payment');
  await expectStatus(page, 'Paid');

  await tap(page, 'Reverse the payment of €300.50');
  await tap(page, 'Reverse payment');
  await expectStatus(page, 'Part paid');
  await expect(shown(page, 'balance')).toContainText('€300.50');
  await expect(shown(page, 'payment')).toHaveText([
    /€300\.50Cheque · 12 Mar 2026 · Reversed/,
    /€599\.50Bank transfer · 20 Mar 2026/,
    /-€300\.50Reversal/,
  ]);
  await expect(button(page, 'Reverse the payment of €300.50')).toBeHidden();
});

test('a payment whose reply was lost is recorded once, and a changed retry says so', async ({
  page,
  account,
}) => {
  await page.goto(`/documents/${(await account.createSent({ type: 'invoice' })).id}`);
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Record a payment');
  await page.getByLabel('Amount received').fill('100');
  await tap(page, 'Save payment');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await page.getByLabel('Amount received').fill('150');
  await tap(page, 'Save payment');
  await expect(page.getByText('Your first try had gone through, for €100.00.')).toBeVisible();
  await expect(shown(page, 'payment')).toHaveText([/€100\.00/]);
});

test('the overview leads from an overdue figure to a reminder, and follows a payment', async ({
  page,
  account,
  server,
  travelTo,
}) => {
  await account.createSent({ type: 'invoice', due_date: '2026-03-05' });
  await account.createSent({ type: 'invoice', lines: [{ quantity: 1 }] });
  await travelTo('2026-03-10');
  await page.goto('/overview');
  await expect(button(page, 'Owed to you, €1,200.00, 2 invoices')).toBeVisible();

  await tap(page, 'Overdue, €900.00, 1 invoice');
  await expect(shown(page, 'document-row')).toHaveText([/F-2026-0001/]);
  await tap(page, /F-2026-0001/);
  await expect(shown(page, 'summary')).toContainText('5 days late');
  await tap(page, 'Send reminder');
  await expect(page.getByLabel('Subject')).toBeVisible();
  await tap(page, 'Send reminder');
  await expect(shown(page, 'history')).toContainText('Reminder sent');
  expect(server.smtp.mailsTo('dupont@client.example').at(-1).text).toContain('€900.00');

  await tap(page, 'Mark paid');
  await expectStatus(page, 'Paid');
  await tap(page, 'Back');
  await expect(page.getByText('No document belongs in this list')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Owed to you, €300.00, 1 invoice')).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'March 2026, €900.00' })).toBeVisible();
});

test('each figure of the overview opens the documents behind it', async ({
  page,
  account,
  travelTo,
}) => {
  await account.setStatus(await account.createSent({ type: 'invoice' }), 'paid');
  await account.createSent({ type: 'invoice' });
  await account.createSent({ validity_days: 90 });
  await account.createSent({ validity_days: 35 });
  await account.setStatus(await account.createSent(), 'accepted');
  await travelTo('2026-04-02');
  await page.goto('/overview');
  // One layer over the bars takes the tap.
  await page.getByRole('listitem', { name: 'March 2026' }).click({ force: true });

  for (const [figure, numbers] of [
    [/^Owed to you/, [/F-2026-0002/]],
    [/^Awaiting an answer/, [/Q-2026-000[12]/, /Q-2026-000[12]/]],
    [/^About to expire/, [/Q-2026-0002/]],
    [/^Accepted, not invoiced/, [/Q-2026-0003/]],
    [/^March 2026/, [/F-2026-0001/]],
    [/^This year/, [/F-2026-0001/]],
  ]) {
    await tap(page, figure);
    await expect(shown(page, 'document-row')).toHaveText(numbers);
    await tap(page, 'Back');
  }
  await tap(page, 'This quarter, €0.00');
  await expect(page.getByText('No document belongs in this list')).toBeVisible();
});

test('a month’s list shows what was received in that month, also offline', async ({
  page,
  context,
  account,
  travelTo,
}) => {
  const { id } = await account.createSent({ type: 'invoice' });
  await travelTo('2026-04-02');
  await account.post(`/documents/${id}/payments`, { paid_on: '2026-03-15', amount_cents: 10_000 });
  await account.post(`/documents/${id}/payments`, { paid_on: '2026-04-01', amount_cents: 25_000 });
  await page.goto('/overview');
  await page.getByTestId('chart').scrollIntoViewIfNeeded();
  const bar = await page.getByRole('listitem', { name: 'March 2026' }).boundingBox();
  await page.mouse.click(bar.x + bar.width / 2, bar.y + bar.height / 2);
  await expect(page.getByRole('button', { name: 'March 2026, €100.00' })).toBeVisible();
  await tap(page, 'This month, €250.00');
  await expect(shown(page, 'document-row')).toHaveText([/€250\.00.*of €900\.00/]);

  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain(id);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await expect(shown(page, 'document-row')).toHaveText([/€250\.00.*of €900\.00/]);
});
