import type { RateTotal } from '../schemas/document.ts';
import { allocate, netOfGross } from './arithmetic.ts';
import { computeTotals, subtractRates, type Priced } from './totals.ts';

// A deposit is a part of its quote, and a credit note a part of its invoice. Parts are cut from what
// is left of the whole, rate by rate, so the last one lands on the whole to the cent.

export function withoutEmptyRates(rates: readonly RateTotal[]): RateTotal[] {
  return rates.filter((rate) => rate.net_cents !== 0 || rate.vat_cents !== 0);
}

export function hasNegativeRate(rates: readonly RateTotal[]): boolean {
  return rates.some((rate) => rate.net_cents < 0 || rate.vat_cents < 0);
}

export function ratesLeft(whole: readonly RateTotal[], taken: readonly RateTotal[]): RateTotal[] {
  return withoutEmptyRates(
    subtractRates(whole, taken).map(({ vat_bp, net_cents, vat_cents }) => ({
      vat_bp,
      net_cents: Math.max(net_cents, 0),
      vat_cents: Math.max(vat_cents, 0),
    })),
  );
}

export function fitsWithin(part: readonly RateTotal[], left: readonly RateTotal[]): boolean {
  return !hasNegativeRate(subtractRates(left, part));
}

/** Cuts an amount, VAT included and at most all that is left, in proportion to the rates. */
export function cutRates(left: readonly RateTotal[], cents: number): RateTotal[] {
  const shares = allocate(
    cents,
    left.map((rate) => rate.net_cents + rate.vat_cents),
  );
  return withoutEmptyRates(
    left.map((rate, index) => {
      const share = shares[index] ?? 0;
      const leastNet = share - rate.vat_cents;
      const net = Math.min(Math.max(netOfGross(share, rate.vat_bp), leastNet), rate.net_cents);
      return { vat_bp: rate.vat_bp, net_cents: net, vat_cents: share - net };
    }),
  );
}

/**
 * The VAT of a part whose lines were edited. An untouched rate keeps its own, a rate that takes all
 * the net left takes all the VAT left, and rounding never takes more VAT than is left.
 */
export function repinVat(part: Priced, left: readonly RateTotal[]): RateTotal[] {
  return computeTotals({
    ...part,
    pinned_vat: [...(part.pinned_vat ?? []), ...left],
  }).vat_breakdown.map((rate) => {
    const vatLeft = left.find(({ vat_bp }) => vat_bp === rate.vat_bp)?.vat_cents ?? 0;
    return { ...rate, vat_cents: Math.min(rate.vat_cents, vatLeft) };
  });
}
