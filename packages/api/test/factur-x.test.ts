import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { BANK, MIXED_LINES, SELLER } from '../../shared/test/support/printables.ts';
import { postalAddress } from '../src/modules/factur-x/parties.ts';
import { useServer, type DraftFields, type TestAccount } from './support/index.ts';
import { attachedText, pdfText } from './support/pdf.ts';

const server = useServer();

const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAABgAAAAICAYAAADjoT9jAAAAaElEQVQoz2NgoDFghDH4y/I0GBgYuhkYGHwYGBi2MDAwlH7smnSDKhZADb+ORV6TUkuYoHQ3DvluYg0iZIEPDnkfYg0iZMEWHPJbiDWIkAWlOORLiTUIrwXQiNREcvEWBipEMAMDAwMAjhIWkTws9Q8AAAAASUVORK5CYII=';
const GARAGE = { name: 'Garage Oriol', kind: 'business', registration_number: '552 100 554' };

/** What is inside each element at a path, such as `SellerTradeParty/Name`. */
function contents(xml: string, path: string) {
  return path.split('/').reduce(
    (parents, name) => {
      const element = new RegExp(`<\\w+:${name}(?: [^>]*)?>(.*?)</\\w+:${name}>`, 'gs');
      return parents.flatMap((parent) => [...parent.matchAll(element)].map((match) => match[1]));
    },
    [xml],
  );
}

/** With FACTUR_X_DIR set, each file is also saved there for outside validators. */
async function facturX(account: TestAccount, { id }: { id: string }, kind: string) {
  const pdf = await account.get<Buffer>(`/documents/${id}/factur-x`);
  if (process.env.FACTUR_X_DIR) await writeFile(join(process.env.FACTUR_X_DIR, `${kind}.pdf`), pdf);
  const xml = await attachedText(pdf, 'factur-x.xml');
  const values = (path: string) =>
    contents(xml, path).map((inner) => inner.replace(/(\s*<[^>]+>\s*)+/g, ' ').trim());
  return {
    xml,
    values,
    text: await pdfText(pdf),
    type: values('ExchangedDocument/TypeCode')[0],
    mode: values('BusinessProcessSpecifiedDocumentContextParameter')[0],
    vat: values('ApplicableHeaderTradeSettlement/ApplicableTradeTax'),
    /** Lines, discounts, net, VAT, gross and due. */
    totals: values('SpecifiedTradeSettlementHeaderMonetarySummation')[0],
  };
}

async function send(draft: DraftFields, profile = {}, client = {}) {
  const ana = await server.newAccount({ ...SELLER, ...BANK, language: 'fr', ...profile });
  await ana.put('/profile/logo', { data_uri: LOGO });
  const client_id = (await ana.createClient({ ...GARAGE, ...client })).id;
  return { ana, sent: await ana.createSent({ type: 'invoice', client_id, ...draft }) };
}

async function fileOf(kind: string, ...scene: Parameters<typeof send>) {
  const { ana, sent } = await send(...scene);
  return facturX(ana, sent, kind);
}

describe('a Factur-X file', () => {
  it('carries mixed rates and a discount, from the frozen document', async () => {
    const { ana, sent } = await send({
      lines: MIXED_LINES,
      discount: { amount_cents: 33_333 },
      supply_kind: 'both',
      order_number: 'BC-4471',
    });
    await ana.updateProfile({ legal_name: 'Someone Else' });
    const { type, mode, vat, totals, values, xml, text } = await facturX(ana, sent, 'mixed-rates');

    expect({ type, mode, vat, totals }).toEqual({
      type: '380',
      mode: 'M1',
      vat: ['186.67 VAT 1866.67 S 10', '560.00 VAT 2800.00 S 20'],
      totals: '5000.00 333.33 4666.67 746.67 5413.34 5413.34',
    });
    expect(values('SpecifiedTradeAllowanceCharge')).toEqual([
      'false 133.33 95 VAT S 10',
      'false 200.00 95 VAT S 20',
    ]);
    expect(values('SellerTradeParty/Name')).toEqual(['Ana Roux']);
    expect(values('BuyerTradeParty/PostalTradeAddress')).toEqual([
      '69003 4 rue des Saules Lyon FR',
    ]);
    expect(values('IncludedNote/SubjectCode')).toEqual(['AAB', 'PMD', 'PMT']);
    expect([...values('IBANID'), ...values('BuyerOrderReferencedDocument')]).toEqual([
      BANK.iban,
      'BC-4471',
    ]);
    for (const identifier of ['"0002">732829320<', '"0225">552100554<', '"VA">FR44732829320<'])
      expect(xml).toContain(identifier);
    expect(text).toMatch(/F-2026-0001.*Ana Roux EI.*Total TTC 5 413,34 €/);
  });

  it('carries a deposit, then a final invoice that deducts it', async () => {
    const { ana, sent: quote } = await send({ type: 'quote', lines: MIXED_LINES });
    await ana.setStatus(quote, 'accepted');
    const deposit = await ana.send(
      await ana.post(`/documents/${quote.id}/deposit`, { percent_bp: 3000 }),
    );
    const invoice = await ana.send(await ana.post(`/documents/${quote.id}/convert`));

    expect(await facturX(ana, deposit, 'deposit')).toMatchObject({
      type: '386',
      mode: 'S1',
      vat: ['60.00 VAT 600.00 S 10', '180.00 VAT 900.00 S 20'],
      totals: '1500.00 0.00 1500.00 240.00 1740.00 1740.00',
    });
    const final = await facturX(ana, invoice, 'final');
    expect(final).toMatchObject({
      type: '380',
      mode: 'S4',
      vat: ['140.00 VAT 1400.00 S 10', '420.00 VAT 2100.00 S 20'],
      totals: '3500.00 0.00 3500.00 560.00 4060.00 4060.00',
    });
    expect(final.values('BilledQuantity')).toEqual(['1', '1', '-1', '-1']);
    expect(final.values('SpecifiedTradeSettlementLineMonetarySummation')).toEqual([
      '2000.00',
      '3000.00',
      '-600.00',
      '-900.00',
    ]);
    expect(final.values('InvoiceReferencedDocument')).toEqual(['F-2026-0001 20260301']);
  });

  it('carries a credit note in positive amounts, citing its invoice', async () => {
    const { ana, sent } = await send({});
    const note = await ana.send(
      await ana.post(`/documents/${sent.id}/credit-note`, { amount_cents: 12_000 }),
    );
    const file = await facturX(ana, note, 'credit-note');
    expect(file).toMatchObject({ type: '381', totals: '100.00 0.00 100.00 20.00 120.00 120.00' });
    expect(file.values('InvoiceReferencedDocument')).toEqual(['F-2026-0001 20260301']);
  });

  it('takes what was missing at sending, and only that, from today’s details', async () => {
    const { ana, sent } = await send(
      {},
      { tax_id: null, registration_number: null },
      { address: null },
    );
    await ana.updateProfile({ tax_id: 'FR44732829320', legal_name: 'Someone Else' });
    await ana.put(`/clients/${sent.client_id}`, {
      name: 'Renamed',
      address: '2 quai Bas\n69002 Lyon',
    });
    const { values, text } = await facturX(ana, sent, 'completed-later');

    expect(values('SpecifiedTaxRegistration')).toEqual(['FR44732829320']);
    expect(values('BuyerTradeParty/PostalTradeAddress')).toEqual(['69002 2 quai Bas Lyon FR']);
    expect(text).toMatch(/Ana Roux EI.*FR44732829320.*Garage Oriol 2 quai Bas/);
    expect((await ana.get(`/documents/${sent.id}`)).seller).toEqual(sent.seller);
  });

  it('asks, on a correction, only for what was not paid on the original', async () => {
    const { ana, sent } = await send({});
    await ana.post(`/documents/${sent.id}/payments`, {
      paid_on: '2026-03-01',
      amount_cents: 50_000,
    });
    const { credit_note, draft } = await ana.post(`/documents/${sent.id}/correct`);
    await ana.send(credit_note);
    const { totals } = await facturX(ana, await ana.send(draft), 'correction');
    expect(totals).toBe('750.00 0.00 750.00 150.00 900.00 500.00 400.00');
  });

  it('identifies an exempt seller without a VAT number by the SIREN', async () => {
    const { vat, xml } = await fileOf('exempt', {}, { vat_regime: 'small_business', tax_id: null });
    expect(vat).toEqual([
      '0.00 VAT TVA non applicable, art. 293 B du CGI. 750.00 E VATEX-FR-FRANCHISE 0',
    ]);
    expect(xml).toContain('"FC">732829320<');
  });

  it('carries reverse charge with both VAT numbers', async () => {
    const german = { country: 'DE', tax_id: '136 695 976', registration_number: 'HRB 4471' };
    const { vat, values } = await fileOf(
      'reverse-charge',
      { vat_regime: 'reverse_charge' },
      {},
      german,
    );
    expect(vat).toEqual([
      expect.stringMatching(/^0\.00 VAT Autoliquidation.* 750\.00 AE VATEX-EU-AE 0$/),
    ]);
    expect(values('SpecifiedTaxRegistration')).toEqual(['FR44732829320', 'DE136695976']);
  });

  it('carries a British invoice with a zero rate, every unit and any text', async () => {
    const units = ['hour', 'day', 'unit', 'm²', 'flat', 'metre', 'km', 'month'] as const;
    const description = 'R&D; <20 mm>\u0007&lt; 青木';
    const lines = units.map((unit) => ({
      unit,
      description,
      quantity: 1.15,
      unit_price_cents: 3250,
    }));
    const { xml, vat, values } = await fileOf(
      'zero-rate',
      { lines, vat_bp: 0, currency: 'GBP', work_site: 'Unit 4, Leeds', notes: 'R&D;' },
      {
        country: 'GB',
        tax_id: '980 7806 84',
        registration_number: null,
        legal_name: 'Roux &amp; Sons',
      },
      { kind: 'private', registration_number: null, email: null },
    );
    expect(vat).toEqual(['0.00 VAT 299.04 Z 0']);
    expect(xml.match(/(?<=unitCode=")\w+/g)).toEqual([
      'HUR',
      'DAY',
      'C62',
      'MTK',
      'LS',
      'MTR',
      'KMT',
      'MON',
    ]);
    expect(contents(xml, 'SpecifiedTradeProduct/Name')[0]).toBe(
      '<![CDATA[R&D; <20 mm> &lt; 青木]]>',
    );
    expect(values('IncludedNote/SubjectCode')).toEqual(['AAI']);
  });
});

describe('a refusal', () => {
  async function refusal(...scene: Parameters<typeof send>) {
    const { ana, sent } = await send(...scene);
    const { status, body } = await ana.request('GET', `/documents/${sent.id}/factur-x`);
    return [status, body.code, ...Object.keys(body.fields ?? {})];
  }

  it.each([
    [['seller.country', 'buyer.address'], {}, { country: null }, { address: null }],
    [
      ['seller.tax_id', 'seller.registration_number'],
      {},
      { tax_id: null, registration_number: null },
      {},
    ],
    [['vat_reason'], { vat_regime: 'other' }, {}, {}],
    [['currency'], { currency: 'TND' }, {}, {}],
    [['buyer.country'], {}, {}, { country: 'ZZ' }],
  ])('names %j', async (fields, draft, profile, client) => {
    expect(await refusal(draft, profile, client)).toEqual([409, 'factur_x_incomplete', ...fields]);
  });

  it('is the answer for a quote, an undelivered invoice and someone else’s', async () => {
    expect(await refusal({ type: 'quote' })).toEqual([409, 'illegal_status']);
    const { ana, sent } = await send({});
    const { id } = await ana.createDraft({ type: 'invoice' });
    await ana.post(`/documents/${id}/number`, {});
    expect((await ana.request('GET', `/documents/${id}/factur-x`)).status).toBe(409);
    const ben = await server.newAccount();
    expect((await ben.request('GET', `/documents/${sent.id}/factur-x`)).status).toBe(404);
  });
});

it.each([
  ['4 rue des Saules\n69003 Lyon', ['4 rue des Saules', 'Lyon', '69003']],
  ['4 rue des Saules, 69003 Lyon, France', ['4 rue des Saules', 'France', 'Lyon', '69003']],
  ['ZA Nord\r\nCS 70001\r\n59040 Lille Cedex', ['ZA Nord', 'CS 70001', 'Lille Cedex', '59040']],
  ['10 High Street\nLeeds LS1 4AP', ['10 High Street', 'Leeds LS1 4AP']],
])('splits the address %j', (text, parts) => {
  expect(
    Object.values(postalAddress(text, 'FR')).filter((part) => typeof part === 'string'),
  ).toEqual(parts);
});
