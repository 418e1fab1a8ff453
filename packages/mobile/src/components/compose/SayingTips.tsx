import type { DraftRequest } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text, type IconName } from '@/components/ui';

/** What the AI understands beyond work and prices, which few would think of trying. */
export function SayingTips({ type }: Pick<DraftRequest, 'type'>): ReactElement {
  const { t } = useTranslation('compose');
  const tips: [IconName, string][] = [
    ['calculator-outline', t('tips.vat')],
    ['calendar-outline', t(`tips.${type}`)],
    ['bookmark-outline', t('tips.service')],
  ];
  return (
    <Card style={styles.card}>
      <Text variant="label">{t('tips.title')}</Text>
      {tips.map(([icon, tip]) => (
        <Row key={icon}>
          <Icon name={icon} color="accent" />
          <Text variant="caption" color="secondary" style={styles.tip}>
            {tip}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 'auto' }, tip: { flex: 1 } });
