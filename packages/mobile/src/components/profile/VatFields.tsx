import { vatNumberLooksWrong } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormSwitch, FormText } from '@/components/form';
import { EXEMPTIONS, type TypedBusiness } from './profile-forms';

export function VatFields(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { control } = useFormContext<TypedBusiness>();
  const [chargesVat, exemption, country] = useWatch({
    control,
    name: ['charges_vat', 'exemption', 'country'],
  });

  return (
    <>
      <FormSwitch
        control={control}
        name="charges_vat"
        label={t('vat.charges')}
        hint={t('vat.chargesHint')}
      />
      {chargesVat ? (
        <FormText
          control={control}
          name="default_vat_bp"
          kind="decimal"
          suffix="%"
          label={t('vat.rate')}
        />
      ) : (
        <FormChoice
          control={control}
          name="exemption"
          label={t('vat.exemption')}
          hint={t('vat.exemptionHint')}
          options={EXEMPTIONS.map((value) => ({ value, label: t(`common:vatRegimes.${value}`) }))}
        />
      )}
      {!chargesVat && exemption === 'other' && (
        <FormText control={control} name="vat_reason" multiline label={t('vat.wording')} />
      )}
      <FormText
        control={control}
        name="tax_id"
        kind="identifier"
        optional
        label={t('common:taxId.label')}
        doubt={(typed) => vatNumberLooksWrong(typed, country) && t('common:taxId.doubt')}
      />
    </>
  );
}
