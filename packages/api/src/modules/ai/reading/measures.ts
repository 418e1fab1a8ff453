import { readNumeral, type Numeral } from './numerals.ts';
import { pattern, type Span } from './spans.ts';
import { ANY_CURRENCY, readCurrency, readUnit, type SaidUnit } from './units.ts';
import { nextTellingWord, startsWithPlural } from './words.ts';

/** A number with its unit or currency: "2h30" is 2.5 hours, and "six pounds fifty" is 6.5 GBP. */
export interface Measure extends Span, Omit<Numeral, 'length'> {
  unit?: SaidUnit;
  currency?: string;
}

const AMOUNTS_IN_WORDS: [RegExp, number][] = [
  [/^(?:three quarters of an(?= hour)|(?:trois|3) quarts d'(?=heure))/, 0.75],
  [/^(?:(?:a )?quarter (?:of an )?(?=hour)|(?:un )?quart d'(?=heure))/, 0.25],
  [/^(?:(?:a |one )?half(?: an?)?|(?:une? )?demie?)(?=[ -](?:day|hour|journee|jour|heure)\b)/, 0.5],
  [/^an?(?: extra| additional|other)?(?= (?:full |whole )?(?:hour|day|week|month)\b)/, 1],
  [/^(?:half a dozen|une demi-douzaine)/, 6],
  [/^(?:a dozen|une douzaine)/, 12],
  [/^(?:a couple of|twice\b)/, 2],
];
const ADDED_FRACTIONS: [RegExp, number][] = [
  [/^ (?:(?:and|n|&) a half|et demie?)\b(?!-| day\b)/, 0.5],
  [/^ (?:and a quarter|et quart)\b/, 0.25],
  [/^ (?:and three quarters|trois quarts)\b/, 0.75],
];
const MULTIPLIERS: [RegExp, number][] = [
  [/^(?: ?k(?![a-z])| (?:grand|thousand|mille)\b)/, 1000],
  [/^ (?:dozen|douzaines)\b/, 12],
];
const MINOR_UNITS = /^(?:p|c| ?(?:pence|cents?|centimes?|cts?))(?![a-z'])/;
const MORE = /^ (?:more|extra|additional)\b/;
const DIRECTION = /^(?: long\b| wide\b| high\b| de (?:long|larg|haut)[a-z]*)?/;
const BY = pattern`${DIRECTION} ?(?:x|\*|by|sur|par|fois|(?<=(?:long|wide|large) )(?:and|et)) ?`;

/** Reads a measure piece by piece, moving `end` over each piece that is there. */
class MeasureReader {
  constructor(
    private readonly text: string,
    readonly measure: Measure,
  ) {}

  private get rest(): string {
    return this.text.slice(this.measure.end);
  }

  private skip(expected: RegExp): boolean {
    const match = expected.exec(this.rest);
    this.measure.end += match?.[0].length ?? 0;
    return match !== null;
  }

  private take(table: [RegExp, number][]): number | undefined {
    return table.find(([words]) => this.skip(words))?.[1];
  }

  currency(): boolean {
    const currency = readCurrency(this.rest);
    // In "2 £40" the sign opens the next number.
    if (!currency || /^ [£$€]\d/.test(this.rest)) return false;
    this.measure.currency = currency.meaning;
    this.measure.end += currency.length;
    return true;
  }

  number(): boolean {
    const { measure } = this;
    if (/^(?:[€£$₹¥]|[a-z]{3}) ?\d/.test(this.rest) && this.currency()) this.skip(/^ /);
    const inWords = this.take(AMOUNTS_IN_WORDS);
    if (inWords) {
      measure.value = inWords;
      return true;
    }
    // "x2 150" is two at 150.
    const numeral = readNumeral(this.rest, this.text[measure.end - 1] !== 'x');
    if (!numeral) return false;
    const { length, ...read } = numeral;
    Object.assign(measure, read, { end: measure.end + length });
    // The half of "a grand and a half" is 500.
    measure.value += (this.take(ADDED_FRACTIONS) ?? 0) * (measure.value >= 1000 ? 1000 : 1);
    measure.value *= this.take(MULTIPLIERS) ?? 1;
    const digits = /^\d{1,3}\b/.exec(this.rest)?.[0];
    if (this.text[measure.end - 1] === 'k' && digits) {
      measure.value += Number(digits.padEnd(3, '0'));
      measure.end += digits.length;
    }
    return true;
  }

  /** The 30 of "2h30" and the fifty of "six pounds fifty", but not the ten of "six pounds ten bags". */
  private smallerPart(below: number, named: RegExp): number {
    const [joint = ''] = /^(?: and | et | )?/.exec(this.rest) ?? [];
    const part = /^[a-z\d]/.test(this.rest.slice(joint.length))
      ? readNumeral(this.rest.slice(joint.length), joint !== '')
      : null;
    if (!part || part.value >= below || !Number.isInteger(part.value)) return 0;
    const after = this.rest.slice(joint.length + part.length);
    if (joint !== '' && !named.test(after)) {
      const isOwnFigure = readUnit(after) ?? readCurrency(after) ?? startsWithPlural(after);
      const isRate = below === 60 && /^ ?(?:\/|an hour|per |de l'|l'|par )/.test(after);
      const isLikely = below === 60 ? [15, 20, 30, 45].includes(part.value) : part.value >= 10;
      if (joint !== ' ' || isOwnFigure || isRate || !isLikely || /^ ?%/.test(after)) return 0;
      // "2 hours 45" may be two hours for 45, and "six pounds fifty turf" fifty of turf.
      const mayBeOwnPrice = !part.isSpelled && /^ (?:for |pour |de |d')/.test(after);
      this.measure.isAmbiguous ||=
        below === 60
          ? !/^ ?(?:(?:at|of|a|de|x) |d'|@)/.test(after)
          : mayBeOwnPrice || !!nextTellingWord(after);
    }
    this.measure.end += joint.length + part.length;
    this.skip(named);
    // "18€5" and "2m5" are 18.50 and 2.50.
    return below === 100 && joint === '' && part.length === 1 ? part.value * 10 : part.value;
  }

  money(): boolean {
    if (this.currency()) {
      this.measure.value += this.smallerPart(100, MINOR_UNITS) / 100;
    } else if (!this.measure.currency && this.skip(MINOR_UNITS)) {
      this.measure.value /= 100;
      this.measure.currency = ANY_CURRENCY;
    }
    return this.measure.currency !== undefined;
  }

  unit(): boolean {
    const { measure } = this;
    const more = MORE.exec(this.rest)?.[0].length ?? 0;
    const unit = readUnit(this.rest.slice(more));
    if (!unit) return false;
    measure.unit = unit.meaning;
    measure.end += more + unit.length;
    measure.value += this.take(ADDED_FRACTIONS) ?? 0;
    if (!Number.isInteger(measure.value)) return true;
    if (measure.unit === 'hour') {
      measure.value += this.smallerPart(60, /^(?: ?(?:minutes?|mins?|mn)|m)\b/) / 60;
    } else if (measure.unit === 'metre') {
      measure.value += this.smallerPart(100, /^ ?cm\b/) / 100;
    }
    return true;
  }

  /** "Two fifty" is 250 or 2.50, and "twelve fifty" 12.50 or 1,250. Takes the likelier. */
  shortHand(): void {
    const { measure } = this;
    const isPair = /^ (?:ten|eleven|twelve|[a-z]+teen|[a-z]+ty)\b/.test(this.rest);
    if (!measure.isSpelled || measure.value >= 100 || !isPair) return;
    const part = this.smallerPart(100, /^(?= (?:pounds|quid|euros|dollars))/);
    if (part === 0) return;
    const isYear = measure.value === 20 && part < 40;
    const isHundreds = isYear || (measure.value < 10 && part !== 99);
    measure.value = isHundreds ? measure.value * 100 + part : measure.value + part / 100;
    // Nobody works for 2.50 a day.
    measure.isAmbiguous = !(isHundreds && /^ (?:a|per) day\b/.test(this.rest));
  }
}

function readSimpleMeasure(folded: string, start: number): Measure | null {
  const blank = { start, end: start, value: 0, isSpelled: false, isAmbiguous: false };
  const reader = new MeasureReader(folded, blank);
  if (!reader.number()) return null;
  reader.shortHand();
  if (!reader.money()) reader.unit();
  return reader.measure;
}

function readArea(folded: string, length: Measure): Measure | null {
  const by = BY.exec(folded.slice(length.end))?.[0];
  const width = by ? readSimpleMeasure(folded, length.end + by.length) : null;
  if (!by || !width) return null;
  const sides = [length, width];
  if (sides.some((side) => side.currency ?? (side.unit && side.unit !== 'metre'))) return null;
  // "12 m x 40" is a length and its price.
  const isInMetres = width.unit ?? (/[x*]/.test(by) ? undefined : length.unit);
  if (!isInMetres) return null;
  return {
    ...length,
    end: width.end + (DIRECTION.exec(folded.slice(width.end))?.[0].length ?? 0),
    value: length.value * width.value,
    unit: 'm²',
    isSpelled: false,
    isAmbiguous: sides.some((side) => side.isAmbiguous),
  };
}

/** The measure that starts at this point of folded text. */
export function readMeasure(folded: string, start: number): Measure | null {
  const simple = readSimpleMeasure(folded, start);
  const measure = simple && (readArea(folded, simple) ?? simple);
  // Drops the dust that binary fractions leave: 1.1 × 1000 is 1100.0000000000002.
  return measure && { ...measure, value: Number(measure.value.toPrecision(14)) };
}
