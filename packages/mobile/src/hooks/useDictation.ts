import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { hasCode } from '@/api/api-error';
import { useLanguage } from '@/i18n';
import { haptics } from '@/lib/haptics';
import { deleteRecording, recordingAsUpload } from '@/lib/recording-file';
import { useAbortable } from './useAbortable';
import { useApi } from './useApi';
import { useRecorder, type Meter, type RecorderOutcome, type RecorderPhase } from './useRecorder';

// iOS plays no haptics while it records.
const BUZZES_AT: RecorderPhase = Platform.OS === 'ios' ? 'starting' : 'recording';

export type DictationNotice =
  | Exclude<RecorderOutcome, { kind: 'speech' }>
  | { kind: 'not_transcribed'; error: unknown; retry?: () => Promise<void> };

export interface Dictation {
  phase: RecorderPhase | 'transcribing';
  meter: Meter;
  notice: DictationNotice | null;
  start: () => void;
  stop: () => void;
  cancelTranscription: () => void;
}

/** Records speech and hands over its transcript. The audio stays only until it has been transcribed. */
export function useDictation(onTranscript: (text: string) => void): Dictation {
  const api = useApi();
  const language = useLanguage();
  const { nextSignal, abort } = useAbortable();
  const [notice, setNotice] = useState<DictationNotice | null>(null);
  const [isTranscribing, setTranscribing] = useState(false);
  const [keptUri, setKeptUri] = useState<string | null>(null);
  useEffect(() => (keptUri ? () => deleteRecording(keptUri) : undefined), [keptUri]);

  function warn(next: DictationNotice): void {
    if (next.kind !== 'just_allowed') haptics.warning();
    setNotice(next);
  }

  async function transcribe(uri: string): Promise<void> {
    const signal = nextSignal();
    setKeptUri(uri);
    setNotice(null);
    setTranscribing(true);
    try {
      const audio = await recordingAsUpload(uri);
      const text = (await api.ai.transcribe(audio, { language }, { signal })).text.trim();
      if (signal.aborted) return;
      setKeptUri(null);
      if (text === '') return warn({ kind: 'silence' });
      haptics.success();
      onTranscript(text);
    } catch (error) {
      if (signal.aborted) return;
      const isFinal = hasCode(
        error,
        'speech_not_configured',
        'invalid_audio',
        'audio_too_long',
        'too_large',
      );
      warn({ kind: 'not_transcribed', error, retry: isFinal ? undefined : () => transcribe(uri) });
    } finally {
      if (!signal.aborted) setTranscribing(false);
    }
  }

  const recorder = useRecorder((outcome) =>
    outcome.kind === 'speech' ? void transcribe(outcome.uri) : warn(outcome),
  );

  useEffect(() => {
    if (recorder.phase === BUZZES_AT) haptics.heavy();
    if (recorder.phase === 'stopping') haptics.light();
  }, [recorder.phase]);

  return {
    phase: isTranscribing ? 'transcribing' : recorder.phase,
    meter: recorder.meter,
    notice,
    start: () => {
      // The keyboard would cover the timer, and any message that follows.
      Keyboard.dismiss();
      setNotice(null);
      setKeptUri(null);
      void recorder.start();
    },
    stop: recorder.stop,
    cancelTranscription: () => {
      abort();
      setKeptUri(null);
      setTranscribing(false);
    },
  };
}
