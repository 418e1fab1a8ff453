import * as jsvat from 'jsvat-next';

// Node finds no names in this minified CommonJS package, so it offers them only as the default.
const { checkVAT, countries } = (Reflect.get(jsvat, 'default') ?? jsvat) as typeof jsvat;

const SIREN_DIGITS = 9;
/** La Poste has too many sites for the usual check digit, so only its SIREN can be checked. */
const LA_POSTE_SIREN = '356000000';
const COUNTRY_OF_PREFIX: Record<string, string> = { EL: 'GR', XI: 'GB' };
const PREFIX_OF_COUNTRY: Record<string, string> = { GR: 'EL', MC: 'FR' };

function compact(typed: string): string {
  return typed.toUpperCase().replace(/[\s./-]/g, '');
}

/** A VAT number in the form that machines exchange: no spaces, and the country's prefix. */
export function fullVatNumber(typed: string, country: string | null): string {
  const number = compact(typed);
  if (country === null || /^[A-Z]{2}/.test(number)) return number;
  return (PREFIX_OF_COUNTRY[country] ?? country) + number;
}

/** `unknown` is for countries whose numbers have no check that we can run. */
export function checkVatNumber(
  typed: string,
  country: string | null,
): 'valid' | 'invalid' | 'unknown' {
  const number = fullVatNumber(typed, country);
  const prefix = number.slice(0, 2);
  const rules = countries.filter(({ codes }) => codes[0] === (COUNTRY_OF_PREFIX[prefix] ?? prefix));
  if (rules.length === 0 || compact(typed) === '') return 'unknown';
  const spellings = [typed, number.replace(/^XI/, 'GB')];
  return spellings.some((spelling) => checkVAT(spelling, rules).isValid) ? 'valid' : 'invalid';
}

/** The SIREN or SIRET in what was typed, which may name the register: "RCS Lyon 732 829 320". */
export function frenchRegistrationDigits(typed: string): string | null {
  return (
    compact(typed)
      .match(/\d+/g)
      ?.find(({ length }) => length === 9 || length === 14) ?? null
  );
}

export function sirenOf(typed: string | null): string | null {
  return frenchRegistrationDigits(typed ?? '')?.slice(0, SIREN_DIGITS) ?? null;
}

function passesLuhn(digits: string): boolean {
  const total = [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return total % 10 === 0;
}

/** For a warning beside the field, never a refusal. An empty field is not wrong. */
export function vatNumberLooksWrong(typed: string | null, country: string | null): boolean {
  return checkVatNumber(typed ?? '', country) === 'invalid';
}

/** Likewise. Only France's registration numbers carry a checksum that we know. */
export function registrationNumberLooksWrong(
  typed: string | null,
  country: string | null,
): boolean {
  if (country !== 'FR' || !typed?.trim()) return false;
  const digits = frenchRegistrationDigits(typed);
  if (digits === null) return true;
  const siren = digits.slice(0, SIREN_DIGITS);
  return !passesLuhn(siren) || (siren !== LA_POSTE_SIREN && !passesLuhn(digits));
}
