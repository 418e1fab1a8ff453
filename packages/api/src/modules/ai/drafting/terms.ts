import { LIMITS, MAX_DUE_IN_DAYS, type DraftRequest, type Flag } from '@saybill/shared';
import { quote, type Reading } from '../reading/reading.ts';
import { spansOf } from '../reading/spans.ts';
import { isSameCurrency, readCurrency } from '../reading/units.ts';
import { flag } from './flags.ts';

const PERIODS = {
  quote: { kind: 'validity', field: 'validity_days', maxDays: LIMITS.maxValidityDays },
  invoice: { kind: 'due', field: 'due_date', maxDays: MAX_DUE_IN_DAYS },
} as const;

/** The days that a quote was said to stay valid, or an invoice to be due in. */
export function checkPeriod(
  reading: Reading,
  type: DraftRequest['type'],
): { days: number | null; flags: Flag[] } {
  const { kind, field, maxDays } = PERIODS[type];
  const said = reading.figures.filter((figure) => figure.kind === kind);
  const last = said.at(-1);
  if (!last) return { days: null, flags: [] };
  const minDays = type === 'quote' ? 1 : 0;
  const fits = Number.isInteger(last.value) && last.value >= minDays && last.value <= maxDays;
  const isClear = fits && !last.isAmbiguous && said.every((figure) => figure.value === last.value);
  return {
    days: fits ? last.value : null,
    flags: isClear ? [] : [flag(field, 'unclear', quote(reading, last))],
  };
}

/** Nothing is converted: "£40" on a document in euros stays 40, and is pointed out. */
export function checkCurrency(reading: Reading, currency: string): Flag[] {
  const named = spansOf(reading.folded, /\b(?:in|en)(?= [a-z]{3})/).map(({ start, end }) => {
    const name = readCurrency(reading.folded.slice(end));
    return { start, end: end + (name?.length ?? 0), currency: name?.meaning };
  });
  return [...reading.figures, ...named]
    .filter((figure) => figure.currency && !isSameCurrency(figure.currency, currency))
    .map((figure) => flag('currency', 'other_currency', quote(reading, figure)));
}
