import type { Flag } from '@saybill/shared';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, pattern, spansOf } from '../reading/spans.ts';
import { flag } from './flags.ts';
import type { Trace } from './traces.ts';

// Words that change what a line comes to without being a figure. They are flagged, never computed.

export const OTHER_PRICE = pattern`\b(?:free(?= ?(?:$|[,.;)\n]|of charge|and\b))|waived|no charge|on the house
  |offerte?s?|gratuite?s?|half price|moitie prix|double time|time and a half|each way
  |same (?:again|for)|pareil|idem|moins le quart)\b`;
const IN_ANOTHER_PRICE = /\b(?:inc|incl|includ(?:ing|e[ds])|(?:compris|inclus)e?s?)\b/;
const VAGUE_COUNT = pattern`\b(?:a pair of|une paire de|a few|a couple|quelques
  |(?:diz|quinz|vingt|trent|cent)aine)\b`;
/** What comes before the price in "9am to 5pm at 30" and "day and a half at 200". */
const UNREAD_MEASURE = pattern`\b(?:\d+(?: ?[ap]m| ?h\d*)?|hours?|days?|heures?|jours?|lit(?:re|er)s?|half)
  ,? (?:at|a|@|x) ?$`;
/** What comes before the count in "a set of 4" and "une séance photo de 2 h". */
const SIZE_OF_ONE =
  /\b(?:set|pack|box|lot|boite|jeu|session|seance|atelier)(?: [a-z]+)? (?:of|de) $/;
const PER_PACK = pattern`^(?: ?/ ?| (?:per|par|a|la|le) )
  (thousand|hundred|dozen|douzaine|paire?|pack|paquet|box|boite|carton|set)\b`;
/** "Gate 3.5 m at 900" and "DJ 5 h at 600" more likely give the whole price than a rate. */
const SMALL_UNITS = ['metre', 'm²', 'km', 'hour'];
const STEEP_RATE = 200;

function mayNotMultiply({ quantity, price }: Trace, { folded }: Reading): boolean {
  if (!quantity || quantity.value === 1 || price?.basis !== 'each') return false;
  const before = folded.slice(0, quantity.start);
  const pack = PER_PACK.exec(folded.slice(price.end))?.[1];
  return (
    (pack !== undefined && !pattern`${pack}e?s\b`.test(folded)) ||
    (!price.per && (SIZE_OF_ONE.test(before) || /^, all in\b/.test(folded.slice(price.end)))) ||
    (!price.per && SMALL_UNITS.includes(quantity.unit ?? '') && price.value >= STEEP_RATE) ||
    // "A 3-day workshop" is one thing, and "à 14h" a time of day.
    (/\b(?:an?|vers) $/.test(before) && (quantity.unit === 'hour' || !price.per))
  );
}

export function qualified(trace: Trace, reading: Reading): Flag[] {
  const { passage, quantity, price, anchor } = trace;
  if (!passage) return [];
  const { folded } = reading;
  const has = (cue: RegExp): boolean => spansOf(folded, cue).some((span) => overlap(span, passage));

  const isDenied =
    !price &&
    !!anchor &&
    (/\b(?:no|sans|pas de) $/.test(folded.slice(0, anchor.start)) || has(IN_ANOTHER_PRICE));
  const lacksCount =
    !quantity &&
    (price
      ? price.basis === 'each' &&
        (has(VAGUE_COUNT) || UNREAD_MEASURE.test(folded.slice(passage.start, price.start)))
      : has(/\bboth\b/));
  const words = quote(reading, passage);
  return [
    ...(has(OTHER_PRICE) || isDenied ? [flag('unit_price', 'unclear', words)] : []),
    ...(lacksCount || mayNotMultiply(trace, reading) ? [flag('quantity', 'unclear', words)] : []),
  ];
}
