import { describe, expect, it } from 'vitest';
import {
  BANK,
  DEPOSIT,
  line,
  MIXED_LINES,
  printable,
  QUOTE,
} from '../../shared/test/support/printables.ts';
import { useServer } from './support/index.ts';
import { pdfPages, pdfText, scanQrCode } from './support/pdf.ts';

const server = useServer();

async function print(changes?: Parameters<typeof printable>[0]) {
  return (await server.newAccount()).post<Buffer>('/pdf', printable(changes));
}
const printedText = async (changes?: Parameters<typeof printable>[0]) =>
  pdfText(await print(changes));

describe('POST /pdf', () => {
  it('prints an A4 invoice with both parties, its dates and its totals, and stores nothing', async () => {
    const ana = await server.newAccount();
    const { status, headers, body } = await ana.request('POST', '/pdf', printable());
    const pages = await pdfPages(body);

    expect([status, headers.get('content-type')]).toEqual([200, 'application/pdf']);
    expect(pages.map(({ width, height }) => [Math.round(width), Math.round(height)])).toEqual([
      [595, 842],
    ]);
    for (const words of [
      'Invoice F-2026-0007',
      'Atelier Roux Ana Roux EI 12 rue des Tanneurs 69005 Lyon',
      'SIRET 732 829 320 00074 VAT no. FR44 732 829 320',
      'Lina Morvan 4 rue des Saules 69003 Lyon',
      'Issue date 1 March 2026 Due date 31 March 2026',
      'Paint 2 rooms 3 days €250.00 20 % €750.00',
      'Total HT (excl. VAT) €750.00 VAT 20 % €150.00 Total TTC (incl. VAT) €900.00',
    ])
      expect(pages[0].text).toContain(words);
    expect((await ana.get('/documents')).items).toEqual([]);
  });

  it('takes document data only, and only from someone signed in', async () => {
    const ana = await server.newAccount();
    const refusal = async (body) => (await ana.request('POST', '/pdf', body)).body.code;

    expect(await refusal({ html: '<p>Hello</p>' })).toBe('invalid_input');
    expect(await refusal(printable({ logo: `${server.apiUrl}/health` }))).toBe('invalid_input');
    expect(await refusal(printable({ logo: 'data:image/png;base64,AAAA' }))).toBe('invalid_logo');
    expect(await refusal(printable({ document: { lines: Array(101).fill(line()) } }))).toBe(
      'invalid_input',
    );
    expect((await server.anonymous.request('POST', '/pdf', printable())).status).toBe(401);
  });

  it('gives each of many simultaneous callers their own document', async () => {
    const ana = await server.newAccount();
    const names = Array.from({ length: 8 }, (_, index) => `Garage ${index} Oriol`);
    const pdfs = await Promise.all(
      names.map((name) => ana.post('/pdf', printable({ buyer: { name } }))),
    );
    const texts = await Promise.all(pdfs.map(pdfText));
    expect(texts.map((text) => text.match(/Garage \d Oriol/g))).toEqual(
      names.map((name) => [name]),
    );
  });
});

describe('the printed page', () => {
  it('marks a draft, which may have no client yet, and only a draft', async () => {
    expect(await printedText({ document: { ...QUOTE, number: null }, buyer: null })).toContain(
      'Draft',
    );
    const numbered = await printedText({ document: QUOTE });
    expect(numbered).not.toContain('Draft');
    expect(numbered).toContain('Valid until 31 March 2026');
    expect(numbered).toContain('Client’s signature');
  });

  it('rounds as the editor and the server do', async () => {
    const lines = [line({ quantity: 1, unit_price_cents: 13_866 })];
    expect(await printedText({ document: { lines, vat_bp: 1900 } })).toContain(
      'VAT 19 % €26.35 Total TTC (incl. VAT) €165.01',
    );
  });

  it('keeps 100 lines of 300 characters whole, with column heads and a footer on every page', async () => {
    const descriptions = Array.from(
      { length: 100 },
      (_, index) => `${`Item ${index}:`.padEnd(295, ' sand and paint')}, end`,
    );
    const notes = 'Keys are with the caretaker. '.repeat(60).trim();
    const lines = descriptions.map((description) => line({ description }));
    const pages = await pdfPages(await print({ document: { lines, notes } }));
    const pagesWith = (words: string) => pages.filter(({ text }) => text.includes(words));

    for (const description of descriptions) expect(pagesWith(description)).toHaveLength(1);
    expect(pagesWith('Description Quantity Unit price VAT Net amount')).toEqual(pagesWith('Item '));
    expect(pagesWith('Total TTC (incl. VAT) €90,000.00')).toEqual(pagesWith('Item 99:'));
    expect(
      pages
        .map(({ text }) => text)
        .join(' ')
        .match(/caretaker/g),
    ).toHaveLength(60);
    pages.forEach(({ text, pieces, width, height }, index) => {
      expect(text).toContain('Invoice F-2026-0007');
      expect(text).toContain(`Page ${index + 1}/${pages.length}`);
      const isInside = (piece) =>
        piece.x > 45 && piece.x + piece.width < width - 45 && piece.y > 15 && piece.y < height - 45;
      expect(pieces.filter((piece) => !isInside(piece))).toEqual([]);
    });
  });

  it('prints names in any script, with Arabic from right to left', async () => {
    const names = ['Łucja Żak', 'Ольга Ветрова', '青木工房', 'نور Studio'];
    const lines = names.map((description) => line({ description }));
    const [{ text, pieces }] = await pdfPages(
      await print({ document: { lines }, buyer: { language: 'fr' } }),
    );

    // A character and its radical share one glyph, which reads back as either.
    expect(text.normalize('NFKC')).toMatch(/Łucja Żak.*Ольга Ветрова.*[青⻘]木工房/);
    const [arabic, nextWord] = [/\p{Script=Arabic}/u, /Studio/].map((word) =>
      pieces.find((piece) => word.test(piece.text)),
    );
    expect(arabic.x).toBeGreaterThan(nextWord.x);
  });

  it.each([
    ['EUR', 'fr', '1 002,60 €'],
    ['INR', 'en', '₹1,002.60'],
    ['PLN', 'fr', '1 002,60 PLN'],
  ] as const)('prints %s in %s', async (currency, language, total) => {
    const lines = [line(), line({ quantity: 1, unit_price_cents: 8550 })];
    expect(await printedText({ document: { lines, currency }, buyer: { language } })).toContain(
      total,
    );
  });

  it('prints text as it was typed, line breaks included', async () => {
    const terms = ['30 % on order', 'Balance on completion', 'No cheques'];
    const [{ text, pieces }] = await pdfPages(
      await print({
        seller: { payment_terms: terms.join('\n') },
        buyer: { name: 'Roux & Fils' },
        document: { lines: [line({ description: 'Pipe <20 mm>' })], notes: '<b>bold</b> &amp;' },
      }),
    );
    for (const words of ['Roux & Fils', 'Pipe <20 mm>', '<b>bold</b> &amp;'])
      expect(text).toContain(words);
    const heights = terms.map((term) => pieces.find((piece) => piece.text === term).y);
    expect(new Set(heights).size).toBe(3);
  });

  it('shows the discount, and net and VAT for each rate', async () => {
    expect(
      await printedText({ document: { lines: MIXED_LINES, discount: { percent_bp: 1000 } } }),
    ).toContain(
      'Subtotal €5,000.00 Discount 10 % −€500.00 Total HT (excl. VAT) €4,500.00 ' +
        'VAT 10 % on €1,800.00 €180.00 VAT 20 % on €2,700.00 €540.00 Total VAT €720.00 Total TTC (incl. VAT) €5,220.00',
    );
  });

  it('cites and deducts deposits on a final invoice', async () => {
    const text = await printedText({
      document: { lines: MIXED_LINES, deductions: [DEPOSIT] },
      seller: { language: 'fr' },
    });
    expect(text).toContain('Acompte F-2026-0003 du 2 février 2026 −1 500,00 € Total HT 3 500,00 €');
    expect(text).toContain('Total TVA 560,00 € Total TTC 4 060,00 €');
    expect(text).toContain('5 800,00 €, dont 1 740,00 €');
  });

  it('cites the invoice on a credit note, and asks for no payment', async () => {
    const related = [
      { relation: 'credited_invoice', number: 'F-2026-0002', issue_date: '2026-01-20' } as const,
    ];
    const text = await printedText({
      document: { type: 'credit_note', number: 'A-2026-0001', due_date: null, related },
      seller: { ...BANK, payment_terms: 'Within 30 days' },
      buyer: { kind: 'business' },
    });
    expect(text).toContain('Credits invoice F-2026-0002 of 20 January 2026');
    expect(text).not.toMatch(/IBAN|Within 30 days|penalty/);
  });

  it('gives the reason instead of any rate when no VAT is charged', async () => {
    const text = await printedText({
      document: { lines: MIXED_LINES, vat_regime: 'small_business' },
    });
    expect(text).toContain('Total €5,000.00 TVA non applicable, art. 293 B du CGI');
    expect(text).not.toContain('%');
  });
});

describe('bank details', () => {
  it('come with a SEPA code that a reader decodes from the page', async () => {
    const pdf = await print({ seller: { ...BANK, account_holder: 'Anaïs Roux' } });
    expect(await pdfText(pdf)).toContain('IBAN FR76 3000 6000 0112 3456 7890 189');
    expect(await scanQrCode(pdf)).toBe(
      `BCD\n002\n1\nSCT\nAGRIFRPP\nAnaïs Roux\n${BANK.iban}\nEUR900.00\n\n\nF-2026-0007`,
    );
  });

  it('come without one in another currency', async () => {
    const pdf = await print({ seller: BANK, document: { currency: 'CHF' } });
    expect(await pdfText(pdf)).toContain('IBAN FR76');
    expect(await scanQrCode(pdf)).toBeNull();
  });
});

describe('what a client needs to pay', () => {
  it('is, on a correction, the rest after earlier payments, in the QR code too', async () => {
    const pdf = await print({ seller: BANK, document: { prepaid_cents: 50_000 } });
    expect(await pdfText(pdf)).toContain('€900.00 Already paid −€500.00 Amount due €400.00');
    expect(await scanQrCode(pdf)).toContain('EUR400.00');
  });

  it('includes the sort code and account number, in pounds', async () => {
    const seller = { ...BANK, iban: 'GB29NWBK60161331926819' };
    const text = await printedText({ seller, document: { currency: 'GBP' } });
    expect(text).toContain('Sort code 60-16-13 Account no. 31926819 IBAN GB29');
  });
});
