import { Vocabulary } from './vocabulary.ts';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NAMED_IN = ['en', 'fr', 'de', 'es', 'it', 'nl'];
const ALSO_CALLED: Record<string, string[]> = {
  GB: [
    'UK',
    'Great Britain',
    'Grande-Bretagne',
    'England',
    'Angleterre',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  NL: ['Holland', 'The Netherlands'],
  US: ['USA', 'United States of America'],
  CZ: ['Czech Republic', 'République tchèque'],
};

function listCountries(): Vocabulary<string> {
  const namers = NAMED_IN.map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }),
  );
  const entries = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // Withdrawn codes, such as FX for France, carry the name of the one that replaced them.
    .filter((code) => namers[0]?.of(code) && new Intl.Locale(`und-${code}`).region === code)
    .map((code) => [
      code,
      [code, ...namers.map((namer) => namer.of(code)), ...(ALSO_CALLED[code] ?? [])].join(),
    ]);
  return new Vocabulary(Object.fromEntries(entries));
}

let countries: Vocabulary<string> | undefined;

/** The ISO code for a country's code or name. */
export function countryCode(text: string): string | undefined {
  countries ??= listCountries();
  return countries.meaningOf(text);
}
