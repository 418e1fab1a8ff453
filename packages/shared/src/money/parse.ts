import type { FieldErrorCode } from '../schemas/errors.ts';
import { minorDigits } from './currencies.ts';

export type Parsed = { ok: true; value: number } | { ok: false; error: FieldErrorCode };

const SYMBOL_AT_AN_END = /^[€$£¥₹]\s*|\s*[€$£¥₹%]$/g;
const PLAIN = /^(\d*)(?:[.,€](\d*))?$/;
// The second pattern is India's grouping: 1,25,000.
const GROUPED = [
  /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,€](\d*))?$/,
  /^([1-9]\d?(,)(?:\d{2},)+\d{3})(?:\.(\d*))?$/,
];
/** 1,250 is 1250 in London and 1.25 in Paris. */
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function splitDigits(text: string, decimals: number): [whole: string, fraction: string] | null {
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.map((pattern) => pattern.exec(text)).find(Boolean);
  if (grouped && (!plain || decimals === 0)) {
    return [(grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? ''];
  }
  return plain && /\d/.test(text) ? [plain[1] ?? '', plain[2] ?? ''] : null;
}

/** Reads a number as people type it, as an integer of its last decimal: "85,5" with 2 gives 8550. */
export function parseScaled(typed: string, decimals: number): Parsed {
  const text = typed.trim().replace(/\s+/g, ' ').replace(SYMBOL_AT_AN_END, '').replace(/’/g, "'");
  if (text === '') return { ok: false, error: 'required' };
  if (/^[-−] ?\d/.test(text)) return { ok: false, error: 'must_not_be_negative' };
  if (decimals === 2 && THOUSANDS_OR_DECIMALS.test(text))
    return { ok: false, error: 'ambiguous_number' };

  const digits = splitDigits(text, decimals);
  if (!digits) return { ok: false, error: 'not_a_number' };
  const [whole, fraction] = digits;
  if (/[1-9]/.test(fraction.slice(decimals))) return { ok: false, error: 'too_many_decimals' };

  const value = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? { ok: true, value } : { ok: false, error: 'too_large' };
}

/** Gives minor units. */
export function parseAmount(typed: string, currency: string): Parsed {
  return parseScaled(typed.toUpperCase().replace(currency, ''), minorDigits(currency));
}

/** Gives basis points. */
export function parsePercent(typed: string): Parsed {
  return parseScaled(typed, 2);
}

export function parseQuantity(typed: string): Parsed {
  const hundredths = parseScaled(typed, 2);
  return hundredths.ok ? { ok: true, value: hundredths.value / 100 } : hundredths;
}
