import type { LineInput, Portion, RateTotal } from '../schemas/document.ts';
import type { VatRegime } from '../schemas/fields.ts';
import { allocate, lineTotalCents, percentOf, sum } from './arithmetic.ts';

type PricedLine = Pick<LineInput, 'quantity' | 'unit_price_cents'> & { vat_bp?: number | null };

interface VatSettings {
  vat_bp: number;
  vat_regime?: VatRegime;
}

export interface Priced extends VatSettings {
  lines: readonly PricedLine[];
  discount?: Portion | null;
  deductions?: readonly { rates: readonly RateTotal[] }[];
  pinned_vat?: readonly RateTotal[];
}

export interface Totals {
  /** The sum of the lines, before any discount. */
  lines_cents: number;
  discount_cents: number;
  /** The whole job by rate: after the discount, before deposits are deducted. */
  job_rates: (RateTotal & { discount_cents: number })[];
  /** What this document bills, by rising rate. */
  vat_breakdown: RateTotal[];
  subtotal_cents: number;
  vat_cents: number;
  total_cents: number;
}

export function lineVatBp(line: Pick<PricedLine, 'vat_bp'>, document: VatSettings): number {
  const chargesVat = (document.vat_regime ?? 'standard') === 'standard';
  return chargesVat ? (line.vat_bp ?? document.vat_bp) : 0;
}

export function portionOf(cents: number, portion: Portion): number {
  return 'percent_bp' in portion ? percentOf(cents, portion.percent_bp) : portion.amount_cents;
}

/** One entry per rate, by rising rate. */
export function mergeRates(rates: readonly RateTotal[]): RateTotal[] {
  const merged = new Map<number, RateTotal>();
  for (const { vat_bp, net_cents, vat_cents } of rates) {
    const total = merged.get(vat_bp) ?? { vat_bp, net_cents: 0, vat_cents: 0 };
    total.net_cents += net_cents;
    total.vat_cents += vat_cents;
    merged.set(vat_bp, total);
  }
  return [...merged.values()].sort((a, b) => a.vat_bp - b.vat_bp);
}

export function subtractRates(
  from: readonly RateTotal[],
  taken: readonly RateTotal[],
): RateTotal[] {
  const negated = taken.map((rate) => ({
    ...rate,
    net_cents: -rate.net_cents,
    vat_cents: -rate.vat_cents,
  }));
  return mergeRates([...from, ...negated]);
}

export function grossCents(rates: readonly RateTotal[]): number {
  return sum(rates.map((rate) => rate.net_cents + rate.vat_cents));
}

/** The one place where a document's amounts are worked out. VAT is rounded once per rate. */
export function computeTotals(document: Priced): Totals {
  const lineRates = mergeRates(
    document.lines.map((line) => ({
      vat_bp: lineVatBp(line, document),
      net_cents: lineTotalCents(line),
      vat_cents: 0,
    })),
  );
  const lineNets = lineRates.map((rate) => rate.net_cents);
  const lines_cents = sum(lineNets);
  const discount_cents = document.discount ? portionOf(lines_cents, document.discount) : 0;
  const discounts = allocate(discount_cents, lineNets);

  const job_rates = lineRates.map(({ vat_bp, net_cents: beforeDiscount }, index) => {
    const discount = discounts[index] ?? 0;
    const net_cents = beforeDiscount - discount;
    const pinned = document.pinned_vat?.find(
      (pin) => pin.vat_bp === vat_bp && pin.net_cents === net_cents,
    );
    return {
      vat_bp,
      net_cents,
      vat_cents: pinned?.vat_cents ?? percentOf(net_cents, vat_bp),
      discount_cents: discount,
    };
  });

  const deducted = (document.deductions ?? []).flatMap((deduction) => deduction.rates);
  const vat_breakdown = subtractRates(job_rates, deducted);
  const subtotal_cents = sum(vat_breakdown.map((rate) => rate.net_cents));
  const vat_cents = sum(vat_breakdown.map((rate) => rate.vat_cents));
  return {
    lines_cents,
    discount_cents,
    job_rates,
    vat_breakdown,
    subtotal_cents,
    vat_cents,
    total_cents: subtotal_cents + vat_cents,
  };
}
