import type { Figure } from '../reading/figures.ts';
import { readText, type Reading } from '../reading/reading.ts';

/** What comes before the numbers in "line 2" and "lignes 3 et 4". */
const LINE_NUMBER_BEFORE =
  /\b(?:(?:line|ligne|item) |(?:line|ligne|item)s (?:\w+(?:,| and| et| &) )*)$/;

export function isLineNumber({ start, unit, currency }: Figure, folded: string): boolean {
  const before = folded.slice(0, start);
  // "The last line 40" and "washing line 3 m" give an amount.
  const isNamedOtherwise = /\b(?:the|that|this|cette|\w+(?:iere|ieme)) (?:\w+ )?\w+ $/.test(before);
  return !unit && !currency && LINE_NUMBER_BEFORE.test(before) && !isNamedOtherwise;
}

/** In "the 85 should be 95", the figure that an edit replaces only says which line is meant. */
export function withoutOldFigures(
  reading: Reading,
  changes: readonly { old?: number; value: number }[],
): Reading {
  const isOld = ({ value, kind }: Figure): boolean =>
    ['price', 'quantity', 'number'].includes(kind) &&
    changes.some(({ old }) => old === value) &&
    changes.every((change) => change.value !== value);
  const figures = reading.figures.map((one): Figure =>
    isOld(one) ? { ...one, kind: 'label' } : one,
  );
  return { ...reading, figures };
}

/** Reads a request for a change, in which some figures mean other things than in a new text. */
export function readRequest(text: string, lineCount: number): Reading {
  const reading = readText(text);
  const { folded } = reading;
  const figures = reading.figures.map((figure): Figure => {
    if (figure.value <= lineCount && isLineNumber(figure, folded)) {
      return { ...figure, kind: 'label' };
    }
    // In "take 20 off the painting" the amount is no discount: it goes into that line.
    const isOffOneLine = figure.kind === 'adjustment' && folded.startsWith(' off the ', figure.end);
    return isOffOneLine ? { ...figure, kind: figure.currency ? 'price' : 'number' } : figure;
  });
  return { ...reading, figures };
}
