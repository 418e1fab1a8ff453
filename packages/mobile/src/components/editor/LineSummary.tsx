import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text, WithAmount } from '@/components/ui';
import { totalOfLine } from '@/draft/read-draft';
import { useFormat } from '@/hooks/useFormat';
import { SourceWords } from './SourceWords';
import { useLine, type LineTone } from './useLine';

interface LineSummaryProps {
  lineId: string;
  tone: LineTone;
  number: number;
  onOpen: () => void;
}

/** A closed line, which reads as it will on the document. */
export function LineSummary({
  lineId,
  tone,
  number,
  onOpen,
}: LineSummaryProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const reading = useLine(lineId, (whole) => whole);
  if (!reading) return null;

  const { input, currency, withVat } = reading;
  const cents = totalOfLine(reading);
  const total = cents === undefined ? null : format.money(cents, currency);
  const title = input.description || t('lines.numbered', { number });
  const rate =
    withVat && input.vat_bp !== null
      ? ` · ${t('lines.atRate', { rate: format.percent(input.vat_bp) })}`
      : '';
  const detail = total === null ? t('lines.incomplete') : format.pricing(input, currency) + rate;

  return (
    <Card
      stripe={tone}
      label={t('lines.open', { number, summary: `${title}, ${detail}` })}
      onPress={onOpen}
    >
      <Column gap="xs">
        <WithAmount amount={total}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
        </WithAmount>
        <Row gap="sm">
          <Column fill>
            <Text variant="caption" color={tone === 'danger' ? tone : 'secondary'}>
              {detail}
            </Text>
          </Column>
          {input.ai_flagged && (
            <Text variant="badge" color="warning">
              {t('flags.mark')}
            </Text>
          )}
          <Icon name="create-outline" color="placeholder" />
        </Row>
        {input.source_text !== null && <SourceWords words={input.source_text} lines={1} />}
      </Column>
    </Card>
  );
}
