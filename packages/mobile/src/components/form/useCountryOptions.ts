import { countryOptions } from '@saybill/shared/countries';
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { useLanguage } from '@/i18n';

/** Every country by name, after an option for none. */
export function useCountryOptions(noneLabel: string): Option<string>[] {
  const language = useLanguage();
  return useMemo(
    () => [{ value: '', label: noneLabel }, ...countryOptions(language)],
    [language, noneLabel],
  );
}
