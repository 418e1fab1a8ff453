import { fold, spansOf, type Span } from './spans.ts';

/** Words that say nothing about which work is meant. */
const EMPTY_WORDS = new Set(
  `a an the and or of for to at in on by with from plus then also so that this it its is was are be
   i we he she they me my our his her their them per each ea apiece all both no not yet as but um
   uh er erm ok okay oh well please thanks cheers client customer quote invoice bill price prices
   rate usual normal vat tax ex inc incl excl including excluding flat total hour hours hr hrs day
   days metre metres euro euros pound pounds quid dollar dollars
   le la les un une des du de et ou au aux en pour par sur avec chez dans puis ensuite aussi donc
   alors ce ca est je tu il elle on ai mon ma mes son sa ses pas mais euh ah bon ben voila merci
   suis taux devis facture prix tarif habituel tva ht ttc hors taxe taxes forfait piece chacun chacune tout
   heure heures jour jours journee journees`.split(/\s+/),
);

export interface Word extends Span {
  key: string;
}

/** The words of folded text that can tell one piece of work from another. */
export function tellingWords(folded: string): Word[] {
  return spansOf(folded, /(?<![\p{L}\d])\p{L}[\p{L}\d]+/u)
    .map((span) => ({ ...span, key: folded.slice(span.start, span.end) }))
    .filter(({ key }) => !EMPTY_WORDS.has(key));
}

export function keysOf(text: string): string[] {
  return tellingWords(fold(text)).map(({ key }) => key);
}

function stem(key: string): string {
  return key.replace(/(?<=...)(?:ing|ed|ement|ment|age|ation|ure|er|ee|e)?[sx]?$/, '');
}

/** Whether two words are forms of one: "trim" and "trimming", "taillé" and "taille". */
export function areAkin(a: string, b: string): boolean {
  if (a[0] !== b[0] || a[1] !== b[1]) return false;
  const [shorter = '', longer = ''] = [stem(a), stem(b)].sort((x, y) => x.length - y.length);
  return longer.startsWith(shorter) && (shorter.length > 3 || longer.length - shorter.length < 2);
}

export function hasKin(key: string, others: readonly string[]): boolean {
  return others.some((other) => areAkin(key, other));
}

/** The word that folded text goes on with after a space, if it is a telling one. */
export function nextTellingWord(rest: string): string | undefined {
  const word = /^ ([a-z]{2,})/.exec(rest)?.[1];
  return word && !EMPTY_WORDS.has(word) ? word : undefined;
}

/** Whether what follows a number reads like the things that it counts. */
export function startsWithPlural(rest: string): boolean {
  return /[^s]s$|ux$/.test(nextTellingWord(rest) ?? '');
}

/** As in "4 sockets" or "4 double sockets". */
export function countsThings(rest: string): boolean {
  const first = nextTellingWord(rest);
  return !!first && (startsWithPlural(rest) || startsWithPlural(rest.slice(first.length + 1)));
}

const FRENCH_SIGNS =
  /\b(?:le|la|les|une?|des?|du|et|pour|chez|avec|sur|au|mme|m\.|monsieur|madame|tva|ttc|ht|forfait|jours?|heures?|devis|facture|[djl](?='[a-z])|a(?= \d))(?![a-z])/g;
const ENGLISH_SIGNS =
  /\b(?:the|an|and|of|for|at|to|with|per|each|mrs|ms|vat|days?|hours?|hrs?|quote|invoice)\b|(?:ing|ed)\b|[£$@]/g;

export function isFrench(text: string): boolean {
  const count = (signs: RegExp, where = fold(text)): number => where.match(signs)?.length ?? 0;
  return count(FRENCH_SIGNS) + count(/[àâçéèêîôû]/g, text) > count(ENGLISH_SIGNS);
}
