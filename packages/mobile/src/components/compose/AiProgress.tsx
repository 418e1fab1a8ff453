import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Icon, IconDisc, Row, Text } from '@/components/ui';
import type { AiStage } from '@/hooks/useAiRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme';

function Step({ label, state }: { label: string; state: 'done' | 'busy' | 'next' }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row>
      <View style={styles.mark}>
        {state === 'busy' && <ActivityIndicator aria-hidden color={colors.accent} />}
        {state === 'done' && <Icon name="checkmark-circle" size={24} color="success" />}
        {state === 'next' && <Icon name="ellipse-outline" size={24} color="fieldBorder" />}
      </View>
      <Text color={state === 'next' ? 'secondary' : 'text'} style={styles.words}>
        {label}
      </Text>
    </Row>
  );
}

export function AiProgress({ title, stage }: { title: string; stage: AiStage }): ReactElement {
  const { t } = useTranslation('compose');
  useAnnouncement(title);
  const hasReply = stage === 'matching';
  return (
    <Card>
      <Row>
        <IconDisc name="sparkles" />
        <Text variant="heading" role="status" style={styles.words}>
          {title}
        </Text>
      </Row>
      <Step
        label={t(stage === 'retrying' ? 'progress.retrying' : 'progress.asking')}
        state={hasReply ? 'done' : 'busy'}
      />
      <Step label={t('progress.matching')} state={hasReply ? 'busy' : 'next'} />
    </Card>
  );
}

const styles = StyleSheet.create({ mark: { width: 40, alignItems: 'center' }, words: { flex: 1 } });
