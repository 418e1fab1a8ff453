import { fromCents, type AiLine } from '@saybill/shared';
import { toAmounts } from '../drafting/amounts.ts';
import { flag } from '../drafting/flags.ts';
import type { LineContext } from '../drafting/lines.ts';
import { FREE } from '../drafting/qualifiers.ts';
import { canBeQuantity } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { blankOut, overlap, pattern, type Span } from '../reading/spans.ts';
import { withFlags } from './change-line.ts';
import { MORE, ONE_OF_THEM } from './intents.ts';
import { clauseAround } from './request.ts';

/** Changes that need no figure, each with the words that can ask for it. */
const SCALINGS = {
  // "Double sockets" are a kind of socket.
  double: {
    factor: 2,
    cue: /\b(?:double[rsz]?(?! (?!hours)[a-z]{4,}s\b)|twice|deux fois(?! moins))\b/,
  },
  triple: { factor: 3, cue: /\b(?:triple[rsz]?|treble)\b/ },
  halve: {
    factor: 0.5,
    cue: /\b(?:(?<!and a )half|halve|moitie|(?:par|en) deux|deux fois moins)\b/,
  },
  free: { factor: 0, cue: pattern`${FREE}|\b(?:free|waive|offre|cadeau)\b` },
};
const ABOUT_THE_PRICE = pattern`\b(?:price|rate|cost|charge|off|double time|(?:is|are) (?:double|half)
  |prix|tarif|taux|cher|factur[a-z]+)\b`;
/** "Not free", "the first day is free" and "up by half" aren't the plain sum. */
const QUALIFIED = pattern`n't|\b(?:not|pas|first|last|premiere?|derniere?)\b|${ONE_OF_THEM}|${MORE}`;
export type Scaling = keyof typeof SCALINGS;

export function isScaling(action: string): action is Scaling {
  return action in SCALINGS;
}

/** Those that a request, or a part of it, has the words for. "Half a day" is a quantity. */
export function saidScalings({ folded, figures }: Reading, part?: Span): Scaling[] {
  const measures = figures.filter(({ unit }) => unit);
  const words = blankOut(folded, measures).slice(part?.start, part?.end);
  return Object.keys(SCALINGS)
    .filter(isScaling)
    .filter((scaling) => SCALINGS[scaling].cue.test(words));
}

/** "Double the hours" scales the quantity, and "half price" or a single job the price. */
export function scaleLine<Line extends AiLine>(
  line: Line,
  { scaling, part, isMeant }: { scaling: Scaling; part: Span; isMeant: boolean },
  { reading, currency }: LineContext,
): Line {
  const { start, end } = clauseAround(reading, part);
  const clause = reading.folded.slice(start, end);
  const isAboutPrice = scaling === 'free' || line.unit === 'flat' || ABOUT_THE_PRICE.test(clause);
  const field = isAboutPrice ? 'unit_price' : 'quantity';
  const scaled = { ...line, [field]: line[field] * SCALINGS[scaling].factor };
  const words = quote(reading, part);
  const { quantity, unit_price_cents, flags } = toAmounts(
    { quantity: scaled.quantity, price: scaled.unit_price, includedVatBp: 0, words },
    currency,
  );
  const isQualified =
    QUALIFIED.test(clause) ||
    saidScalings(reading, { start, end }).length > 1 ||
    (scaling === 'free' &&
      reading.figures.some((one) => canBeQuantity(one) && overlap(one, { start, end })));
  const isClear = isMeant && !isQualified && saidScalings(reading, part).includes(scaling);
  return withFlags(
    { ...line, quantity, unit_price: fromCents(unit_price_cents, currency) },
    scaling === 'free' ? [field] : [],
    [...(isClear ? [] : [flag(field, 'unclear', words)]), ...flags],
  );
}
