import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import fr from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import type { Language } from './schemas/fields.ts';
import { searchKey } from './text/search.ts';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  fr: fr.countries,
};

export function countryName(code: string, language: Language): string {
  return [NAMES[language][code]].flat()[0] ?? code;
}

export function isCountry(code: string | null): code is string {
  return code !== null && code in NAMES.en;
}

export function countryOptions(language: Language): { value: string; label: string }[] {
  return Object.keys(NAMES[language])
    .map((value) => ({ value, order: searchKey(countryName(value, language)) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1))
    .map(({ value }) => ({ value, label: countryName(value, language) }));
}

/** The country as an address's last line, or null if the address already ends with it. */
export function countryLine(address: string, code: string, language: Language): string | null {
  const ending = searchKey(address.split(/[\n,]/).at(-1) ?? '');
  const names = [NAMES.en[code] ?? [], NAMES.fr[code] ?? []].flat();
  return names.some((name) => searchKey(name) === ending) ? null : countryName(code, language);
}
