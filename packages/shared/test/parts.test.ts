import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  centsLeft,
  computeTotals,
  cutRates,
  fitsWithin,
  grossCents,
  hasNegativeRate,
  linePerRate,
  mergeRates,
  partCents,
  partDescription,
  percentOf,
  ratesLeft,
  repinVat,
  withoutEmptyRates,
} from '../src/index.ts';

const SEEDED = { seed: 20260410, numRuns: 400 };

const job = fc.record({
  vat_bp: fc.constantFrom(0, 550, 2000),
  lines: fc.array(
    fc.record({
      quantity: fc.integer({ min: 1, max: 5000 }).map((hundredths) => hundredths / 100),
      unit_price_cents: fc.oneof(fc.nat(20), fc.nat(5_000_000)),
      vat_bp: fc.constantFrom(null, 0, 210, 550, 1000, 1900, 10_000),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  discount: fc.option(fc.record({ percent_bp: fc.integer({ min: 1, max: 10_000 }) })),
});
const shares = fc.array(fc.integer({ min: 1, max: 10_000 }), { maxLength: 5 });

/** What the document made from these rates bills. */
const billed = (rates) =>
  computeTotals({ vat_bp: 2000, lines: linePerRate(rates, 'Part'), pinned_vat: rates });

function cutInTurn(whole, sharesOfLeft) {
  const taken = [];
  for (const share of sharesOfLeft) {
    const left = ratesLeft(whole, taken.flat());
    const cents = percentOf(grossCents(left), share);
    const part = billed(cutRates(left, cents));
    expect(part.total_cents).toBe(cents);
    expect(fitsWithin(part.vat_breakdown, left)).toBe(true);
    expect(hasNegativeRate(part.vat_breakdown)).toBe(false);
    taken.push(part.vat_breakdown);
  }
  return taken;
}

describe('deposits and credit notes', () => {
  it('splits a 30 % deposit by rate and leaves the balance to the final invoice', () => {
    const quote = {
      vat_bp: 2000,
      lines: [
        { quantity: 1, unit_price_cents: 200_000, vat_bp: 1000 },
        { quantity: 1, unit_price_cents: 300_000 },
      ],
    };
    const rates = cutRates(computeTotals(quote).vat_breakdown, 174_000);
    expect(rates).toEqual([
      { vat_bp: 1000, net_cents: 60_000, vat_cents: 6000 },
      { vat_bp: 2000, net_cents: 90_000, vat_cents: 18_000 },
    ]);
    expect(computeTotals({ ...quote, deductions: [{ rates }] })).toMatchObject({
      subtotal_cents: 350_000,
      vat_cents: 56_000,
      total_cents: 406_000,
    });
  });

  it('adds deposits and the final invoice up to the quote, for every rate', () => {
    fc.assert(
      fc.property(job, shares, (quote, depositShares) => {
        const whole = computeTotals(quote).vat_breakdown;
        const deposits = cutInTurn(whole, depositShares);
        const final = computeTotals({ ...quote, deductions: deposits.map((rates) => ({ rates })) });
        expect(hasNegativeRate(final.vat_breakdown)).toBe(false);
        expect(mergeRates([...deposits.flat(), ...final.vat_breakdown])).toEqual(whole);
      }),
      SEEDED,
    );
  });

  it('gives the last credit note the remainder of every rate', () => {
    fc.assert(
      fc.property(job, shares, (invoice, creditShares) => {
        const whole = computeTotals(invoice).vat_breakdown;
        const credits = cutInTurn(whole, [...creditShares, 10_000]);
        expect(mergeRates(credits.flat())).toEqual(withoutEmptyRates(whole));
      }),
      SEEDED,
    );
  });

  it('keeps the VAT of a first part within a cent of its rate', () => {
    fc.assert(
      fc.property(job, fc.integer({ min: 1, max: 10_000 }), (quote, share) => {
        const [deposit] = cutInTurn(computeTotals(quote).vat_breakdown, [share]);
        for (const { vat_bp, net_cents, vat_cents } of deposit) {
          expect(Math.abs(vat_cents - percentOf(net_cents, vat_bp))).toBeLessThanOrEqual(1);
        }
      }),
      SEEDED,
    );
  });

  it('adds parts whose nets were typed by hand up to the whole, VAT included', () => {
    fc.assert(
      fc.property(job, shares, (invoice, netShares) => {
        const whole = computeTotals(invoice).vat_breakdown;
        const taken = [];
        for (const share of [...netShares, 10_000]) {
          const left = ratesLeft(whole, taken);
          const nets = left.map((rate) => ({
            ...rate,
            net_cents: percentOf(rate.net_cents, share),
          }));
          const typed = { vat_bp: 2000, lines: linePerRate(nets, 'Part') };
          const part = computeTotals({ ...typed, pinned_vat: repinVat(typed, left) });
          expect(fitsWithin(part.vat_breakdown, left)).toBe(true);
          taken.push(...part.vat_breakdown);
        }
        expect(mergeRates(taken)).toEqual(withoutEmptyRates(whole));
      }),
      SEEDED,
    );
  });

  it('leaves the total alone when a part is saved untouched', () => {
    fc.assert(
      fc.property(job, fc.integer({ min: 1, max: 10_000 }), (quote, share) => {
        const left = withoutEmptyRates(computeTotals(quote).vat_breakdown);
        const rates = cutRates(left, percentOf(grossCents(left), share));
        const part = { vat_bp: 0, lines: linePerRate(rates, 'Part'), pinned_vat: rates };
        expect(repinVat(part, left)).toEqual(rates);
      }),
      SEEDED,
    );
  });

  it('does not fit a rate that the whole lacks', () => {
    const left = [{ vat_bp: 2000, net_cents: 1000, vat_cents: 200 }];
    expect(fitsWithin([{ vat_bp: 1000, net_cents: 10, vat_cents: 1 }], left)).toBe(false);
  });
});

describe('what a portion comes to', () => {
  const quote = (total_cents, ...deposits) => ({
    type: 'quote',
    number: 'Q-2026-0007',
    total_cents,
    related: deposits.map((deposit) => ({ relation: 'deposit', credited_cents: 0, ...deposit })),
  });

  it('counts a percentage of the whole, and frees what was credited', () => {
    const whole = quote(100_000, { total_cents: 30_000, credited_cents: 5000 });
    expect(centsLeft(whole)).toBe(75_000);
    expect(partCents(whole, { percent_bp: 3000 })).toBe(30_000);
    expect(partCents(whole)).toBe(75_000);
  });

  it('makes percentages that add up to 100 take exactly the whole', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100_000, max: 99_999_999 }),
        fc.uniqueArray(fc.integer({ min: 1, max: 9999 }), { maxLength: 5 }),
        (total, marks) => {
          const steps = [0, ...marks.sort((a, b) => a - b), 10_000];
          const deposits = [];
          for (const [index, step] of steps.slice(1).entries()) {
            const portion = { percent_bp: step - steps[index] };
            deposits.push({ total_cents: partCents(quote(total, ...deposits), portion) });
          }
          expect(deposits.reduce((cents, deposit) => cents + deposit.total_cents, 0)).toBe(total);
        },
      ),
      SEEDED,
    );
  });

  it('never adjusts an amount', () => {
    expect(partCents(quote(10_001, { total_cents: 5001 }), { amount_cents: 5001 })).toBe(5001);
  });

  it('is described in the language of the document', () => {
    expect(partDescription(quote(1), 'en', { percent_bp: 3000 })).toBe(
      'Deposit of 30\u00a0% on quote Q-2026-0007',
    );
    expect(partDescription({ ...quote(1), type: 'invoice', number: 'F-2026-0002' }, 'fr')).toBe(
      'Avoir sur la facture F-2026-0002',
    );
  });
});
