import { sum, type Flag } from '@saybill/shared';
import { CORRECTION, ENDS_AN_ITEM, TOTAL } from '../reading/cues.ts';
import { canBePrice, canBeQuantity, isLikelyPrice, type Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { blankOut, overlap, pattern, spansOf, splitAt } from '../reading/spans.ts';
import { keysOf, nextTellingWord, startsWithPlural, tellingWords } from '../reading/words.ts';
import { flag } from './flags.ts';
import { namesOrSizes } from './strays.ts';
import { joinsTwoItems, usedFigures, type Trace } from './traces.ts';

/** "2 painters, 3 days at 200" and "3 visits of 2 hours" may multiply the time. */
const MULTIPLIES_TIME = pattern`^(?:person|guys|lads|gars|times|fois|visit|session|seance|lesson
  |class|cours|passage|intervention|evening|morning|afternoon|soir|matin|technicien|peintre)
  |(?:ers|eurs|ians|days)$`;

/** "Paint 2 rooms" counts something that the work is about, and isn't billed by. */
function describesWork(figure: Figure, trace: Trace, { folded }: Reading): boolean {
  const after = folded.slice(figure.end);
  const isWithin = !!trace.core && overlap(figure, trace.core);
  if (figure.kind === 'quantity') return isWithin && trace.price?.basis === 'whole';
  return (
    figure.kind === 'number' &&
    !figure.basis &&
    (trace.quantity?.unit !== undefined || trace.price?.basis === 'whole') &&
    startsWithPlural(after) &&
    (/\b(?:for|pour) $/.test(folded.slice(0, figure.start)) ||
      !MULTIPLIES_TIME.test(nextTellingWord(after) ?? ''))
  );
}

/** "6 hours at 35 for Wendy, no, it was 7 hours." */
function wasCorrected(figure: Figure, { quantity }: Trace, { folded }: Reading): boolean {
  if (!quantity || !CORRECTION.test(folded.slice(figure.end, quantity.start))) return false;
  const [slip, correction] = [figure, quantity].map(
    ({ unit, end }) => unit ?? nextTellingWord(folded.slice(end)),
  );
  return slip !== undefined && slip === correction;
}

/** "We agreed 110, so 110." */
function repeatsPrice(figure: Figure, { price, passage }: Trace, { folded }: Reading): boolean {
  return (
    figure.value === price?.value &&
    /^,? (?:so|yes|donc|oui) $/.test(folded.slice(price.reach, figure.start)) &&
    tellingWords(folded.slice(figure.reach, passage?.end)).length === 0
  );
}

export function isTotalOf(figure: Figure, traces: readonly Trace[]): boolean {
  const totals = traces.map(({ quantity, price }) => (quantity?.value ?? 1) * (price?.value ?? 0));
  return usedFigures(traces).length > 1 && Math.abs(sum(totals) - figure.value) < 0.005;
}

/** "3 days at 250, so 750 in all" states what the other figures come to. */
export function statesTotal(
  figure: Figure,
  traces: readonly Trace[],
  { folded }: Reading,
): boolean {
  if (!isTotalOf(figure, traces)) return false;
  const previous = usedFigures(traces).filter(({ end }) => end <= figure.start);
  const since = folded.slice(Math.max(0, ...previous.map(({ reach }) => reach)), figure.start);
  const [after] = folded.slice(figure.end).split(ENDS_AN_ITEM);
  const words = `${since.split(ENDS_AN_ITEM).at(-1)} ${after}`;
  // With a word of its own, as in "materials 400 all in", it is work that happens to cost as much.
  return TOTAL.test(words) && keysOf(blankOut(words, spansOf(words, TOTAL))).length === 0;
}

function findUnused(reading: Reading, traces: readonly Trace[]): Figure[] {
  const used = new Set(usedFigures(traces));
  const isExplained = (figure: Figure): boolean =>
    statesTotal(figure, traces, reading) ||
    traces
      .filter(({ passage }) => passage && overlap(passage, figure))
      .some((trace) =>
        [describesWork, namesOrSizes, wasCorrected, repeatsPrice].some((explains) =>
          explains(figure, trace, reading),
        ),
      );
  return reading.figures
    .filter((figure) => canBePrice(figure) || canBeQuantity(figure))
    .filter((figure) => !used.has(figure) && !isExplained(figure));
}

/** Every line asks, and on a long draft the search is slow. */
const knownUnused = new WeakMap<readonly Trace[], Figure[]>();

/** The quantities and prices that no line uses, and that nothing explains. */
export function unusedFigures(reading: Reading, traces: readonly Trace[]): Figure[] {
  const unused = knownUnused.get(traces) ?? findUnused(reading, traces);
  knownUnused.set(traces, unused);
  return unused;
}

/** Whatever the user said that bears on the amount and is on no line. */
export function flagLeftovers(reading: Reading, traces: readonly Trace[]): Flag[] {
  const { folded, figures, commands } = reading;
  const unused = unusedFigures(reading, traces).map((figure) =>
    flag(
      'lines',
      isLikelyPrice(figure, folded, figures) ? 'unused_price' : 'unclear',
      quote(reading, figure),
    ),
  );
  const adjustments = figures.filter((figure) => figure.kind === 'adjustment');
  const notApplied = [
    ...splitAt(folded, ENDS_AN_ITEM).filter((item) =>
      adjustments.some((one) => overlap(one, item)),
    ),
    ...commands.filter((command) => !command.isQuoted),
    ...traces.filter((trace) => joinsTwoItems(trace, reading)).flatMap(({ core }) => core ?? []),
  ];
  return [...unused, ...notApplied.map((span) => flag('lines', 'unclear', quote(reading, span)))];
}
