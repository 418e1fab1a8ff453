import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SendStep } from '@/sending/send-steps';
import { useTheme } from '@/theme';
import type { Channel } from './useSending';

const MARK_SIZE = 24;
const STEPS: Record<Channel, SendStep[]> = {
  email: ['syncing', 'numbering', 'printing', 'mailing'],
  share: ['syncing', 'numbering', 'printing'],
};

export function SendProgress({
  channel,
  step,
}: {
  channel: Channel;
  step: SendStep;
}): ReactElement {
  const { t } = useTranslation('send');
  const { colors } = useTheme();
  const reached = STEPS[channel].indexOf(step);
  useAnnouncement(t(`steps.${step}`));

  return (
    <Card testID="send-progress">
      {STEPS[channel].map((name, index) => (
        <Row key={name} aria-busy={index === reached}>
          {index === reached ? (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.mark} />
          ) : (
            <Icon
              name={index < reached ? 'checkmark-circle' : 'ellipse-outline'}
              color={index < reached ? 'success' : 'placeholder'}
              size={MARK_SIZE}
            />
          )}
          <Text
            variant={index === reached ? 'strong' : 'body'}
            color={index > reached ? 'secondary' : 'text'}
            style={styles.words}
          >
            {t(`steps.${name}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  words: { flex: 1 },
});
