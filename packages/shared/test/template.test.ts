import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderDocument } from '../src/template/index.ts';
import { contrast, paletteFor } from '../src/template/palette.ts';
import { sepaPayload } from '../src/template/sepa.ts';
import { BANK, DEPOSIT, line, printable } from './support/printables.ts';

describe('the template', () => {
  it('turns no text of the user’s into markup', () => {
    const text = `"'></style></title><x-typed>`;
    const everywhere = (fields: string) =>
      Object.fromEntries(fields.split(' ').map((field) => [field, text]));
    const page = renderDocument(
      printable({
        logo: 'data:image/png;base64,AAAA',
        seller: {
          ...BANK,
          ...everywhere(
            'business_name address email phone tax_id payment_terms legal_name legal_form',
          ),
          ...everywhere('registration_number insurance legal_text account_holder accent_color bic'),
        },
        buyer: everywhere('name address email tax_id registration_number'),
        document: {
          ...everywhere('number notes work_site order_number vat_reason'),
          vat_regime: 'other',
          lines: [line({ description: text })],
          deductions: [{ ...DEPOSIT, number: text }],
          related: [{ relation: 'quote', number: text, issue_date: '2026-01-20' }],
        },
      }),
    );
    expect(page).not.toContain('<x-typed');
    expect(page.match(/<\/(style|title)>/g)).toEqual(['</title>', '</style>']);
  });

  it('names each country once, and only across a border', () => {
    const countries = (buyer) => renderDocument(printable({ buyer })).match(/France|Germany/g);
    expect(countries({ country: 'FR' })).toBeNull();
    for (const address of ['20457 Hamburg', '20457 Hamburg, Germany'])
      expect(countries({ country: 'DE', address })).toEqual(['France', 'Germany']);
  });

  it('places work on a home at the client’s address, unless the quote gives another', () => {
    const quote = (work_site) =>
      renderDocument(printable({ document: { type: 'quote', vat_bp: 1000, work_site } }));
    expect(quote(null)).toContain('The client’s address');
    expect(quote('2 quai Bas')).not.toContain('The client’s address');
  });

  it('leaves the margins to a printer that sets its own', () => {
    expect(renderDocument(printable())).toContain('@page');
    expect(renderDocument(printable(), { marginsFrom: 'printer' })).not.toContain('@page');
  });
});

describe('the accent colour', () => {
  it('is legible whatever is chosen', () => {
    expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 0xffffff }), (colour) => {
        const { ink, tint } = paletteFor(`#${colour.toString(16).padStart(6, '0')}`);
        expect(contrast(ink, tint)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 500, examples: [[0xffffff], [0xffff00]] },
    );
  });

  it('is left alone when it is dark enough', () => {
    expect(paletteFor('#0f766e').ink).toBe('#0f766e');
  });
});

describe('the SEPA code', () => {
  const transfer = {
    ...BANK,
    name: 'Ana Roux',
    cents: 100_260,
    currency: 'EUR',
    reference: 'F-2026-0007',
  };

  it('ends at its last filled line', () => {
    expect(sepaPayload({ ...transfer, bic: null, reference: null })).toBe(
      `BCD\n002\n1\nSCT\n\nAna Roux\n${BANK.iban}\nEUR1002.60`,
    );
  });

  it.each(['青'.repeat(200), `a${'🔧'.repeat(99)}`, 'Roux\n& Fils'])(
    'stays within the format for name %#',
    (name) => {
      const payload = sepaPayload({ ...transfer, name, cents: 99_999_999_999 });
      expect(payload.split('\n')).toHaveLength(11);
      expect(payload.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
    },
  );

  it.each([{ currency: 'GBP' }, { cents: 0 }, { iban: 'BR1500000000000010932840814P2' }])(
    'is left out for %j',
    (change) => {
      expect(sepaPayload({ ...transfer, ...change })).toBeNull();
    },
  );
});
