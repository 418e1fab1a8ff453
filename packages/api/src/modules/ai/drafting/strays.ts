import { ENDS_AN_ITEM } from '../reading/cues.ts';
import type { Figure } from '../reading/figures.ts';
import type { Reading } from '../reading/reading.ts';
import { overlap } from '../reading/spans.ts';
import { countsThings, hasKin, isFrench, keysOf } from '../reading/words.ts';
import type { Trace } from './traces.ts';

// The model left these numbers out, and their spelling agrees that they are no amounts.

/** "Her Baxi 830" and "the F-150", but not the "Hose 12" that opens an item. Tried on typed text. */
const NAME_BEFORE = /\p{L} \p{Ll}?\p{Lu}[\p{L}\d]*[ -]$/u;
const ARTICLE_BEFORE = /\b(?:an?|his|her|their) $/;

/** One side of "205/55" or "40x60", between a line's work and its price. */
function isDimension(figure: Figure, { core, price }: Trace, { folded }: Reading): boolean {
  if (!core || !price || !overlap(figure, core)) return false;
  const isJoined =
    /\d[x/]$/.test(folded.slice(0, figure.start)) || /^[x/]\d/.test(folded.slice(figure.end));
  const between = folded.slice(figure.end, price.start);
  return isJoined && between.includes(' ') && !ENDS_AN_ITEM.test(between);
}

/** "A 40 gallon heater, 900" describes the line's own work, unlike "a 20 call-out". */
function isAttribute(figure: Figure, { line, price }: Trace, { text, folded }: Reading): boolean {
  const [rest = ''] = folded.slice(figure.end, price?.start).split(ENDS_AN_ITEM);
  return (
    ARTICLE_BEFORE.test(text.slice(0, figure.start)) &&
    // Typed without its accent, the French "à" looks like an article.
    !isFrench(text) &&
    keysOf(rest)
      .slice(1, 3)
      .some((key) => hasKin(key, keysOf(line.work)))
  );
}

/** A bare number that names or sizes a thing, beside a line whose own figures are complete. */
export function namesOrSizes(figure: Figure, trace: Trace, reading: Reading): boolean {
  const { price, quantity } = trace;
  const { text, folded } = reading;
  const after = folded.slice(figure.end);
  const isComplete = !!price && (price.basis !== 'each' || !!quantity);
  if (figure.kind !== 'number' || !isComplete || countsThings(after)) return false;

  const followsName =
    NAME_BEFORE.test(text.slice(0, figure.start)) &&
    !!(price.currency ?? price.basis) &&
    // "Fourniture Velux 480, pose 250 €" has the same shape, so the model must have copied the number.
    (text[figure.start - 1] === '-' || trace.line.work.split(' ').includes(String(figure.value)));
  return followsName || isAttribute(figure, trace, reading) || isDimension(figure, trace, reading);
}
