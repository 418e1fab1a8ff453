import { CORRECTION, GOES_ON, IN_PLACE_OF } from './cues.ts';
import type { Figure } from './figures.ts';
import { blankOut, pattern, spansOf } from './spans.ts';
import { hasKin, keysOf, startsWithPlural } from './words.ts';

const RESTATES = pattern`\b(?:(?:let's )?(?:say|call it|make it|make that)|said|put|agreed
  |passe|mets?|mettez|disons|(?:va )?dire|dit|etait)\b`;
const INTERRUPTS = pattern`^(?:,? ${CORRECTION})+,? (?:let me|(?:que )?je) [a-z]+,? $`;
const CHANGES_SUBJECT = pattern`${GOES_ON}|\b(?:vat|tva)\b`;
const ENDS_THE_THOUGHT = /^ ?(?:$|[,.;\n]|(?:and|et|instead|plutot|please|thanks|merci)\b)/;
/** After the second price in "labour 200, oh wait, 40 for travel". Tried on the text as typed. */
const IS_FOR_SOMETHING =
  /^ (?:for |pour |de |d['’])(?:(?:the|les?|la) )?(?!the |mi|mr|mad|mon|client)\p{Ll}{3}/u;
/** A slip of the tongue is seldom further than this many times from the price that was meant. */
const MAX_SLIP = 3;

/** The telling words of folded text, without those that only say that something is corrected. */
export function keysBesidesCorrection(words: string): string[] {
  return keysOf(blankOut(words, spansOf(words, pattern`${RESTATES}|${CORRECTION}|\bmake\b`)));
}

function isSameKind(folded: string, slip: Figure, next: Figure): boolean {
  const isCount = next.kind === 'number' && startsWithPlural(folded.slice(next.end));
  // "Three, no, four valves" is a slip, but "tap 80, actually 2 valves too" is not.
  if (slip.kind === 'number' && (isCount || next.kind === 'quantity')) {
    return !slip.basis && slip.value <= 2 * next.value;
  }
  return (
    slip.kind === next.kind ||
    (slip.kind === 'number' && next.kind === 'price') ||
    (slip.kind !== 'label' && next.kind === 'number' && !isCount)
  );
}

function isFarOff(slip: Figure, next: Figure): boolean {
  return (
    ['price', 'number'].includes(slip.kind) &&
    Math.max(slip.value, next.value) > MAX_SLIP * Math.min(slip.value, next.value)
  );
}

function corrects(text: string, folded: string, slip: Figure, next: Figure): boolean {
  const between = folded.slice(slip.reach, next.start);
  // "At 430 each, no sorry, there are 7" corrects the count.
  const isAboutCount = !!slip.per && next.kind === 'number' && isFarOff(slip, next);
  if (
    isAboutCount ||
    !CORRECTION.test(between) ||
    CHANGES_SUBJECT.test(between) ||
    !isSameKind(folded, slip, next)
  ) {
    return false;
  }
  const isPrice = next.kind === 'price' || next.kind === 'number';
  if (isPrice && IS_FOR_SOMETHING.test(text.slice(next.reach)) && !/\bnon?\b/.test(between)) {
    return false;
  }
  const reason = keysBesidesCorrection(between);
  // "Seven, no, let me count, nine panes" breaks off before it says what is counted.
  const breaksOff =
    slip.kind === 'number' && INTERRUPTS.test(between) && startsWithPlural(folded.slice(next.end));
  if (reason.length === 0 || breaksOff) return true;

  // "400, no wait, access is hard, make it 480" gives a reason, which names no other work.
  const earlier = keysOf(folded.slice(0, slip.start));
  return (
    keysOf(between.slice(0, between.search(CORRECTION))).length === 0 &&
    pattern`${RESTATES} $`.test(between) &&
    ENDS_THE_THOUGHT.test(folded.slice(next.reach)) &&
    !reason.some((key) => hasKin(key, earlier))
  );
}

/**
 * In "three days, no sorry, four", the second figure takes the place of the first and keeps what
 * it doesn't say again. A correction that comes later than the next figure is left to the model.
 */
export function applyCorrections(
  text: string,
  folded: string,
  figures: readonly Figure[],
): Figure[] {
  const kept: Figure[] = [];
  for (const figure of figures) {
    const slip = kept.at(-1);
    // In "four days instead of three", it is the first figure that stands.
    if (slip && IN_PLACE_OF.test(folded.slice(slip.reach, figure.start))) {
      kept.push({ ...figure, kind: 'label' });
      continue;
    }
    if (!slip || !corrects(text, folded, slip, figure)) {
      kept.push(figure);
      continue;
    }
    // A period is kept in days, so "two weeks, no, three" has lost its unit.
    const lacksUnit = figure.kind === 'number' && ['due', 'validity'].includes(slip.kind);
    kept[kept.length - 1] = {
      ...slip,
      ...figure,
      start: slip.start,
      kind: figure.kind === 'number' ? slip.kind : figure.kind,
      basis: figure.basis ?? slip.basis,
      per: figure.basis === 'whole' ? undefined : (figure.per ?? slip.per),
      isAmbiguous:
        lacksUnit || isFarOff(slip, figure) || (slip.kind !== 'vat' && figure.isAmbiguous),
    };
  }
  return kept;
}
