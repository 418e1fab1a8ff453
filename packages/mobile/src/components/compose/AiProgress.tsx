import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, ProgressStep, Row, Text } from '@/components/ui';
import type { AiStage } from '@/hooks/useAiRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
      <ProgressStep
        label={t(stage === 'retrying' ? 'progress.retrying' : 'progress.asking')}
        state={hasReply ? 'done' : 'busy'}
      />
      <ProgressStep label={t('progress.matching')} state={hasReply ? 'busy' : 'next'} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
