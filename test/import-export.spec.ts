import { unzipSync } from 'fflate';
import { button, downloadBy, shown, tap } from './support/documents.ts';
import { expect, test } from './support/index.ts';

async function chooseFile(page, lines, encoding = 'utf8') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /Choose (a|another) file/),
  ]);
  await chooser.setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });
}

test('clients saved by a French spreadsheet are previewed, then imported once', async ({
  page,
  account,
}) => {
  const lines = [
    'Mes clients 2025;;',
    'NOM;Courriel;Pour appeler',
    'Hélène Lefèvre;helene@client.example;06 12 34 56 78',
    'Mme Dupont;dupont@client.example;',
    ';;',
    'Garage Oriol;pas une adresse;',
  ];
  await account.createClient();
  await page.goto('/account/import?kind=clients');
  await chooseFile(page, lines, 'latin1');
  await expect(page.getByRole('tab', { name: 'Duplicate, 1' })).toBeVisible();
  await expect(shown(page, 'import-row')).toHaveText([/Garage Oriol.*Row 6.*pas une adresse/]);

  await page.getByLabel('Pour appeler').selectOption('Phone');
  await page.getByRole('tab', { name: 'New, 1' }).click();
  await expect(shown(page, 'import-row')).toHaveText([/Hélène Lefèvre.*06 12 34 56 78/]);
  expect((await account.get('/clients')).items).toHaveLength(1);

  await tap(page, 'Import 1 client');
  await tap(page, 'Import the others');
  await tap(page, 'See your clients');
  await expect(button(page, /Hélène Lefèvre/)).toBeVisible();

  await page.goto('/account/import?kind=clients');
  await chooseFile(page, lines, 'latin1');
  await expect(page.getByRole('tab', { name: 'Duplicates, 2' })).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('a broken price list is refused with its row, and the mended one is imported', async ({
  page,
  account,
}) => {
  await page.goto('/account/import?kind=services');
  await chooseFile(page, ['Name;Unit;Price', '"Tiling;m2;45,50']);
  await expect(
    page.getByText('A quotation mark is never closed, or a cell is far too long. See row 2.'),
  ).toBeVisible();

  await chooseFile(page, ['Name;Unit;Price', 'Tiling;m2;45,50']);
  await tap(page, 'Import 1 service');
  await expect(page.getByText('1 service imported')).toBeVisible();
  expect((await account.get('/services')).items).toMatchObject([
    { name: 'Tiling', unit: 'm²', unit_price_cents: 4550 },
  ]);
});

test('a period exports as CSV for either spreadsheet, and everything as a ZIP', async ({
  page,
  account,
  travelTo,
}) => {
  await account.setStatus(await account.createSent({ type: 'invoice' }), 'paid');
  await travelTo('2026-04-02');
  await account.createSent({ type: 'invoice' });
  await page.goto('/overview');
  await tap(page, 'Export');

  await page.getByLabel('Period').selectOption('Last quarter');
  const invoices = await downloadBy(page, 'Invoices and credit notes');
  expect(invoices.name).toBe('invoices_2026-01-01_2026-03-31.csv');
  expect(String(invoices.bytes)).toMatch(/F-2026-0001.*,900\.00/);
  expect(String(invoices.bytes)).not.toContain('F-2026-0002');

  await page.getByLabel('Spreadsheet language').selectOption('Français');
  const payments = await downloadBy(page, 'Payments');
  expect(payments.name).toBe('paiements_2026-01-01_2026-03-31.csv');
  expect(String(payments.bytes)).toContain(';900,00');

  const archive = await downloadBy(page, 'Export everything');
  const pdfs = Object.keys(unzipSync(archive.bytes)).filter((name) => name.endsWith('.pdf'));
  expect(pdfs.map((name) => name.split('/').at(-1)).sort()).toEqual([
    'F-2026-0001.pdf',
    'F-2026-0002.pdf',
  ]);
});
