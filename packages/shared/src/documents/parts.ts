import { formatPercent } from '../money/format.ts';
import { sum } from '../money/arithmetic.ts';
import { portionOf } from '../money/totals.ts';
import {
  lineInputSchema,
  type BillingDocument,
  type LineInput,
  type Portion,
  type RateTotal,
  type RelatedDocument,
} from '../schemas/document.ts';
import type { Language } from '../schemas/fields.ts';
import { relatedAs } from './related.ts';

/** A quote, whose parts are its deposits, or an invoice, whose parts are its credit notes. */
type Whole = Pick<BillingDocument, 'type' | 'number' | 'total_cents' | 'related'>;

function partsOf(whole: Whole): RelatedDocument[] {
  const partRelation = whole.type === 'quote' ? 'deposit' : 'credit_note';
  return whole.related.filter(({ relation }) => relation === partRelation);
}

/** What a new deposit or credit note may take, VAT included. Drafts already hold their share. */
export function centsLeft(whole: Whole): number {
  const taken = sum(partsOf(whole).map((part) => part.total_cents - part.credited_cents));
  return Math.max(whole.total_cents - taken, 0);
}

/** The total of the deposit or credit note that a portion asks for. It may exceed what is left. */
export function partCents(whole: Whole, portion?: Portion): number {
  const left = centsLeft(whole);
  if (!portion) return left;
  const asked = portionOf(whole.total_cents, portion);
  // Each earlier percentage was rounded by up to half a cent, yet 50 % and 50 % must make the whole.
  const drift = 'percent_bp' in portion ? Math.ceil(partsOf(whole).length / 2) : 0;
  return left > 0 && Math.abs(asked - left) <= drift ? left : asked;
}

const PART_WORDING = {
  en: { deposit: 'Deposit', credit: 'Credit', of: 'of', quote: 'on quote', invoice: 'on invoice' },
  fr: {
    deposit: 'Acompte',
    credit: 'Avoir',
    of: 'de',
    quote: 'sur le devis',
    invoice: 'sur la facture',
  },
} satisfies Record<Language, Record<string, string>>;

/** "Deposit of 30 % on quote Q-2026-0007". */
export function partDescription(whole: Whole, language: Language, portion?: Portion): string {
  const words = PART_WORDING[language];
  const [part, source] =
    whole.type === 'quote' ? [words.deposit, words.quote] : [words.credit, words.invoice];
  const share =
    portion && 'percent_bp' in portion
      ? [words.of, formatPercent(portion.percent_bp, language)]
      : [];
  return [part, ...share, source, whole.number].join(' ');
}

export function linePerRate(rates: readonly RateTotal[], description: string): LineInput[] {
  return rates.map(({ vat_bp, net_cents }) =>
    lineInputSchema.parse({
      description,
      quantity: 1,
      unit: 'flat',
      unit_price_cents: net_cents,
      vat_bp,
    }),
  );
}

/**
 * Whether an edited deposit or credit note is surely too large. It allows a cent of rounding per
 * rate, and leaves the exact check to the server, which knows the rates of the other parts.
 */
export function outgrowsWhole(
  part: Pick<BillingDocument, 'id' | 'related' | 'total_cents' | 'vat_breakdown'>,
  whole: Whole & Pick<BillingDocument, 'vat_breakdown'>,
): boolean {
  // A correction takes the share of the deposit that it replaces.
  const ownIds = [part.id, relatedAs('replaces', part)?.id];
  const related = whole.related.filter(({ id }) => !ownIds.includes(id));
  const netOfWhole = ({ vat_bp }: RateTotal): number =>
    whole.vat_breakdown.find((rate) => rate.vat_bp === vat_bp)?.net_cents ?? 0;
  return (
    part.total_cents > centsLeft({ ...whole, related }) + part.vat_breakdown.length ||
    part.vat_breakdown.some((rate) => rate.net_cents > netOfWhole(rate))
  );
}
