import * as cues from './cues.ts';
import { readMeasure, type Measure } from './measures.ts';
import { readPricing, type Pricing } from './pricing.ts';
import { blankOut, spansOf } from './spans.ts';
import { readUnit } from './units.ts';
import { countsThings, nextTellingWord, startsWithPlural } from './words.ts';

/**
 * What its own words say that a figure is. Only the model can tell whether a bare `number` is a
 * quantity, a price or neither. An `adjustment` is a discount or deposit, and a `label` is a size,
 * date, address or reference.
 */
export type FigureKind =
  'price' | 'quantity' | 'number' | 'vat' | 'due' | 'validity' | 'adjustment' | 'label';

export interface Figure extends Measure, Pricing {
  kind: FigureKind;
}

interface Surroundings {
  text: string;
  folded: string;
  before: string;
  after: string;
}

/** No country charges more, so a larger number with no "%" is an amount. */
export const MAX_BARE_VAT_RATE = 27;
const DAYS_IN: Partial<Record<string, number>> = { day: 1, week: 7, month: 30 };
/** A number may start a word, or follow the x of "2x40". */
const POSSIBLE_START = /[€£$₹¥]|(?<![a-z\d])(?:[a-z\d]|(?<!\.)\.\d)|(?<=(?:\b|\d[a-z]?)x)\d/;

/** "This one", "un logo", "un robinet neuf" and "Seven Oaks Ltd" hold no figure. */
function isOrdinaryWord(measure: Measure, { text, folded, before, after }: Surroundings): boolean {
  if (!measure.isSpelled || measure.unit || measure.currency || cues.PERCENT.test(after)) {
    return false;
  }
  const word = folded.slice(measure.start, measure.end);
  if (word === 'neuf') return !startsWithPlural(after) && !/(?<!remise?) a $/.test(before);
  return (
    /^(?:one|une?|cents)$/.test(word) ||
    (word === 'zero' && /^[ -]rated/.test(after)) ||
    (word === 'sept' && /^\.? ?\d/.test(after)) ||
    /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}/u.test(text.slice(measure.start))
  );
}

function isLabel(measure: Measure, { text, before, after }: Surroundings): boolean {
  const { value } = measure;
  const mayBeAmount = cues.AT_BEFORE.test(before) || startsWithPlural(after);
  return (
    cues.LABEL_AFTER.test(after) ||
    cues.BULK_SIZE.test(after) ||
    (cues.STREET_BEFORE.test(before) && /^\d{5} \p{L}/u.test(text.slice(measure.start))) ||
    cues.STREET_AFTER.test(text.slice(measure.end)) ||
    (!mayBeAmount &&
      (cues.LABEL_BEFORE.test(before) ||
        (value <= 31 && (cues.DAY_BEFORE.test(before) || cues.SMALL_LABEL_BEFORE.test(before))) ||
        (Number.isInteger(value) && value > 2010 && value < 2040)))
  );
}

/** A VAT rate, discount, due date or validity. */
function asTerm(measure: Measure, { folded, before, after }: Surroundings): Figure | null {
  const term = (kind: FigureKind, value = measure.value, end = measure.end): Figure => ({
    ...measure,
    kind,
    value,
    unit: undefined,
    reach: end,
  });
  const isBare = !measure.unit && !measure.currency;
  const isAdjustment = cues.ADJUSTMENT_BEFORE.test(before) || cues.ADJUSTMENT_AFTER.test(after);

  const percent = isBare ? cues.PERCENT.exec(after)?.[0] : undefined;
  if (percent) {
    const isNamed =
      cues.VAT_BEFORE.test(before) || cues.VAT_AFTER.test(after.slice(percent.length));
    const isImplied =
      !isAdjustment &&
      !cues.ADJUSTMENT_BEFORE.test(before.replace(cues.AT_BEFORE, '')) &&
      (cues.NAMES_A_RATE.test(folded) || cues.TAX_NOTE_BEFORE.test(before));
    const isVat = measure.value <= 100 && (isNamed || isImplied);
    const figure = term(isVat ? 'vat' : 'adjustment', measure.value, measure.end + percent.length);
    return { ...figure, isAmbiguous: !isNamed && !cues.AT_BEFORE.test(before) };
  }
  // "TVA 10" is a rate, but "plus VAT, 2 valves" and "VAT 40 euros" are not.
  const isBareRate =
    cues.VAT_BEFORE.test(before) && !/, ?$/.test(before) && measure.value <= MAX_BARE_VAT_RATE;
  if (isBare && isBareRate && !startsWithPlural(after)) return term('vat');
  if (isBare && /(?<!\b(?:the|a) )\bnet ?$/.test(before) && measure.value <= 90) return term('due');

  // "Pay for 3 days at 250" is work.
  const isPriced = /^ (?:at|a|x|@) ?[€£$]?\d/.test(after);
  const days = isPriced ? 0 : Math.round(measure.value * (DAYS_IN[measure.unit ?? ''] ?? 0));
  if (days && cues.VALID_BEFORE.test(before)) return term('validity', days);
  if (days && (cues.DUE_BEFORE.test(before) || cues.DUE_AFTER.test(after)))
    return term('due', days);
  return isAdjustment && !measure.unit && !startsWithPlural(after) ? term('adjustment') : null;
}

/** The 3 of "valves x3", unlike the 40 of "3 valves x 40". */
function isMultiple({ currency }: Measure, { before, after }: Surroundings): boolean {
  const isAlone = /(?:^|[\n,;:+])\D*$/.test(before) && !/^ ?(?:\/|an? |per )/.test(after);
  return !currency && /[a-z]{2} x ?$/.test(before) && (isAlone || /^ ?(?:@|at |a )/.test(after));
}

function classify(measure: Measure, around: Surroundings): Figure {
  const term = asTerm(measure, around);
  if (term) return term;

  // Without commas, "at forty, two hours" and "two hundred, and three valves" run together.
  const mayBeTwoNumbers =
    measure.isSpelled &&
    measure.value > 20 &&
    measure.value % (measure.value > 100 ? 50 : 10) !== 0 &&
    (measure.value > 100 || cues.AT_BEFORE.test(around.before));
  const counted = { ...measure, isAmbiguous: measure.isAmbiguous || mayBeTwoNumbers };
  if (measure.unit ?? isMultiple(measure, around))
    return { ...counted, kind: 'quantity', reach: measure.end };

  const heading = /(?:^|\n)([a-z]+s) ?: ?$/.exec(around.before)?.[1];
  const unit = heading && !measure.currency ? readUnit(heading)?.meaning : undefined;
  if (unit) return { ...measure, unit, kind: 'quantity', reach: measure.end };

  const pricing = readPricing(around.folded, measure);
  if (measure.currency ?? pricing.per) return { ...measure, ...pricing, kind: 'price' };
  if (isLabel(measure, around)) {
    const name = cues.LABEL_AFTER.exec(around.after)?.[0] ?? '';
    return { ...measure, kind: 'label', reach: measure.end + name.length };
  }
  return { ...(startsWithPlural(around.after) ? counted : measure), ...pricing, kind: 'number' };
}

/** "No VAT" and "due on receipt" say zero without a number. */
function zeros(folded: string, words: RegExp, kind: FigureKind): Figure[] {
  const zero = { kind, value: 0, isSpelled: false, isAmbiguous: false };
  return spansOf(folded, words).map((span) => ({ ...span, ...zero, reach: span.end }));
}

/** Every figure in the text, in order. */
export function findFigures(text: string, wholeFolded: string): Figure[] {
  const folded = blankOut(wholeFolded, spansOf(wholeFolded, cues.NOT_AN_AMOUNT));
  const figures: Figure[] = [];
  for (const { start } of spansOf(folded, POSSIBLE_START)) {
    const measure = start < (figures.at(-1)?.reach ?? 0) ? null : readMeasure(folded, start);
    if (!measure) continue;
    const before = folded.slice(Math.max(0, start - 40), start);
    const around = { text, folded, before, after: folded.slice(measure.end) };
    if (!isOrdinaryWord(measure, around)) figures.push(classify(measure, around));
  }
  return [
    ...figures,
    ...zeros(folded, cues.NO_VAT, 'vat'),
    ...zeros(folded, cues.DUE_AT_ONCE, 'due'),
  ].sort((a, b) => a.start - b.start);
}

export function canBePrice({ kind }: Figure): boolean {
  return kind === 'price' || kind === 'number';
}

export function looksLikePrice(figure: Figure, folded: string): boolean {
  const isCount = figure.kind === 'number' && countsThings(folded.slice(figure.end));
  return canBePrice(figure) && !isCount;
}

/** Unlike the 45 of "45 at 8", the 65 of a 65" screen and the 20 of "20 Nm motor, 285 €". */
export function isLikelyPrice(figure: Figure, folded: string, all: readonly Figure[]): boolean {
  if (figure.kind !== 'number') return figure.kind === 'price';
  const before = folded.slice(Math.max(0, figure.start - 40), figure.start);
  const after = folded.slice(figure.end);
  const next = all[all.indexOf(figure) + 1];
  const between = folded.slice(figure.end, next?.start);
  const runsIntoPrice = next && /^\)? $/.test(between) && looksLikePrice(next, folded);
  if (runsIntoPrice || cues.SIZE_BEFORE.test(before) || cues.SIZE_AFTER.test(after)) return false;
  if (figure.basis ?? cues.COSTS_BEFORE.test(before)) return true;

  const hasOwnRate = next?.basis === 'each' && !cues.ENDS_AN_ITEM.test(between);
  const lacksCurrency = all.some(({ currency }) => currency) && !!nextTellingWord(after);
  return !countsThings(after) && !hasOwnRate && !lacksCurrency;
}

export function canBeQuantity({ kind, value }: Figure): boolean {
  return (kind === 'quantity' || kind === 'number') && value > 0;
}

/** The number that stands for a figure in what the model reads and answers. */
export function shownValue({ kind, value }: Figure): number {
  return Number(value.toFixed(kind === 'quantity' ? 2 : 4));
}
