import { CORRECTION, ENDS_AN_ITEM, TIMES, WITHDRAWAL } from '../reading/cues.ts';
import { isLikelyPrice, shownValue, type Figure } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { blankOut, covering, overlap, splitAt, type Span } from '../reading/spans.ts';
import { hasKin, keysOf } from '../reading/words.ts';
import { signsOfMisreading } from './doubts.ts';
import type { AnsweredLine } from './draft-question.ts';
import { unusedFigures } from './leftovers.ts';
import { LONG_LIST, traceLines, type Trace } from './traces.ts';

// A small model loses its place in a long text, and reads a short excerpt well and quickly.

/** What the checks made of an answer. */
export interface Review {
  /** The lines that need no second look. */
  sound: Trace[];
  /** The words that the model seems to have misread or skipped. */
  misread: Span[];
}

/**
 * The unused figures that look like oversights: a correction, or a price. One that the model didn't
 * list as `charged` was left out on purpose, unless it is a measure's rate or stands in a long list.
 */
function skippedFigures(reading: Reading, traces: Trace[], charged: readonly number[]): Figure[] {
  const { folded, figures } = reading;
  return unusedFigures(reading, traces).filter((figure) => {
    const previous = figures[figures.indexOf(figure) - 1];
    if (previous && CORRECTION.test(folded.slice(previous.reach, figure.start))) return true;
    return (
      isLikelyPrice(figure, folded, figures) &&
      (charged.includes(shownValue(figure)) ||
        traces.length >= LONG_LIST ||
        (figure.basis === 'each' && previous?.kind === 'quantity'))
    );
  });
}

/** `omitted` are the items without a figure that have no line. */
export function review(
  reading: Reading,
  traces: Trace[],
  charged: readonly number[],
  omitted: readonly Span[],
): Review {
  const { folded, figures } = reading;
  const skipped = skippedFigures(reading, traces, charged);
  const missesItsPrice = ({ price, quantity, passage }: Trace): boolean =>
    skipped.some((figure) =>
      price
        ? quantity && TIMES.test(folded.slice(quantity.end, figure.start))
        : passage && overlap(figure, passage),
    );
  const doubtful = traces.filter(
    (trace) => missesItsPrice(trace) || signsOfMisreading(trace, reading, traces).length > 0,
  );
  const rest = blankOut(folded, figures).slice(skipped[0]?.end);
  const mayBeTakenBack = skipped.length === 1 && (CORRECTION.test(rest) || WITHDRAWAL.test(rest));
  return {
    sound: traces.filter((trace) => !doubtful.includes(trace)),
    misread: [
      ...omitted,
      ...(mayBeTakenBack ? [] : skipped),
      ...doubtful.map(({ core }) => core ?? { start: 0, end: folded.length }),
    ],
  };
}

/** The whole items that a line stands in, unless it shares them with misread words. */
function ownWords(core: Span, misread: readonly Span[], folded: string): Span {
  const items = splitAt(folded, ENDS_AN_ITEM).filter((item) => overlap(item, core));
  const whole = covering([core, ...items]);
  return misread.some((span) => overlap(span, whole)) ? core : whole;
}

/** The stretches of the text between the sound lines, where they hold misread words. */
export function excerptToReread({ text, folded }: Reading, { sound, misread }: Review): string {
  const read = sound
    .flatMap(({ core }) => (core ? [ownWords(core, misread, folded)] : []))
    .sort((a, b) => a.start - b.start);
  return [0, ...read.map(({ end }) => end)]
    .map((start, index) => ({ start, end: read[index]?.start ?? text.length }))
    .filter((stretch) => misread.some((span) => overlap(span, stretch)))
    .map(({ start, end }) => text.slice(start, end).replace(/^[\s,;.]+(?!\d)|[\s,;]+$/g, ''))
    .join('\n')
    .trim();
}

/** The sound lines and those read from the excerpt, in the order of the text. */
export function withReread(
  reading: Reading,
  { sound }: Review,
  reread: readonly AnsweredLine[],
): AnsweredLine[] {
  const kept = sound.map(({ line }) => line);
  // An excerpt cut from dictation may end in the first words of the next line.
  const isOffcut = ({ work, quantity, price }: AnsweredLine): boolean =>
    quantity === 1 &&
    price === 0 &&
    kept.some((line) => keysOf(work).every((key) => hasKin(key, keysOf(line.work))));
  const place = ({ core }: Trace): number => core?.start ?? reading.text.length;
  return traceLines(reading, [...kept, ...reread.filter((line) => !isOffcut(line))])
    .sort((a, b) => place(a) - place(b))
    .map(({ line }) => line);
}
