import { EXPORT_KINDS, type ExportKind, type Language } from '@saybill/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceField, DateField, Notice, Text } from '@/components/ui';
import { useApi } from '@/hooks/useApi';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useShareFile } from '@/hooks/useShareFile';
import { useToday } from '@/hooks/useToday';
import { namedPeriod, PERIOD_NAMES } from './periods';

const CHOICES = [...PERIOD_NAMES, 'custom'] as const;
type Choice = (typeof CHOICES)[number];

export function PeriodExport({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation('transfer');
  const api = useApi();
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useOnline();
  const shareFile = useShareFile();
  const today = useToday();
  const [choice, setChoice] = useState<Choice>('this_year');
  const [{ from, to }, setPeriod] = useState(() => namedPeriod('this_year', today));
  const isBackwards = to < from;

  const download = useMutation({
    mutationFn: async (kind: ExportKind) => {
      const bytes = await api.transfer.exportCsv(kind, { from, to, language });
      await shareFile({
        name: `${t(`export.fileNames.${kind}`, { lng: language })}_${from}_${to}.csv`,
        mimeType: 'text/csv',
        bytes,
      });
    },
  });

  function choose(chosen: Choice): void {
    setChoice(chosen);
    if (chosen !== 'custom') setPeriod(namedPeriod(chosen, today));
  }

  return (
    <Card>
      <Text color="secondary">{t('export.periodHelp')}</Text>
      <ChoiceField
        label={t('export.period')}
        hint={choice === 'custom' ? undefined : `${format.day(from)} – ${format.day(to)}`}
        options={CHOICES.map((value) => ({ value, label: t(`export.periods.${value}`) }))}
        value={choice}
        onChange={choose}
      />
      {choice === 'custom' && (
        <>
          <DateField
            label={t('export.from')}
            value={from}
            onChange={(day) => setPeriod({ from: day, to })}
          />
          <DateField
            label={t('export.to')}
            value={to}
            error={isBackwards ? t('export.backwards') : undefined}
            onChange={(day) => setPeriod({ from, to: day })}
          />
        </>
      )}
      {download.error && <Notice tone="danger" message={errorText(download.error)} />}
      {EXPORT_KINDS.map((kind) => (
        <Button
          key={kind}
          variant="secondary"
          icon="download-outline"
          label={t(`export.kinds.${kind}`)}
          loading={download.isPending && download.variables === kind}
          disabled={!isOnline || isBackwards || download.isPending}
          onPress={() => download.mutate(kind)}
        />
      ))}
    </Card>
  );
}
