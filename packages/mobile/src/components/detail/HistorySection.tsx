import { dateToDay, type BillingDocument, type StatusEvent } from '@saybill/shared';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, IconDisc, Row, Section, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, space, type Tone } from '@/theme';

const STEPS = {
  created: { name: 'create', tone: 'neutral' },
  emailed: { name: 'mail', tone: 'accent' },
  shared: { name: 'share-social', tone: 'accent' },
  resend: { name: 'mail', tone: 'accent' },
  reminder: { name: 'notifications', tone: 'warning' },
  accepted: { name: 'checkmark', tone: 'success' },
  declined: { name: 'close', tone: 'danger' },
  paid: { name: 'checkmark-done', tone: 'success' },
  reopened: { name: 'arrow-undo', tone: 'neutral' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

type Step = keyof typeof STEPS;

function stepOf({ kind, from_status, to_status, channel }: StatusEvent): Step {
  if (kind !== 'status') return kind;
  if (from_status === 'draft') return channel === 'share' ? 'shared' : 'emailed';
  return to_status === 'accepted' || to_status === 'declined' || to_status === 'paid'
    ? to_status
    : 'reopened';
}

export function HistorySection({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation('detail');
  const format = useFormat();
  const styles = useStyles();
  const entries = [
    { id: document.id, step: 'created' as const, at: document.created_at, recipient: null },
    ...document.history.map((event) => ({ ...event, step: stepOf(event) })),
  ];

  return (
    <Section title={t('sections.history')}>
      <Card>
        <View role="list" testID="history">
          {entries.map(({ id, step, at, recipient }, index) => {
            const instant = new Date(at);
            const continues = index < entries.length - 1;
            return (
              <Row key={id} role="listitem" accessible align="stretch">
                <Column gap="none" align="center">
                  <IconDisc {...STEPS[step]} size={32} />
                  {continues && <View style={styles.thread} />}
                </Column>
                <Column gap="none" fill style={continues && styles.spaced}>
                  <Text variant="strong">{t(`history.${step}`)}</Text>
                  {recipient ? <Text variant="caption">{recipient}</Text> : null}
                  <Text
                    variant="caption"
                    color="secondary"
                  >{`${format.day(dateToDay(instant))}, ${lightFormat(instant, 'HH:mm')}`}</Text>
                </Column>
              </Row>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
}));
