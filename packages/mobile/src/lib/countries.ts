import { searchKey, type Language } from '@saybill/shared';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';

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
