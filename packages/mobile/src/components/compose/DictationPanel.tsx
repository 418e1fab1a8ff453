import { LIMITS } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '@/components/ui';
import type { Dictation } from '@/hooks/useDictation';
import { useOnline } from '@/hooks/useOnline';
import { DictationMessage } from './DictationMessage';
import { LevelBars } from './LevelBars';
import { MicrophoneButton } from './MicrophoneButton';

function clock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function Caption({
  dictation,
  isOnline,
}: {
  dictation: Dictation;
  isOnline: boolean;
}): ReactElement {
  const { t } = useTranslation(['compose', 'common']);
  const { phase, meter, cancelTranscription } = dictation;

  if (phase === 'stopping' || phase === 'transcribing') {
    return (
      <>
        <Text variant="heading" role="status">
          {t('dictation.transcribing')}
        </Text>
        <Button
          variant="ghost"
          compact
          label={t('common:actions.cancel')}
          onPress={cancelTranscription}
        />
      </>
    );
  }
  const hint = phase === 'recording' ? 'recordingHint' : isOnline ? 'hint' : 'offline';
  return (
    <>
      {phase === 'recording' ? (
        <Text variant="section" role="timer" tabular>
          {clock(Math.floor(meter.elapsedMs / 1000))}
          <Text color="secondary"> / {clock(LIMITS.maxRecordingSeconds)}</Text>
        </Text>
      ) : (
        <Text variant="heading">{t('dictation.prompt')}</Text>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t(`dictation.${hint}`)}
      </Text>
    </>
  );
}

export function DictationPanel({ dictation }: { dictation: Dictation }): ReactElement {
  const isOnline = useOnline();
  const levels = dictation.phase === 'recording' ? dictation.meter.levels : null;
  return (
    <Column>
      <Row gap="sm">
        <LevelBars levels={levels} towards="left" />
        <MicrophoneButton dictation={dictation} disabled={!isOnline} />
        <LevelBars levels={levels} towards="right" />
      </Row>
      {dictation.notice ? (
        <DictationMessage notice={dictation.notice} />
      ) : (
        <Column gap="none" align="center">
          <Caption dictation={dictation} isOnline={isOnline} />
        </Column>
      )}
    </Column>
  );
}
