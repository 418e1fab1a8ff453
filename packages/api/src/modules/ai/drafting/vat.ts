import type { Flag } from '@saybill/shared';
import { EVERY_PRICE, MAYBE_WITH_VAT, WITH_VAT, WITHOUT_VAT } from '../reading/cues.ts';
import type { Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { covering, overlap, spansOf, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { flag } from './flags.ts';
import type { Trace } from './traces.ts';

export function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}

/** The first mention of each different VAT rate. */
export function saidRates({ figures }: Reading): Figure[] {
  const rates = figures.filter((figure) => figure.kind === 'vat');
  return rates.filter((rate) => rates.find((other) => other.value === rate.value) === rate);
}

/** Whether words stand apart from every line, or say that they are about all of them. */
function isAboutAll(words: Span, { folded }: Reading, traces: readonly Trace[]): boolean {
  const cores = traces.flatMap((trace) => trace.core ?? []);
  return (
    traces.length === 1 ||
    words.end <= covering(cores).start ||
    !traces.some(({ passage }) => passage && overlap(passage, words)) ||
    EVERY_PRICE.test(folded.slice(0, words.start))
  );
}

/** As in "no VAT on the labour". */
function namesOneLine(rate: Figure, { folded }: Reading, traces: readonly Trace[]): boolean {
  const where = /^(?: de)?(?: vat| tva)?(?: only)? (?:on|sur|for|pour) [^,.;\n]*/.exec(
    folded.slice(rate.reach),
  );
  const keys = keysOf(where?.[0] ?? '');
  const named = traces.filter(({ line }) => keysOf(line.work).some((key) => hasKin(key, keys)));
  return named.length > 0 && named.length < traces.length;
}

/** The document's rate in basis points: the first that was said, else `otherwise`. */
export function documentRate(
  reading: Reading,
  traces: readonly Trace[],
  otherwise: number,
): { bp: number; flags: Flag[] } {
  const [rate, another] = saidRates(reading);
  if (!rate) {
    // Reverse charge needs both VAT numbers and its own wording, so the user sets it by hand.
    const mentions = spansOf(reading.folded, /reverse[ -]charge|auto-?liquidation/);
    const flags = mentions.map((words) => flag('vat_rate', 'unclear', quote(reading, words)));
    return { bp: otherwise, flags };
  }
  // A lone rate in the middle of the list may be meant for its own line only.
  const isLast = traces.every(({ core }) => !core || core.start < rate.start);
  const isGeneral =
    (isLast || isAboutAll(rate, reading, traces)) && !namesOneLine(rate, reading, traces);
  const isClear = !rate.isAmbiguous && (!!another || isGeneral);
  return {
    bp: toBasisPoints(rate.value),
    flags: isClear ? [] : [flag('vat_rate', 'unclear', quote(reading, rate))],
  };
}

/** The rate that the model chose for a line when several were said. */
export function lineRate(trace: Trace, reading: Reading): { bp: number | null; flags: Flag[] } {
  const { line, passage } = trace;
  if (line.vat === undefined) return { bp: null, flags: [] };
  const rates = reading.figures.filter((figure) => figure.kind === 'vat');
  const chosen = rates.find((rate) => rate.value === line.vat);
  if (!chosen) return { bp: null, flags: [flag('vat_rate', 'not_said')] };

  const beside = rates.filter((rate) => passage && overlap(rate, passage));
  const isClear =
    beside.length > 0 && beside.every((rate) => rate.value === line.vat && !rate.isAmbiguous);
  return {
    bp: toBasisPoints(chosen.value),
    flags: isClear ? [] : [flag('vat_rate', 'unclear', quote(reading, chosen))],
  };
}

/** Whether a line's price was said with VAT included. */
export function includesVat(
  trace: Trace,
  reading: Reading,
  traces: readonly Trace[],
): { isIncluded: boolean; flags: Flag[] } {
  const without = spansOf(reading.folded, WITHOUT_VAT);
  // In "including parts, plus VAT" it is the parts that are included.
  const included = spansOf(reading.folded, WITH_VAT).filter(
    (span) => !without.some((other) => overlap(span, other)),
  );
  const [first] = [
    ...included,
    ...(without.length > 0 ? [] : spansOf(reading.folded, MAYBE_WITH_VAT)),
  ];
  if (!first || !trace.price) return { isIncluded: false, flags: [] };

  const isOwn = (span: Span): boolean => !!trace.passage && overlap(span, trace.passage);
  const unclear = [flag('unit_price', 'unclear', quote(reading, first))];
  if (without.some(isOwn)) return { isIncluded: false, flags: included.some(isOwn) ? unclear : [] };
  const isIncluded = included.some((span) => isOwn(span) || isAboutAll(span, reading, traces));
  return { isIncluded, flags: isIncluded ? [] : unclear };
}
