import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  amountToInput,
  formatMoney,
  parseAmount,
  parsePercent,
  parseQuantity,
} from '../src/index.ts';

describe('typed amounts', () => {
  it.each([
    ['85,5', 8550],
    ['85.50', 8550],
    ['19.99', 1999],
    ['1 250,50', 125050],
    ['1\u202f250,50\u00a0€', 125050],
    ['1,250.50', 125050],
    ['1.250,50', 125050],
    ["1'250.50", 125050],
    ['1,250,000', 125000000],
    ['1,25,000.00', 12500000],
    ['€85', 8500],
    ['85€50', 8550],
    ['85 eur', 8500],
    [',5', 50],
    ['85,', 8500],
    ['0.500', 50],
    [' 40 ', 4000],
  ])('reads %j as %i cents', (typed, value) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'required'],
    ['abc', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['12 50', 'not_a_number'],
    ['1,2,3', 'not_a_number'],
    ['.', 'not_a_number'],
    ['-5', 'must_not_be_negative'],
    ['1,250', 'ambiguous_number'],
    ['1.250', 'ambiguous_number'],
    ['0,125', 'too_many_decimals'],
    ['9'.repeat(30), 'too_large'],
  ])('refuses %j as %s', (typed, error) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ ok: false, error });
  });

  it("counts in the currency's minor unit", () => {
    expect(parseAmount('1,250', 'JPY')).toEqual({ ok: true, value: 1250 });
    expect(parseAmount('12,5', 'TND')).toEqual({ ok: true, value: 12500 });
  });

  it('reads quantities and rates with either separator', () => {
    expect(
      [parseQuantity('1,25'), parseQuantity('1.25'), parsePercent('5,5 %')].map(
        (parsed) => parsed.value,
      ),
    ).toEqual([1.25, 1.25, 550]);
  });

  it('reads back whatever a field shows', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999_999_999 }),
        fc.constantFrom('EUR', 'JPY', 'TND'),
        fc.constantFrom('en', 'fr'),
        (cents, currency, language) =>
          parseAmount(amountToInput(cents, currency, language), currency).value === cents,
      ),
      { seed: 20260301, numRuns: 500 },
    );
  });

  it('formats money for each language', () => {
    expect(formatMoney(100260, 'EUR', 'en')).toBe('€1,002.60');
    expect(formatMoney(100260, 'EUR', 'fr')).toBe('1\u202f002,60\u00a0€');
    expect(formatMoney(-0, 'EUR', 'en')).toBe('€0.00');
  });
});
