import {
  LIMITS,
  lineTotalCents,
  minorDigits,
  netOfGross,
  percentOf,
  type Flag,
} from '@saybill/shared';
import { flag } from './flags.ts';

interface Said {
  quantity: number;
  /** In whole currency units. */
  price: number;
  /** The VAT that the price includes, or 0. */
  includedVatBp: number;
  words: string | undefined;
}

export interface Amounts {
  quantity: number;
  unit_price_cents: number;
  flags: Flag[];
}

/** Half up, without the dust that makes 1.005 × 100 fall short of 100.5. */
function round(value: number): number {
  return Math.round(Number(value.toPrecision(14)));
}

/** What was said, as a line can store it. Says so when that changes the line's total. */
export function toAmounts(said: Said, currency: string): Amounts {
  const saidCents = said.price * 10 ** minorDigits(currency);
  const hundredths = round(said.quantity * 100);
  const fitsQuantity = hundredths > 0 && hundredths / 100 <= LIMITS.maxQuantity;
  const quantity = fitsQuantity ? hundredths / 100 : 1;
  const fitsPrice = saidCents >= 0 && saidCents * Math.max(1, quantity) <= LIMITS.maxCents;
  const unit_price_cents = fitsPrice ? netOfGross(round(saidCents), said.includedVatBp) : 0;

  const flags: Flag[] = [];
  if (!fitsQuantity) flags.push(flag('quantity', 'unclear', said.words));
  if (!fitsPrice) flags.push(flag('unit_price', 'unclear', said.words));

  const net = lineTotalCents({ quantity, unit_price_cents });
  const isExact = net + percentOf(net, said.includedVatBp) === round(said.quantity * saidCents);
  if (flags.length === 0 && !isExact) {
    flags.push(flag(quantity === said.quantity ? 'unit_price' : 'quantity', 'rounded', said.words));
  }
  return { quantity, unit_price_cents, flags };
}
