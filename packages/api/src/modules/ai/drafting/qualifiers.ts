import type { Flag } from '@saybill/shared';
import type { Figure } from '../reading/figures.ts';
import { quote, type Reading } from '../reading/reading.ts';
import { overlap, pattern, spansOf } from '../reading/spans.ts';
import { nextTellingWord } from '../reading/words.ts';
import { flag } from './flags.ts';
import type { Trace } from './traces.ts';

// Words that change what a line comes to without being a figure. They are flagged, never computed.

export const FREE = pattern`\b(?:free(?= ?(?:$|[,.;)\n]|of charge|and\b))|waived|no charge|on the house
  |offerte?s?|gratuite?s?)\b`;
export const OTHER_PRICE = pattern`${FREE}|\b(?:half price|moitie prix|double time|time and a half
  |each way|same (?:again|for)|pareil|idem|moins le quart)\b`;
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
const SMALL_UNITS = ['metre', 'm²', 'km', 'hour'];
/** "Gate 3.5 m at 900" and "DJ 5 h at 600" more likely give the whole price than a rate. */
const STEEP_RATE = 300;
/** In metres. "3 m worktop" is one worktop, but "15 m cable" is cut from a reel. */
const MAX_LENGTH_OF_A_THING = 5;

/** As in "a 90 minute massage at 70" and "un tuyau 25 m à 45". */
function maySizeOneThing(quantity: Figure, price: Figure, folded: string): boolean {
  const { unit = '', start, end } = quantity;
  const [before, said] = [folded.slice(0, start), folded.slice(start, end)];
  const isBeforeNoun = !!nextTellingWord(folded.slice(end));
  return (
    SIZE_OF_ONE.test(before) ||
    (SMALL_UNITS.includes(unit) && price.value >= STEEP_RATE) ||
    (/(?:min[a-z]*|mn)$/.test(said) && !/\d ?h|hour|heure/.test(said)) ||
    (isBeforeNoun && unit === 'metre' && quantity.value < MAX_LENGTH_OF_A_THING) ||
    (isBeforeNoun && quantity.value > 1 && /(?:hour|day)$/.test(said)) ||
    (['metre', 'm²'].includes(unit) && /\b(?:an?|one|une?) (?:[a-z]+ ){0,2}$/.test(before))
  );
}

function mayNotMultiply({ quantity, price }: Trace, { folded }: Reading): boolean {
  if (!quantity || quantity.value === 1 || price?.basis !== 'each') return false;
  const after = folded.slice(price.end);
  const pack = PER_PACK.exec(after)?.[1];
  return (
    (pack !== undefined && !pattern`${pack}e?s\b`.test(folded)) ||
    (!price.per && (maySizeOneThing(quantity, price, folded) || /^, all in\b/.test(after))) ||
    // "A 3-day workshop" is one thing, and "à 14h" a time of day.
    (/\b(?:an?|vers) $/.test(folded.slice(0, quantity.start)) &&
      (quantity.unit === 'hour' || !price.per))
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
