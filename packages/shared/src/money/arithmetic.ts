import { minorDigits } from './currencies.ts';

const WHOLE_BP = 10_000;

/** amount × numerator ÷ denominator, exactly, with halves rounded away from zero. */
function scale(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + (product < 0n ? -divisor : divisor)) / (2n * divisor));
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function lineTotalCents(line: { quantity: number; unit_price_cents: number }): number {
  return scale(line.unit_price_cents, Math.round(line.quantity * 100), 100);
}

export function percentOf(cents: number, basisPoints: number): number {
  return scale(cents, basisPoints, WHOLE_BP);
}

export function netOfGross(grossCents: number, vatBp: number): number {
  return scale(grossCents, WHOLE_BP, WHOLE_BP + vatBp);
}

/** Splits an amount in proportion to weights. Spare cents go to the largest remainders. */
export function allocate(cents: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sum(weights));
  if (totalWeight === 0n) return weights.map(() => 0);
  const shares = weights.map((weight, index) => {
    const product = BigInt(cents) * BigInt(weight);
    return {
      index,
      cents: Number(product / totalWeight),
      remainder: Number(product % totalWeight),
    };
  });
  const spare = cents - sum(shares.map((share) => share.cents));
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of byRemainder.slice(0, spare)) share.cents += 1;
  return shares.map((share) => share.cents);
}

/** For an amount with no more decimals than its currency has: 19.99 gives 1999. */
export function toCents(amount: number, currency: string): number {
  return Math.round(amount * 10 ** minorDigits(currency));
}

export function fromCents(cents: number, currency: string): number {
  return cents / 10 ** minorDigits(currency);
}
