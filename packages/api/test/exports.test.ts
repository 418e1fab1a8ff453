import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { zip } from '../src/modules/exports/zip.ts';
import { fullAccount } from './support/full-account.ts';
import { useServer, type TestAccount } from './support/index.ts';
import { PNG_PIXEL } from './support/logo.ts';

const server = useServer();

const MIXED_RATES = [
  { quantity: 1, unit_price_cents: 200_000, vat_bp: 550 },
  { quantity: 1, unit_price_cents: 300_050, vat_bp: 2000 },
];

async function sheet(account: TestAccount, path: string, delimiter = ',') {
  const text = (await account.get(`/exports/${path}`)).toString().replaceAll('\u00a0', ' ');
  return Papa.parse<Record<string, string>>(text, { delimiter, header: true, skipEmptyLines: true })
    .data;
}

test('invoices and credit notes are listed with net and VAT per rate', async () => {
  const ana = await server.newAccount();
  const invoice = await ana.createSent({ type: 'invoice', lines: MIXED_RATES });
  await ana.send(await ana.post(`/documents/${invoice.id}/credit-note`, { percent_bp: 1000 }));
  await ana.post(`/documents/${(await ana.createDraft({ type: 'invoice' })).id}/number`, {});
  await ana.createSent({ type: 'quote' });
  await ana.createDraft({ type: 'invoice' });

  expect(await sheet(ana, 'invoices')).toMatchObject([
    {
      Number: 'A-2026-0001',
      'Total incl. VAT': '-571.06',
      'VAT 5.5 %': '-11.00',
      'Credited invoice': 'F-2026-0001',
      Paid: '0.00',
    },
    {
      Number: 'F-2026-0001',
      Date: '2026-03-01',
      Client: 'Mme Dupont',
      'Net 5.5 %': '2000.00',
      'VAT 5.5 %': '110.00',
      'Net 20 %': '3000.50',
      'VAT 20 %': '600.10',
      'Total incl. VAT': '5710.60',
      'Still due': '5139.54',
    },
    { Number: 'F-2026-0002', Status: 'Not delivered yet', 'Net 5.5 %': '' },
  ]);
});

test('a French sheet has a byte order mark, semicolons and decimal commas', async () => {
  const ana = await server.newAccount({ language: 'fr' });
  await ana.createSent({ type: 'invoice', lines: MIXED_RATES });
  await ana.createSent({ type: 'invoice', currency: 'JPY' });

  expect((await ana.get('/exports/invoices')).toString()).toMatch(/^\ufeffNuméro;/);
  expect(await sheet(ana, 'invoices', ';')).toMatchObject([
    { 'Total TTC': '5710,60', 'TVA 5,5 %': '110,00' },
    { 'Total TTC': '90000', Devise: 'JPY' },
  ]);
});

test('a period includes both its days, and lists reversals', async () => {
  const ana = await server.newAccount();
  const { id } = await ana.createSent({ type: 'invoice' });
  server.clock.set('2026-05-02');
  for (const paid_on of ['2026-03-31', '2026-04-01', '2026-04-30', '2026-05-01']) {
    await ana.post(`/documents/${id}/payments`, { paid_on, amount_cents: 1050, method: 'cash' });
  }
  const { payments } = await ana.get(`/documents/${id}`);
  await ana.post(`/documents/${id}/payments/${payments[1].id}/reversal`);

  expect(await sheet(ana, 'payments?from=2026-04-01&to=2026-04-30')).toMatchObject([
    {
      Date: '2026-04-01',
      Type: 'Payment',
      Invoice: 'F-2026-0001',
      Amount: '10.50',
      Method: 'Cash',
    },
    { Date: '2026-04-01', Type: 'Reversal', Amount: '-10.50' },
    { Date: '2026-04-30' },
  ]);
  expect(await sheet(ana, 'invoices?from=2026-03-01&to=2026-03-01')).toHaveLength(1);
  expect(await sheet(ana, 'invoices?from=2026-03-02')).toEqual([]);
  expect((await ana.request('GET', '/exports/invoices?from=2026-03-02&to=2026-03-01')).status).toBe(
    400,
  );
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['-2+3', "'-2+3"],
  ['@home', "'@home"],
  ['Roux;=SUM(A1)', "Roux;'=SUM(A1)"],
  ['Roux, "Fils" & Cie', 'Roux, "Fils" & Cie'],
])('a client named %s stays text', async (name, cell) => {
  const ana = await server.newAccount();
  const client = await ana.createClient({ name });
  await ana.setStatus(await ana.createSent({ type: 'invoice', client_id: client.id }), 'paid');
  for (const kind of ['invoices', 'payments'])
    expect((await sheet(ana, kind))[0].Client).toBe(cell);
});

test('the ZIP holds every record, both sheets, the logo and each PDF as it was sent', async () => {
  const { api, ids } = await fullAccount(server, 'Atelier');
  await api.createClient({ name: 'Zoé', archived: true });
  const files = unzipSync(await api.get('/account/export'));
  const json = (name: string) => JSON.parse(strFromU8(files[name]));

  expect(Object.keys(files).filter((name) => name.endsWith('.pdf'))).toEqual(
    ['A-2026-0001', 'F-2026-0001', 'F-2026-0002', 'Q-2026-0001', 'Q-2026-0002'].map(
      (number) => `pdfs/${number}.pdf`,
    ),
  );
  expect(Buffer.from(files['pdfs/F-2026-0002.pdf'])).toEqual(
    await api.get(`/documents/${ids.invoice}/pdf`),
  );
  expect(Buffer.from(files[`logos/${ids.logo}.png`])).toEqual(PNG_PIXEL);
  for (const kind of ['invoices', 'payments'])
    expect(Buffer.from(files[`${kind}.csv`])).toEqual(await api.get(`/exports/${kind}`));
  expect(json('profile.json')).toEqual(await api.get('/profile'));
  expect(json('clients.json').map(({ name }) => name)).toEqual([
    'Atelier',
    'Atelier junior',
    'Zoé',
  ]);
  expect(json('services.json')).toEqual((await api.get('/services')).items);
  expect(json('documents.json')).toEqual((await api.get('/documents?full=true')).items);
});

test('an account longer than a batch is exported with no gap or repeat', async () => {
  const ana = await server.newAccount();
  const { id } = await ana.setStatus(await ana.createSent({ type: 'invoice' }), 'paid');
  const copied = `owner_id, created_at, updated_at, type, status, search_key, client_id, issue_date, due_date, currency,
    subtotal_cents, vat_cents, total_cents, paid_cents, pdf_path, vat_bp, vat_regime, vat_breakdown, seller, buyer`;
  await server.sql(
    `WITH copies AS (
       INSERT INTO documents (id, number, ${copied})
       SELECT gen_random_uuid(), 'F-2026-' || lpad(n::text, 4, '0'), ${copied}
       FROM documents, generate_series(2, 1100) n WHERE id = $1 RETURNING *
     ), pdfs AS (
       INSERT INTO document_pdfs (owner_id, document_id, shows_number, content)
       SELECT owner_id, id, true, number::bytea FROM copies
     )
     INSERT INTO payments (id, owner_id, document_id, position, paid_on, amount_cents, currency, created_at)
     SELECT id, owner_id, id, 0, issue_date, total_cents, currency, created_at FROM copies`,
    [id],
  );

  const numbers = Array.from(
    { length: 1100 },
    (_, n) => `F-2026-${String(n + 1).padStart(4, '0')}`,
  );
  const files = unzipSync(await ana.get('/account/export'));
  expect((await sheet(ana, 'invoices')).map((row) => row.Number)).toEqual(numbers);
  expect((await sheet(ana, 'payments')).map((row) => row.Invoice)).toEqual(numbers);
  expect(
    JSON.parse(strFromU8(files['documents.json']))
      .map(({ number }) => number)
      .sort(),
  ).toEqual(numbers);
  expect(
    numbers.filter((number) => !strFromU8(files[`pdfs/${number}.pdf`]).includes(number)),
  ).toEqual([]);
  expect((await ana.get('/account/export/size')).documents).toBe(1100);
});

test('a ZIP whose source fails is an error, never a shorter archive', async () => {
  async function* failing() {
    yield 'half';
    throw new Error('Lost the database');
  }
  async function* entries() {
    yield { path: 'documents.json', content: failing() };
  }
  await expect(buffer(zip(entries(), new Date('2026-03-01')))).rejects.toThrow('Lost the database');
});

test('a ZIP stops reading once its download is cancelled', async () => {
  let taken = 0;
  await new Promise<void>((stopped) => {
    async function* entries() {
      try {
        while (++taken < 1000) yield { path: `${taken}.pdf`, content: Buffer.alloc(100_000) };
      } finally {
        stopped();
      }
    }
    const download = zip(entries(), new Date('2026-03-01'));
    download.once('readable', () => download.destroy());
  });
  expect(taken).toBeLessThan(20);
});

test('a ZIP lets go of each file once it is written', async () => {
  setFlagsFromString('--expose-gc');
  const written: WeakRef<Buffer>[] = [];
  let held = Infinity;
  async function* entries() {
    while (written.length < 100) {
      const content = Buffer.alloc(100_000);
      yield { path: `${written.push(new WeakRef(content))}.pdf`, content };
    }
    await setImmediate();
    runInNewContext('gc()');
    held = written.filter((file) => file.deref()).length;
  }
  await zip(entries(), new Date('2026-03-01')).forEach(() => undefined);
  expect(held).toBeLessThan(10);
});
