import { canBePrice, canBeQuantity, MAX_BARE_VAT_RATE, type Figure } from '../reading/figures.ts';
import { readText, type Reading } from '../reading/reading.ts';
import { covering, overlap, pattern, splitAt, type Span } from '../reading/spans.ts';

const BETWEEN_CLAUSES = /[,;.](?: |$)|\n| (?:and|but|et|mais) /;
/** What comes before the numbers in "line 2" and "lignes 3 et 4". */
const LINE_NUMBER_BEFORE = pattern`\b(?:line|ligne|item)s?[ ](?:number |numero |no\.? |n° ?|#)?
  (?:\w+(?:,| and| et| &) )*$`;
/** What comes before the rate in "change the VAT on the travel to 10". */
const LINE_VAT_BEFORE =
  /(?<!no |de |sans |% )\b(?:vat|tva) (?:on|for|sur|d[eu]s?) (?:[a-z'-]+ ){1,4}(?:to|a|is|be) $/;

export function clausesOf({ folded }: Reading): Span[] {
  return splitAt(folded, BETWEEN_CLAUSES);
}

export function clauseAround(reading: Reading, words: Span): Span {
  return covering([words, ...clausesOf(reading).filter((clause) => overlap(clause, words))]);
}

export function isLineNumber({ start, unit, currency }: Figure, folded: string): boolean {
  const before = folded.slice(0, start);
  // "The last line 4" gives an amount.
  const isNamedOtherwise =
    /\b(?:the|that|this|cette|\w+(?:iere|ieme)) (?:\w+ )?(?:line|ligne|item) $/.test(before);
  return !unit && !currency && LINE_NUMBER_BEFORE.test(before) && !isNamedOtherwise;
}

/** In "the 85 should be 95", the figure that an edit replaces only says which line is meant. */
export function withoutOldFigures(
  reading: Reading,
  changes: readonly { old?: number; value: number }[],
): Reading {
  const isBeside = (figure: Figure, value: number): boolean =>
    reading.figures.some(
      (one) => one.value === value && overlap(one, clauseAround(reading, figure)),
    );
  const isOld = (figure: Figure): boolean =>
    (canBePrice(figure) || canBeQuantity(figure)) &&
    changes.some(({ old, value }) => old === figure.value && isBeside(figure, value)) &&
    changes.every(({ value }) => value !== figure.value);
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
    if (
      figure.kind === 'number' &&
      LINE_VAT_BEFORE.test(folded.slice(0, figure.start)) &&
      figure.value <= MAX_BARE_VAT_RATE
    ) {
      return { ...figure, kind: 'vat' };
    }
    // In "take 20 off the painting" the amount is no discount: it goes into that line.
    return figure.kind === 'adjustment' && folded.startsWith(' off the ', figure.end)
      ? { ...figure, kind: figure.currency ? 'price' : 'number' }
      : figure;
  });
  return { ...reading, figures };
}
