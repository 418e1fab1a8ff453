import { parseScaled } from '@saybill/shared';
import { readNumberWords } from './number-words.ts';

export interface Numeral {
  value: number;
  length: number;
  isSpelled: boolean;
  /** It can be read as another number too. */
  isAmbiguous: boolean;
}

const FRACTION = /^(?:(\d+) ?)??(?:½|([13])\/([24])(?![\d/]))/;
const GROUPED = /^[1-9]\d{0,2}([ ,.'])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d{1,2})?(?!\d)/;
const UNGROUPED = /^\d*[.,]?\d+/;
const DECIMALS = 4;

function readDigits(text: string, mayBeGrouped: boolean): Omit<Numeral, 'isSpelled'> | null {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [{ length }, whole = 0, numerator = 1, denominator = 2] = fraction;
    const value = Number(whole) + Number(numerator) / Number(denominator);
    return { value, length, isAmbiguous: false };
  }

  const digits = ((mayBeGrouped && GROUPED.exec(text)) || UNGROUPED.exec(text))?.[0];
  if (!digits) return null;
  const decimals = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) ? 0 : DECIMALS;
  const parsed = parseScaled(digits, decimals);
  return {
    value: parsed.ok ? parsed.value / 10 ** decimals : 0,
    length: digits.length,
    // "1.250" and "1,250 €" may have three decimals, and "3 420" may be 3 at 420.
    isAmbiguous:
      !parsed.ok ||
      /^[.,]\d/.test(text.slice(digits.length)) ||
      (decimals === 0 && /^\d+(\.|,\d+ ?€)/.test(text)) ||
      (/^([2-9]|\d\d+) \d{3}$/.test(digits) && !/^\d+ (\d00|0\d\d|\d+ ?(€|eur|ht|ttc))/.test(text)),
  };
}

/** The number that folded text starts with, in digits or in words. */
export function readNumeral(text: string, mayBeGrouped = true): Numeral | null {
  const digits = readDigits(text, mayBeGrouped);
  if (digits) return { ...digits, isSpelled: false };
  const words = readNumberWords(text);
  return words && { ...words, isSpelled: true, isAmbiguous: false };
}
