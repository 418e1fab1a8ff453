import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Row, Text, WithAmount } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { SourceWords } from './SourceWords';
import type { LineView } from './useLineView';

interface LineSummaryProps {
  view: LineView;
  number: number;
  onOpen: () => void;
}

/** A closed line, which reads as it will on the document. */
export function LineSummary({ view, number, onOpen }: LineSummaryProps): ReactElement {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const { input, currency, withVat, total, tone } = view;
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
