import { amountToInput, percentToInput, serviceInputSchema, type Service } from '@saybill/shared';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormAmount,
  FormChoice,
  FormText,
  orBlank,
  typedAmount,
  typedPercent,
  useZodForm,
} from '@/components/form';
import { FormScreen, type Removal } from '@/components/form/FormScreen';
import { useUnitOptions } from '@/components/form/useOptions';
import { MissingRecordScreen } from '@/components/records/MissingRecordScreen';
import { useFirstLoaded } from '@/components/records/useFirstLoaded';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Card, Text, toast } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useDeleteService, useSaveService, useService } from '@/hooks/useServices';
import { useLanguage } from '@/i18n';
import { goBack } from '@/lib/navigation';

function ServiceForm({ service }: { service?: Service }): ReactElement {
  const { t } = useTranslation('services');
  const units = useUnitOptions();
  const language = useLanguage();
  const { currency, vat_regime } = useProfile();
  const saveService = useSaveService();
  const deleteService = useDeleteService();
  const ownRate = service?.vat_bp ?? null;

  const schema = useMemo(
    () =>
      serviceInputSchema.extend({
        unit_price_cents: typedAmount(currency),
        vat_bp: orBlank(typedPercent),
      }),
    [currency],
  );
  const form = useZodForm(schema, {
    name: '',
    unit: 'hour',
    ...service,
    unit_price_cents: service ? amountToInput(service.unit_price_cents, currency, language) : '',
    vat_bp: ownRate === null ? '' : percentToInput(ownRate, language),
  });
  const { control } = form;

  const removal: Removal | undefined = service && {
    label: t('removal.action'),
    question: { title: t('removal.title', { name: service.name }), message: t('removal.message') },
    run: async () => {
      await deleteService.mutateAsync(service);
      toast.success(t('removal.done'));
      return true;
    },
    onRemoved: goBack,
  };

  return (
    <FormScreen
      title={t(service ? 'edit' : 'newService')}
      form={form}
      save={saveService.mutateAsync}
      savedMessage={t('saved')}
      removal={removal}
    >
      {service && <SyncNotice id={service.id} />}
      <Card>
        <FormText
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.nameExample')}
          autoFocus={!service}
        />
        <FormChoice control={control} name="unit" label={t('fields.unit')} options={units} />
        <FormAmount
          control={control}
          name="unit_price_cents"
          currency={currency}
          label={t('fields.price')}
          hint={t('fields.priceHint')}
        />
        {(vat_regime === 'standard' || ownRate !== null) && (
          <FormText
            control={control}
            name="vat_bp"
            kind="decimal"
            suffix="%"
            optional
            label={t('fields.vat')}
            hint={t('fields.vatHint')}
          />
        )}
      </Card>
      {service && (
        <Text variant="caption" color="secondary" align="center">
          {t('keepsDocuments')}
        </Text>
      )}
    </FormScreen>
  );
}

export function ServiceFormScreen(): ReactElement {
  const { t } = useTranslation('services');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useService(id);
  const service = useFirstLoaded(result.data);
  if (id && !service) return <MissingRecordScreen title={t('edit')} result={result} />;
  return <ServiceForm key={service?.id} service={service} />;
}
