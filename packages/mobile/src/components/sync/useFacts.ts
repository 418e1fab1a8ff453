import type { BillingDocument, Line } from '@saybill/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useProfile } from '@/hooks/useProfile';
import type { sync } from '@/i18n/locales';
import type { RecordKind, Records } from '@/offline/record-kinds';

export interface Fact {
  /** The field's path in the API, such as `notes` or `lines.2`. */
  path: string;
  label: string;
  value: string | null;
}

type Field = keyof typeof sync.en.fields;

/** Spells a record out field by field, to set two versions side by side. */
export function useFacts(): <Kind extends RecordKind>(kind: Kind, record: Records[Kind]) => Fact[] {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const profile = useProfile();

  const fact = (path: Field, value: string | null): Fact => ({
    path,
    label: t(`fields.${path}`),
    value,
  });
  const day = (value: string | null): string | null => value && format.day(value);
  const rate = (value: number | null): string | null =>
    value === null ? null : format.percent(value);

  function lineFact(line: Line, index: number, currency: string): Fact {
    const figures = format.pricing(line, currency);
    return {
      path: `lines.${index}`,
      label: t('line', { number: index + 1 }),
      value: [line.description, figures, rate(line.vat_bp)].filter(Boolean).join('\n'),
    };
  }

  function discountOf({ discount, currency }: BillingDocument): string | null {
    if (!discount) return null;
    return 'percent_bp' in discount
      ? rate(discount.percent_bp)
      : format.money(discount.amount_cents, currency);
  }

  const spell: { [Kind in RecordKind]: (record: Records[Kind]) => Fact[] } = {
    client: (client) => [
      ...(
        ['name', 'email', 'phone', 'address', 'country', 'tax_id', 'registration_number'] as const
      ).map((field) => fact(field, client[field])),
      fact('kind', t(`values.${client.kind}`)),
      fact('language', client.language && t(`common:languages.${client.language}`)),
      fact('archived', client.archived ? t('yes') : null),
    ],
    service: (service) => [
      fact('name', service.name),
      fact('unit', t(`common:units.${service.unit}`)),
      fact('unit_price_cents', format.money(service.unit_price_cents, profile.currency)),
      fact('vat_bp', rate(service.vat_bp)),
    ],
    document: (document) => [
      fact('number', document.number),
      fact('type', t(`common:types.${document.type}`)),
      fact('client_id', document.client_name),
      ...document.lines.map((line, index) => lineFact(line, index, document.currency)),
      fact('discount', discountOf(document)),
      fact('vat_bp', rate(document.vat_bp)),
      fact('vat_regime', t(`common:vatRegimes.${document.vat_regime}`)),
      fact('issue_date', day(document.issue_date)),
      fact('validity_days', day(document.valid_until)),
      fact('due_date', day(document.due_date)),
      fact('supply_date', day(document.supply_date)),
      fact('supply_kind', document.supply_kind && t(`values.${document.supply_kind}`)),
      ...(['vat_reason', 'work_site', 'order_number', 'notes'] as const).map((field) =>
        fact(field, document[field]),
      ),
      fact('total', format.money(document.total_cents, document.currency)),
    ],
  };
  return (kind, record) => spell[kind](record);
}
