import { ENDS_AN_ITEM, EVERY_PRICE, GOES_ON, TIMES } from '../reading/cues.ts';
import { canBePrice, canBeQuantity, shownValue, type Figure } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { covering, nearest, splitAt, overlap, type Span } from '../reading/spans.ts';
import { countsThings, hasKin, keysOf, type Word } from '../reading/words.ts';
import type { AnsweredLine } from './draft-question.ts';

/** A line of the model's answer, tied to the places in the text that it came from. */
export interface Trace<Line extends AnsweredLine = AnsweredLine> {
  line: Line;
  quantity?: Figure;
  price?: Figure;
  /** The price is a rate said once for several lines, so it is no part of this line's own words. */
  sharesRate: boolean;
  /** A word of the description, where the user said it. */
  anchor?: Word;
  /** From the first to the last of those three. */
  core?: Span;
  /** The line's share of the text: its core and the words around it. */
  passage?: Span;
}

/** Where one item may end and the next begin, surest first. */
const BREAKS = [
  /\n/,
  /[;.!?] /,
  /(?:,| \+) (?!(?:[\d.,]+ ?% )?(?:vat|tva)\b)/,
  / (?:and|then|plus|et|puis|ensuite) /,
];

const MAX_PRICE_PER_KM = 5;
/** From this many lines on, a small model starts to overlook things. */
export const LONG_LIST = 4;

/** Where a description's words occur, leaving out those that other lines have too if it can. */
function mentions(reading: Reading, keys: string[], othersKeys: string[]): Word[] {
  const all = reading.words.filter((word) => hasKin(word.key, keys));
  const own = all.filter((word) => !hasKin(word.key, othersKeys));
  return own.length > 0 ? own : all;
}

function breakBetween(folded: string, first: Trace, start: number, end: number): number {
  const between = folded.slice(start, end);
  const found = BREAKS.map((mark) => between.search(mark)).find((index) => index >= 0);
  if (found !== undefined) return start + found;
  return first.price?.reach === start ? start : Math.max(start, end);
}

function shareOutText({ folded }: Reading, traces: readonly Trace[]): void {
  const placed = traces
    .flatMap((trace) => (trace.core ? [{ trace, core: trace.core }] : []))
    .sort((a, b) => a.core.start - b.core.start);
  let start = 0;
  for (const [index, { trace, core }] of placed.entries()) {
    const next = placed[index + 1]?.core;
    const end = next ? breakBetween(folded, trace, core.end, next.start) : folded.length;
    const rowStart = folded.lastIndexOf('\n', core.start) + 1;
    const rowEnd = `${folded}\n`.indexOf('\n', core.end);
    trace.passage = covering([
      core,
      { start: Math.max(start, rowStart), end: Math.min(end, rowEnd) },
    ]);
    start = end;
  }
}

/** "3 hours of labour at 58" and "42 km at 0.60", unlike "skip hire 7 days at 220". */
export function plainlyMultiplies(measure: Figure, price: Figure, folded: string): boolean {
  if (price.per) return price.per === measure.unit;
  if (measure.unit === 'km') return price.value <= MAX_PRICE_PER_KM;
  return /^ (?:of |de |d')/.test(folded.slice(measure.end, price.start));
}

/**
 * The model answers 1 both for "one day" and for no quantity at all, and small ones often do for
 * "3 blinds at 90". When the line's words hold a rate and one thing to multiply, that settles it.
 */
function completeQuantity(
  trace: Trace,
  free: readonly Figure[],
  folded: string,
  isInLongList: boolean,
): void {
  const { line, passage, price } = trace;
  if (line.quantity !== 1 || trace.quantity || !passage) return;
  const own = free.filter((figure) => canBeQuantity(figure) && overlap(figure, passage));
  const priced = own.filter((figure) => {
    if (line.price === 0) {
      return figure.unit
        ? figure.unit !== 'metre' && line.work.startsWith(`${shownValue(figure)} `)
        : ` ${line.work}`.includes(` ${figure.value} `) && countsThings(folded.slice(figure.end));
    }
    if (price?.basis !== 'each') return false;
    if (figure.unit) {
      const isOverlooked = isInLongList && TIMES.test(folded.slice(figure.end, price.start));
      return isOverlooked || plainlyMultiplies(figure, price, folded);
    }
    const isPerItem = (price.per ?? 'unit') === 'unit';
    return isPerItem && figure.end < price.start && countsThings(folded.slice(figure.end));
  });
  trace.quantity =
    own.find((figure) => figure.value === 1) ?? (priced.length === 1 ? priced[0] : undefined);
}

/** "Both at 65 an hour" and "my rate is 28 an hour" name no work and no quantity. */
function isGeneralRate(price: Figure, { folded, words, figures }: Reading): boolean {
  const clause = covering(splitAt(folded, ENDS_AN_ITEM).filter((one) => overlap(one, price)));
  const isAlone = ![...words, ...figures].some((one) => one !== price && overlap(one, clause));
  const isForAll = EVERY_PRICE.test(folded.slice(clause.start, price.start));
  const alike = figures.filter((one) => one !== price && (one.unit ?? one.per) === price.per);
  const isOnlyRate = alike.every(({ kind }) => kind === 'quantity');
  const isOutsideList = !overlap(price, covering(alike));
  return (
    !!price.per && price.per !== 'unit' && (isAlone || isForAll) && isOnlyRate && isOutsideList
  );
}

/** In "3 m of pipe at 12 and a new cover", the price is not the cover's. */
export function joinsTwoItems({ price, anchor, sharesRate }: Trace, { folded }: Reading): boolean {
  return (
    !!price && !!anchor && !sharesRate && GOES_ON.test(folded.slice(price.reach, anchor.start))
  );
}

export function usedFigures(traces: readonly Trace[]): Figure[] {
  return traces.flatMap(({ quantity, price }) => [quantity ?? [], price ?? []].flat());
}

/** Finds each line's words and figures in the text. What isn't there stays undefined. */
export function traceLines<Line extends AnsweredLine>(
  reading: Reading,
  lines: readonly Line[],
): Trace<Line>[] {
  const taken = new Set<Figure>();
  function take(
    value: number,
    fits: (figure: Figure) => boolean,
    near: Span[],
  ): Figure | undefined {
    const equal = reading.figures.filter((figure) => fits(figure) && shownValue(figure) === value);
    const free = equal.filter((figure) => !taken.has(figure));
    const figure = nearest(free.length > 0 ? free : equal, near);
    if (figure) taken.add(figure);
    return figure;
  }

  const keys = lines.map((line) => keysOf(line.work));
  const traces = lines.map((line, index): Trace<Line> => {
    const words = mentions(reading, keys[index] ?? [], keys.toSpliced(index, 1).flat());
    const price = take(line.price, canBePrice, words);
    const sharesRate =
      !!price &&
      lines.some((other) => other !== line && other.price === line.price) &&
      isGeneralRate(price, reading);
    const priceSpan = price && !sharesRate ? [{ start: price.start, end: price.reach }] : [];
    const near = priceSpan.length > 0 ? priceSpan : words;
    const quantity =
      line.quantity === 1 && near.length > 0 ? undefined : take(line.quantity, canBeQuantity, near);
    const figures = quantity ? [...priceSpan, quantity] : priceSpan;
    const anchor = nearest(words, figures);
    const parts = anchor ? [...figures, anchor] : figures;
    const core = parts.length > 0 ? covering(parts) : undefined;
    return { line, quantity, price, sharesRate, anchor, core };
  });

  shareOutText(reading, traces);
  const free = reading.figures.filter((figure) => !taken.has(figure));
  for (const trace of traces)
    completeQuantity(trace, free, reading.folded, lines.length >= LONG_LIST);
  return traces;
}
