import { formatNumber, seriesInputSchema, type Series } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText, typedInteger, useSubmit, useZodForm } from '@/components/form';
import { Button, Notice, Sheet, toast } from '@/components/ui';
import { useStartSeries } from '@/hooks/useSeries';

const nextNumber = typedInteger(seriesInputSchema.shape.next_number);
const schema = z.object({ next_number: nextNumber });

export function SeriesSheet({
  series,
  onClose,
}: {
  series: Series;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const startSeries = useStartSeries(series.type);
  const form = useZodForm(schema, { next_number: String(series.next_number) });
  const { submit, failure } = useSubmit(form, async (input) => {
    await startSeries.mutateAsync(input);
    onClose();
    toast.success(t('saved'));
  });
  const sequence = nextNumber.safeParse(
    useWatch({ control: form.control, name: 'next_number' }),
  ).data;

  return (
    <Sheet
      visible
      title={t(`numbering.next.${series.type}`)}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.save')} onPress={submit} loading={startSeries.isPending} />
      }
    >
      <FormText
        control={form.control}
        name="next_number"
        kind="integer"
        autoFocus
        label={t('numbering.number')}
        hint={
          sequence
            ? t('numbering.willBe', { number: formatNumber(series.type, series.year, sequence) })
            : undefined
        }
        onSubmitEditing={() => void submit()}
      />
      {failure ? <Notice tone="danger" message={failure} /> : null}
    </Sheet>
  );
}
