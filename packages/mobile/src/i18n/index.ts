import { LANGUAGES, type Language } from '@saybill/shared';
import { getLocales, useLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '@/stores/preferences.store';
import * as namespaces from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function firstSpoken(locales: Locale[]): Language {
  return locales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}

function messagesIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );
}

/**
 * Hermes has no Intl.PluralRules, so on a phone i18next takes `_one` for 1 and `_other` otherwise.
 * French counts 0 as singular: a message that can show 0 needs a `_zero` form.
 */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: messagesIn('en'), fr: messagesIn('fr') },
  lng: firstSpoken(getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The language of the app's own screens. A document has its own. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}

export function useFollowLanguageChoice(): void {
  const choice = usePreferences((preferences) => preferences.language);
  const device = firstSpoken(useLocales());
  const language = choice === 'system' ? device : choice;

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
