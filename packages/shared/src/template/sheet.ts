import type { Day } from '../dates/days.ts';
import { payableCents } from '../documents/payments.ts';
import { printedTitle } from '../legal/titles.ts';
import { formatLongDay } from '../mail/messages.ts';
import { formatMoney, formatPercent } from '../money/format.ts';
import { computeTotals, type Totals } from '../money/totals.ts';
import type { Language } from '../schemas/fields.ts';
import { documentLanguage, type Printable } from '../schemas/printing.ts';
import { LABELS, type Labels } from './labels.ts';

/** What every section prints from: the data, its totals, and words and formats in its language. */
export interface Sheet extends Printable {
  language: Language;
  labels: Labels;
  title: string;
  totals: Totals;
  /** The total, less what was paid on an invoice that this one corrects. */
  payable: number;
  chargesVat: boolean;
  money: (cents: number) => string;
  percent: (basisPoints: number) => string;
  day: (day: Day) => string;
}

export function sheetOf(printable: Printable): Sheet {
  const { document } = printable;
  const language = documentLanguage(printable);
  const totals = computeTotals(document);
  return {
    ...printable,
    language,
    labels: LABELS[language],
    title: printedTitle(document, language),
    totals,
    payable: payableCents(totals.total_cents, document),
    chargesVat: document.vat_regime === 'standard',
    money: (cents) => formatMoney(cents, document.currency, language).replace('-', '−'),
    percent: (basisPoints) => formatPercent(basisPoints, language),
    day: (day) => formatLongDay(day, language),
  };
}
