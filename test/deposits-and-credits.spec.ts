import { pdfText } from '../packages/api/test/support/pdf.ts';
import {
  button,
  downloadBy,
  expectStatus,
  sendFromDetail,
  shown,
  tap,
} from './support/documents.ts';
import { expect, test } from './support/index.ts';

test('a plumber’s job at two rates goes from quote to deposit to balance', async ({
  page,
  account,
}) => {
  const quote = await account.createDraft({
    lines: [
      { description: 'Bathroom labour', quantity: 1, unit_price_cents: 200_000, vat_bp: 1000 },
      { description: 'Boiler', quantity: 1, unit_price_cents: 300_000, vat_bp: 2000 },
    ],
  });
  await page.goto(`/documents/${quote.id}`);
  await expect(shown(page, 'total-ttc')).toContainText('€5,800.00');
  await sendFromDetail(page, 'Q-2026-0001');
  await tap(page, 'Mark accepted');

  await tap(page, 'Ask for a deposit');
  await page.getByLabel('Percentage of the quote').fill('30');
  await expect(shown(page, 'portion')).toContainText('€1,740.00');
  await tap(page, 'Create deposit invoice');
  await expect(shown(page, 'document-line')).toHaveText([/€600\.00$/, /€900\.00$/]);
  await expect(shown(page, 'total-ttc')).toContainText('€1,740.00');
  await sendFromDetail(page, 'F-2026-0001');

  await tap(page, /From quote/);
  await expect(button(page, /Deposit invoice, F-2026-0001/)).toBeVisible();
  await tap(page, 'Convert to invoice');
  await expect(shown(page, 'totals')).toHaveText(/Deposit.*F-2026-0001.*-€1,500\.00/);
  await expect(shown(page, 'total-ht')).toContainText('€3,500.00');
  await expect(shown(page, 'total-vat')).toHaveText([/€140\.00$/, /€420\.00$/]);
  await sendFromDetail(page, 'F-2026-0002');
  await expect(shown(page, 'summary')).toContainText('€4,060.00');

  await tap(page, /From quote/);
  await expectStatus(page, 'Converted');
  await expect(button(page, 'Ask for a deposit')).toBeHidden();
});

test('a corrected invoice is cancelled by a credit note, then replaced', async ({
  page,
  account,
  server,
}) => {
  const { id } = await account.createSent({ type: 'invoice' });
  await account.post(`/documents/${id}/payments`, { paid_on: '2026-03-01', amount_cents: 50_000 });
  await page.goto(`/documents/${id}`);
  await tap(page, 'Correct this invoice');
  await tap(page, 'Prepare both');
  await sendFromDetail(page, 'A-2026-0001');

  await tap(page, 'Open the new invoice');
  await expect(button(page, 'Send')).toBeVisible();
  await tap(page, 'Edit');
  await page.getByLabel('Unit price').fill('200');
  await tap(page, 'Save draft');
  await sendFromDetail(page, 'F-2026-0002', 'Part paid');
  await expect(shown(page, 'summary')).toContainText('€720.00');
  const { text, attachments } = server.smtp.mailsTo('dupont@client.example').at(-1);
  expect(text).toContain('After your payment of €500.00, €220.00 is left to pay.');
  expect(await pdfText(attachments[0].content)).toContain(
    'Already paid −€500.00 Amount due €220.00',
  );

  await tap(page, /Replaces invoice, F-2026-0001/);
  await expectStatus(page, 'Credited');
  await expect(shown(page, 'balance')).toContainText('€0.00');
  await expect(button(page, /Replaced by invoice, F-2026-0002/)).toBeVisible();
  const files = server.smtp
    .mailsTo('dupont@client.example')
    .map((mail) => mail.attachments[0].filename);
  expect(files).toEqual(['F-2026-0001.pdf', 'A-2026-0001.pdf', 'F-2026-0002.pdf']);
});

test('a partial credit note reduces the balance once it is sent', async ({ page, account }) => {
  await page.goto(`/documents/${(await account.createSent({ type: 'invoice' })).id}`);
  await tap(page, 'Issue a credit note');
  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByLabel('Amount, VAT included').fill('120');
  await tap(page, 'Create credit note');
  await sendFromDetail(page, 'A-2026-0001');

  await tap(page, /Credits invoice, F-2026-0001/);
  await expect(shown(page, 'balance')).toContainText('€780.00');
});

test('a deposit whose reply was lost is made once, and a changed retry says so', async ({
  page,
  account,
}) => {
  const quote = await account.setStatus(await account.createSent(), 'accepted');
  await page.goto(`/documents/${quote.id}`);
  await page.route('**/deposit', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Ask for a deposit');
  await tap(page, 'Create deposit invoice');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await page.getByLabel('Percentage of the quote').fill('40');
  await tap(page, 'Create deposit invoice');
  await expect(page.getByText('Your first try had gone through, for €270.00.')).toBeVisible();
  expect((await account.get('/documents?type=invoice')).items).toHaveLength(1);
});

test('Factur-X leads to the detail that a sent invoice lacks, then downloads', async ({
  page,
  account,
}) => {
  await account.updateProfile({ country: 'FR', tax_id: null, registration_number: '732829320' });
  await page.goto(`/documents/${(await account.createSent({ type: 'invoice' })).id}`);
  await tap(page, 'Download Factur-X');
  await expect(page.getByRole('dialog')).toContainText('Your VAT number');

  await tap(page, 'Open business details');
  await page.getByLabel('Tax ID').fill('FR44732829320');
  await tap(page, 'Save');
  const file = await downloadBy(page, 'Download Factur-X');
  expect(file.name).toBe('F-2026-0001-factur-x.pdf');
  expect(file.bytes.includes('factur-x.xml')).toBe(true);
});

test('a credit note edited beyond its invoice stays in the editor', async ({ page, account }) => {
  await page.goto(`/documents/${(await account.createSent({ type: 'invoice' })).id}`);
  await tap(page, 'Issue a credit note');
  await tap(page, 'Create credit note');
  await tap(page, 'Edit');
  await page.getByLabel('Unit price').fill('260');
  await tap(page, 'Save draft');
  await expect(page.getByText('This is more than what is left to credit')).toBeVisible();

  await page.getByLabel('Unit price').fill('100');
  await tap(page, 'Save draft');
  await expect(shown(page, 'summary')).toContainText('€360.00');
});
