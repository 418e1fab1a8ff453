import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocate, computeTotals, lineTotalCents, sum, toCents } from '../src/index.ts';

const SEEDED = { seed: 20260301, numRuns: 300 };
const line = (quantity, unit_price_cents, vat_bp = null) => ({
  quantity,
  unit_price_cents,
  vat_bp,
});

describe('totals', () => {
  it.each([
    [[line(3, 25000), line(1, 8550)], 2000, [83550, 16710, 100260]],
    [[line(1, 13866)], 1900, [13866, 2635, 16501]],
    [[line(1.15, 3250), line(2.05, 3250)], 0, [10401, 0, 10401]],
    [[line(1, 200000, 1000), line(1, 300000)], 2000, [500000, 80000, 580000]],
    [[], 2000, [0, 0, 0]],
  ])('of %j at %i bp', (lines, vat_bp, expected) => {
    const { subtotal_cents, vat_cents, total_cents } = computeTotals({ lines, vat_bp });
    expect([subtotal_cents, vat_cents, total_cents]).toEqual(expected);
  });

  it('rounds half a cent up where floats round it down', () => {
    expect([line(1.15, 3250), line(2.05, 3250), line(1.15, 50)].map(lineTotalCents)).toEqual([
      3738, 6663, 58,
    ]);
  });

  it('rounds VAT once per rate, not per line', () => {
    expect(
      computeTotals({ lines: [line(1, 3), line(1, 3), line(1, 3)], vat_bp: 2000 }).vat_cents,
    ).toBe(2);
  });

  it('charges no VAT under an exemption, whatever the lines say', () => {
    const totals = computeTotals({
      lines: [line(1, 1000, 1000), line(1, 500)],
      vat_bp: 2000,
      vat_regime: 'small_business',
    });
    expect(totals.vat_breakdown).toEqual([{ vat_bp: 0, net_cents: 1500, vat_cents: 0 }]);
  });
});

describe('money properties', () => {
  const hundredths = fc.integer({ min: 1, max: 99_999 });
  const price = fc.integer({ min: 0, max: 9_999_999 });
  const lines = fc.array(
    fc
      .tuple(hundredths, price, fc.constantFrom(null, 0, 210, 550, 1000, 2000))
      .map(([q, p, rate]) => line(q / 100, p, rate)),
    { maxLength: 20 },
  );

  it('a line total is the nearest cent, and the higher one on a tie', () => {
    fc.assert(
      fc.property(hundredths, price, (q, p) => {
        const error = lineTotalCents(line(q / 100, p)) * 100 - q * p;
        return error > -50 && error <= 50;
      }),
      SEEDED,
    );
  });

  it('any price survives the trip through whole units', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999_999_999 }),
        (cents) => toCents(cents / 100, 'EUR') === cents,
      ),
      SEEDED,
    );
  });

  it('an allocation adds up, and each share is within a cent of its due', () => {
    fc.assert(
      fc.property(
        price,
        fc.array(fc.integer({ min: 1, max: 1_000_000 }), { minLength: 1 }),
        (cents, weights) => {
          const shares = allocate(cents, weights);
          expect(sum(shares)).toBe(cents);
          shares.forEach((share, index) =>
            expect(Math.abs(share - (cents * weights[index]) / sum(weights))).toBeLessThan(1),
          );
        },
      ),
      SEEDED,
    );
  });

  it('a discount is spread exactly, and the order of lines changes nothing', () => {
    fc.assert(
      fc.property(lines, fc.integer({ min: 1, max: 10_000 }), (someLines, percent_bp) => {
        const document = { lines: someLines, vat_bp: 2000, discount: { percent_bp } };
        const totals = computeTotals(document);
        expect(totals.subtotal_cents).toBe(
          sum(someLines.map(lineTotalCents)) - totals.discount_cents,
        );
        expect(totals.vat_breakdown.every((rate) => rate.net_cents >= 0)).toBe(true);
        expect(computeTotals({ ...document, lines: [...someLines].reverse() })).toEqual(totals);
      }),
      SEEDED,
    );
  });
});
