import {
  formatDay,
  formatMoney,
  formatPercent,
  formatQuantity,
  type Day,
  type Line,
  type Unit,
} from '@saybill/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n';

interface Format {
  money: (cents: number, currency: string) => string;
  percent: (basisPoints: number) => string;
  day: (day: Day, pattern?: string) => string;
  /** "3", or "3 days" when given a unit. */
  quantity: (quantity: number, unit?: Unit) => string;
  /** "3 days × €250.00". */
  pricing: (line: Pick<Line, 'quantity' | 'unit' | 'unit_price_cents'>, currency: string) => string;
}

/** French groups digits with a narrow space, which all but vanishes in the app's typeface. */
function widenSpaces(figure: string): string {
  return figure.replaceAll('\u202f', '\u00a0');
}

/** The shared formatters, in the app's language. */
export function useFormat(): Format {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(() => {
    const format: Format = {
      money: (cents, currency) => widenSpaces(formatMoney(cents, currency, language)),
      percent: (basisPoints) => formatPercent(basisPoints, language),
      day: (day, pattern) => formatDay(day, language, pattern),
      quantity: (quantity, unit) => {
        const figure = widenSpaces(formatQuantity(quantity, language));
        if (!unit) return figure;
        // French stays singular below two: "1,5 jour".
        const isSingular = language === 'fr' ? quantity < 2 : quantity === 1;
        return `${figure} ${t(isSingular ? `unitSingular.${unit}` : `unitPlural.${unit}`)}`;
      },
      pricing: ({ quantity, unit, unit_price_cents }, currency) =>
        `${format.quantity(quantity, unit)} × ${format.money(unit_price_cents, currency)}`,
    };
    return format;
  }, [language, t]);
}
