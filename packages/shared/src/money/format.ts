import type { Language } from '../schemas/fields.ts';
import { fromCents } from './arithmetic.ts';
import { minorDigits } from './currencies.ts';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

// Building a formatter costs far more than using one, above all on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(language: Language, currency?: string): Intl.NumberFormat {
  const key = `${language} ${currency ?? ''}`;
  let format = formatters.get(key);
  if (!format) {
    format = new Intl.NumberFormat(
      LOCALES[language],
      currency
        ? {
            style: 'currency',
            currency,
            minimumFractionDigits: minorDigits(currency),
            maximumFractionDigits: minorDigits(currency),
          }
        : { maximumFractionDigits: 2 },
    );
    formatters.set(key, format);
  }
  return format;
}

export function formatMoney(cents: number, currency: string, language: Language): string {
  // Adding zero turns -0, which would print its sign, into 0.
  return formatter(language, currency).format(fromCents(cents, currency) + 0);
}

export function formatQuantity(quantity: number, language: Language): string {
  return formatter(language).format(quantity);
}

export function formatPercent(basisPoints: number, language: Language): string {
  return `${formatter(language).format(basisPoints / 100)}\u00a0%`;
}

/** A number as a text field shows it: ungrouped, so that it always reads back the same. */
export function numberToInput(value: number | string, language: Language): string {
  return language === 'fr' ? String(value).replace('.', ',') : String(value);
}

export function amountToInput(cents: number, currency: string, language: Language): string {
  return numberToInput(fromCents(cents, currency).toFixed(minorDigits(currency)), language);
}

export function percentToInput(basisPoints: number, language: Language): string {
  return numberToInput(basisPoints / 100, language);
}
