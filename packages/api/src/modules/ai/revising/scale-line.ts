import { fromCents, type AiLine } from '@saybill/shared';
import { toAmounts } from '../drafting/amounts.ts';
import { flag } from '../drafting/flags.ts';
import type { LineContext } from '../drafting/lines.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { blankOut, type Span } from '../reading/spans.ts';
import { withFlags } from './change-line.ts';

/** Changes that need no figure, each with the words that can ask for it. */
const SCALINGS = {
  double: { factor: 2, cue: /\b(?:double[rsz]?|twice|deux fois)\b/ },
  triple: { factor: 3, cue: /\b(?:triple[rsz]?|treble)\b/ },
  halve: { factor: 0.5, cue: /\b(?:half|halve|moitie|(?:par|en) deux)\b/ },
  free: {
    factor: 0,
    cue: /\b(?:free|waived?|no charge|on the house|offerte?s?|offre|gratuite?s?|cadeau)\b/,
  },
};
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
  const isAboutPrice =
    scaling === 'free' ||
    line.unit === 'flat' ||
    /\b(?:price|rate|cost|prix|tarif|taux|cher)\b/.test(reading.folded.slice(part.start, part.end));
  const field = isAboutPrice ? 'unit_price' : 'quantity';
  const scaled = { ...line, [field]: line[field] * SCALINGS[scaling].factor };
  const words = quote(reading, part);
  const { quantity, unit_price_cents, flags } = toAmounts(
    { quantity: scaled.quantity, price: scaled.unit_price, includedVatBp: 0, words },
    currency,
  );
  const isClear = isMeant && saidScalings(reading, part).includes(scaling);
  return withFlags(
    { ...line, quantity, unit_price: fromCents(unit_price_cents, currency) },
    scaling === 'free' ? [field] : [],
    [...(isClear ? [] : [flag(field, 'unclear', words)]), ...flags],
  );
}
