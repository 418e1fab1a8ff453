import type { Unit } from '@saybill/shared';
import { pattern } from './spans.ts';

export type SaidUnit = Exclude<Unit, 'flat'> | 'minute' | 'week';

function leading<Meaning>(table: [Meaning, string][]): [Meaning, RegExp][] {
  return table.map(([meaning, words]) => [meaning, pattern`^[ -]?${words}(?![a-wyz']|x[a-z])`]);
}

const UNIT_WORDS = leading<SaidUnit>([
  ['m²', String.raw`m\^?2(?!\d)|sq\.? ?m|(?:square|sq) met(?:re|er)s?|metres? carres?`],
  ['km', 'kms?|kilomet(?:re|er)s?'],
  ['hour', 'hours?|hrs?|heures?|h'],
  ['minute', 'minutes?|mins?|mn'],
  ['day', '(?:full |whole )?days?|journees?|jours?|jrs?|j|(?<! )d|d(?= ?[x@])'],
  ['week', 'weeks?|wks?|semaines?'],
  ['month', 'months?|mois|mo'],
  ['metre', '(?:linear |running )?met(?:re|er)s?(?: lineaires?)?|ml|m'],
  ['unit', 'units?|unites?|pcs?|u'],
]);

/** "$" stands for whichever dollar the document is in. */
const CURRENCY_WORDS = leading([
  ['EUR', '€(?:uros?)?|euros?|eur|balles|(?<! )e(?! (?:etage|arr|sans asc))'],
  ['GBP', '£|pounds?|quid|gbp|livres sterling'],
  ['$', String.raw`\$|dollars?|bucks`],
  ['CHF', 'chf|(?:swiss )?francs?(?: suisses?)?'],
  ['INR', '₹|inr|rupees?|roupies?'],
  ['JPY', '¥|jpy|yens?'],
  ['PLN', 'pln|zlotys?|zl'],
  ...'USD CAD AUD NZD SGD SEK NOK DKK CZK ZAR AED XOF'
    .split(' ')
    .map((code): [string, string] => [code, code.toLowerCase()]),
]);

interface Named<Meaning> {
  meaning: Meaning;
  length: number;
}

function lookUp<Meaning>(table: [Meaning, RegExp][], text: string): Named<Meaning> | null {
  for (const [meaning, words] of table) {
    const match = words.exec(text);
    if (match) return { meaning, length: match[0].length };
  }
  return null;
}

export function readUnit(text: string): Named<SaidUnit> | null {
  return lookUp(UNIT_WORDS, text);
}

export function readCurrency(text: string): Named<string> | null {
  return lookUp(CURRENCY_WORDS, text);
}

const WRITTEN_WITH_DOLLAR_SIGN = /^(USD|CAD|AUD|NZD|SGD|HKD|TWD|MXN|ARS|CLP|COP|BRL|JMD|TTD|XCD)$/;

/** "Fifty cents" is money, without saying which. */
export const ANY_CURRENCY = '¤';

export function isSameCurrency(said: string, currency: string): boolean {
  if (said === '$') return WRITTEN_WITH_DOLLAR_SIGN.test(currency);
  return said === currency || said === ANY_CURRENCY;
}

/** Documents have no minutes or weeks, so work priced by them is counted in plain units. */
export function toDocumentUnit(unit: SaidUnit): Unit {
  return unit === 'minute' || unit === 'week' ? 'unit' : unit;
}
