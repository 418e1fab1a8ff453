import { button, expectStatus, shown, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('an accepted quote converts once, to an invoice draft with the same lines, VAT and client', async ({
  page,
  account,
}) => {
  const tapLine = { description: 'Replace kitchen tap', quantity: 1, unit_price_cents: 8550 };
  const quote = await account.setStatus(
    await account.createSent({ vat_bp: 1000, lines: [{}, tapLine] }),
    'accepted',
  );
  await page.goto(`/documents/${quote.id}`);
  await tap(page, 'Convert to invoice');

  await expectStatus(page, 'Draft');
  await expect(shown(page, 'summary')).toHaveText(/Invoice.*Mme Dupont.*€919\.05/);
  await expect(shown(page, 'document-line')).toHaveText([
    /Paint 2 rooms.*3 days × €250\.00/,
    /Replace kitchen tap.*€85\.50/,
  ]);
  await expect(shown(page, 'total-vat')).toHaveText(/10\s%.*€83\.55/);

  await tap(page, /From quote, Q-2026-0001/);
  await expectStatus(page, 'Converted');
  await expect(button(page, 'Convert to invoice')).toBeHidden();

  await test.step('deleting the draft frees the quote', async () => {
    await tap(page, 'Open the invoice');
    await tap(page, 'Delete');
    await tap(page, 'Delete draft');
    await expect(button(page, 'Convert to invoice')).toBeEnabled();
  });
});

test('Mark paid takes one tap, records its event, and shows in the list', async ({
  page,
  account,
}) => {
  const invoice = await account.createSent({ type: 'invoice' });
  await page.goto('/');
  await tap(page, /F-2026-0001/);
  await tap(page, 'Mark paid');

  await expectStatus(page, 'Paid');
  await expect(shown(page, 'history').getByRole('listitem')).toHaveText([
    /Draft created/,
    /Sent by e-mail/,
    /Marked paid/,
  ]);
  const { items } = await account.get(`/documents/${invoice.id}/events`);
  expect(items.at(-1)).toMatchObject({ from_status: 'sent', to_status: 'paid', channel: 'manual' });
  await tap(page, 'Back');
  await expect(shown(page, 'document-row')).toContainText('Paid');
});

test('a quote is valid through its last day, then accepting it needs a confirmation', async ({
  page,
  account,
  travelTo,
}) => {
  const quote = await account.createSent();
  await travelTo('2026-03-31T23:00:00+02:00');
  await page.goto(`/documents/${quote.id}`);
  await expectStatus(page, 'Sent');
  await expect(shown(page, 'summary')).toContainText('Last valid day');

  await travelTo('2026-04-01T00:30:00+02:00');
  await page.reload();
  await expectStatus(page, 'Expired');
  await tap(page, 'Mark accepted');
  await expect(page.getByRole('dialog')).toContainText('valid until 31 Mar 2026');
  await tap(page, 'Accept anyway');
  await expectStatus(page, 'Accepted');
});

test('a quote declined by mistake is reopened, and a copy opens in the editor', async ({
  page,
  account,
}) => {
  await page.goto(`/documents/${(await account.createSent()).id}`);
  await tap(page, 'Mark declined');
  await expectStatus(page, 'Declined');
  await tap(page, 'Reopen the quote');
  await expectStatus(page, 'Sent');

  await tap(page, 'Duplicate');
  await expect(button(page, 'Save draft')).toBeVisible();
  const { items } = await account.get('/documents?status=draft');
  expect(items).toMatchObject([{ number: null, total_cents: 90_000 }]);
});

test('a sent document keeps both parties as they were', async ({ page, account }) => {
  const client = await account.createClient({ name: 'Lina Morvan' });
  const sent = await account.createSent({ client_id: client.id });
  const draft = await account.createDraft({ client_id: client.id });
  await account.put(`/clients/${client.id}`, { ...client, address: '9 quai Neuf' });
  await account.updateProfile({ business_name: 'Ana & Co' });

  await page.goto(`/documents/${sent.id}`);
  await expect(shown(page, 'facts')).toContainText('4 rue des Saules');
  await expect(shown(page, 'facts')).toContainText(sent.seller.business_name);
  await page.goto(`/documents/${draft.id}`);
  await expect(shown(page, 'facts')).toHaveText(/9 quai Neuf.*Ana & Co/s);
});
