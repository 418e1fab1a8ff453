import { describe, expect, it } from 'vitest';
import {
  homeWorkStatement,
  missingDetails,
  paymentNotes,
  registrationNumberLooksWrong,
  vatMentions,
  vatNumberLooksWrong,
} from '../src/index.ts';
import { MIXED_LINES, printable, QUOTE } from './support/printables.ts';

describe('checksums', () => {
  it.each([
    ['FR44732829320', 'FR', false],
    ['fr 44 732.829.320', 'FR', false],
    ['44732829320', 'FR', false],
    ['FR45732829320', 'FR', true],
    ['732829320', 'FR', true],
    ['DE136695976', 'FR', false],
    ['DE136695977', null, true],
    ['GB 980 7806 84', 'GB', false],
    ['XI980780684', 'GB', false],
    ['980780685', 'GB', true],
    ['094259216', 'GR', false],
    ['U13585627', 'AT', false],
    ['12-3456789', 'US', false],
    ['12345', null, false],
    [' ', 'FR', false],
    [null, 'FR', false],
  ])('VAT number %j in %s looks wrong: %s', (typed, country, looksWrong) => {
    expect(vatNumberLooksWrong(typed, country)).toBe(looksWrong);
  });

  it.each([
    ['732829320', 'FR', false],
    ['732 829 320 00074', 'FR', false],
    ['RCS Lyon 732 829 320', 'FR', false],
    ['356 000 000 49837', 'FR', false],
    ['732829321', 'FR', true],
    ['732 829 320 00075', 'FR', true],
    ['73282932', 'FR', true],
    ['01234567', 'GB', false],
    ['', 'FR', false],
  ])('registration number %j in %s looks wrong: %s', (typed, country, looksWrong) => {
    expect(registrationNumberLooksWrong(typed, country)).toBe(looksWrong);
  });
});

describe('wording', () => {
  it.each([
    ['FR', 'fr', 'TVA non applicable, art. 293 B du CGI'],
    ['FR', 'en', 'TVA non applicable, art. 293 B du CGI'],
    ['GB', 'en', 'Not registered for VAT'],
    ['BE', 'fr', 'franchise des petites entreprises'],
    [null, 'en', 'small-business exemption'],
  ] as const)('of the exemption in %s, in %s', (country, language, words) => {
    const exempt = printable({
      document: { vat_regime: 'small_business' },
      seller: { country, language },
    });
    expect(vatMentions(exempt)).toEqual([expect.stringContaining(words)]);
  });

  it('gives both mentions for reverse charge by an exempt seller', () => {
    const document = { vat_regime: 'reverse_charge' } as const;
    expect(vatMentions(printable({ document }))).toEqual([
      expect.stringContaining('Autoliquidation'),
    ]);
    expect(vatMentions(printable({ document, seller: { vat_regime: 'small_business' } }))).toEqual([
      expect.stringContaining('Reverse charge'),
      expect.stringContaining('293 B'),
    ]);
  });

  it('gives the user’s own reason, but not while VAT is charged', () => {
    const vat_reason = 'Training, art. 261-4-4°';
    expect(vatMentions(printable({ document: { vat_regime: 'other', vat_reason } }))).toEqual([
      vat_reason,
    ]);
    expect(vatMentions(printable({ document: { vat_reason } }))).toEqual([]);
  });

  it('adds the late payment terms from France to businesses only', () => {
    const codes = (changes) => paymentNotes(printable(changes)).map(({ code }) => code);
    expect(codes({ buyer: { kind: 'business' } })).toEqual(['AAB', 'PMD', 'PMT']);
    expect(codes({ buyer: { tax_id: 'DE136695976' } })).toHaveLength(3);
    expect(codes({})).toEqual([]);
    expect(codes({ buyer: { kind: 'business' }, seller: { country: 'GB' } })).toEqual([]);
  });

  it('asks for the client’s statement only at a French reduced rate', () => {
    const document = { ...QUOTE, lines: MIXED_LINES };
    expect(homeWorkStatement(printable({ document }))).toContain('more than two years');
    expect(homeWorkStatement(printable({ document: QUOTE }))).toBeNull();
    expect(homeWorkStatement(printable({ document, seller: { country: 'ES' } }))).toBeNull();
  });
});

describe('missing details', () => {
  const BARE = { tax_id: null, registration_number: null, legal_form: null, legal_name: null };
  const missing = (changes) => missingDetails(printable(changes)).map(({ detail }) => detail);

  it('depend on the seller’s country', () => {
    const from = (country) =>
      missing({
        seller: { ...BARE, country },
        buyer: { address: null },
        document: { supply_date: null },
      });
    expect(missing({})).toEqual([]);
    expect(from('FR')).toEqual([
      'seller.tax_id',
      'seller.registration_number',
      'seller.legal_form',
      'seller.legal_name',
      'buyer.address',
      'document.supply_date',
    ]);
    expect(from('GB')).toEqual([
      'seller.tax_id',
      'seller.legal_name',
      'buyer.address',
      'document.supply_date',
    ]);
    expect(from('US')).toEqual(['buyer.address']);
  });

  it('grow on the day of the French reform', () => {
    const on = (issue_date) => missing({ buyer: { kind: 'business' }, document: { issue_date } });
    expect(on('2027-08-31')).toEqual([]);
    expect(on('2027-09-01')).toEqual(['buyer.registration_number', 'document.supply_kind']);
  });

  it('cover building work and an exemption without its reason', () => {
    expect(missing({ document: { ...QUOTE, lines: MIXED_LINES } })).toEqual(['seller.insurance']);
    expect(missing({ document: { vat_regime: 'other' }, seller: { tax_id: null } })).toEqual([
      'document.vat_reason',
    ]);
  });

  it('block only reverse charge without both VAT numbers', () => {
    const blocking = (document) =>
      missingDetails(printable({ seller: BARE, document }))
        .filter(({ blocks }) => blocks)
        .map(({ detail }) => detail);
    expect(blocking({})).toEqual([]);
    expect(blocking({ vat_regime: 'reverse_charge' })).toEqual(['seller.tax_id', 'buyer.tax_id']);
  });
});
