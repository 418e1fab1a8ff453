import { LIMITS } from '@saybill/shared';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { deleteRecording } from '@/lib/recording-file';
import { stayAwake } from '@/lib/stay-awake';

// The low quality preset records AMR on Android, which speech servers don't take.
const OPTIONS: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const METER_INTERVAL_MS = 100;
const SHORTEST_SPEECH_MS = 400;
/** Lenient, because iOS meters the average level and Android the peak. */
const SILENCE_DB = -55;
export const LEVELS_KEPT = 12;

export type RecorderPhase = 'idle' | 'starting' | 'recording' | 'stopping';
export type RecorderOutcome =
  { kind: 'speech'; uri: string } | { kind: 'silence' | 'denied' | 'just_allowed' | 'failed' };

export interface Meter {
  elapsedMs: number;
  /** The latest levels from 0 to 1, oldest first. */
  levels: number[];
}

interface Recorder {
  phase: RecorderPhase;
  meter: Meter;
  start: () => Promise<void>;
  stop: () => void;
}

interface Take {
  phase: RecorderPhase;
  /** False once the user has let go, which can happen while the microphone is still opening. */
  isWanted: boolean;
  elapsedMs: number;
  peakDb?: number;
  /** The file being written. A browser has none until the end. */
  uri?: string | null;
}

const SILENT_METER: Meter = { elapsedMs: 0, levels: [] };

/** The system's dialog swallows the touch, so the press that brought it up never records. */
async function askForMicrophone(): Promise<'allowed' | 'just_allowed' | 'denied'> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'allowed';
  if (!canAskAgain) return 'denied';
  return (await requestRecordingPermissionsAsync()).granted ? 'just_allowed' : 'denied';
}

/** While recording is allowed, iOS starts the recorder again on each return to the foreground. */
function releaseMicrophone(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false }).catch(() => undefined);
}

function outcomeOf({ url }: RecordingStatus, take: Take): RecorderOutcome {
  const isQuiet = take.peakDb !== undefined && take.peakDb < SILENCE_DB;
  // This comes first because Android reports a very short take as an error.
  if (isQuiet || take.elapsedMs < SHORTEST_SPEECH_MS) return { kind: 'silence' };
  return url ? { kind: 'speech', uri: url } : { kind: 'failed' };
}

/** The microphone. Whoever is given a `speech` outcome deletes its file. */
export function useRecorder(onOutcome: (outcome: RecorderOutcome) => void): Recorder {
  const recorder = useAudioRecorder(OPTIONS);
  const take = useRef<Take>({ phase: 'idle', isWanted: false, elapsedMs: 0 });
  const [phase, setPhase] = useState<RecorderPhase>('idle');
  const [meter, setMeter] = useState(SILENT_METER);

  function enter(next: RecorderPhase): void {
    take.current.phase = next;
    setPhase(next);
  }

  function finish(outcome?: RecorderOutcome): void {
    void releaseMicrophone();
    if (take.current.phase === 'idle') return;
    enter('idle');
    if (outcome?.kind !== 'speech' && take.current.uri) deleteRecording(take.current.uri);
    if (outcome) onOutcome(outcome);
  }

  function stop(): void {
    take.current.isWanted = false;
    if (take.current.phase !== 'recording') return;
    enter('stopping');
    recorder.stop().catch(() => finish({ kind: 'failed' }));
  }

  async function start(): Promise<void> {
    if (take.current.phase !== 'idle') return;
    take.current = { phase: 'idle', isWanted: true, elapsedMs: 0 };
    enter('starting');
    setMeter(SILENT_METER);
    try {
      const permission = await askForMicrophone();
      if (permission !== 'allowed') return finish({ kind: permission });
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      if (!take.current.isWanted) return finish();
      // Without options, iOS would record over the previous file.
      await recorder.prepareToRecordAsync(OPTIONS);
      take.current.uri = recorder.uri;
      // The browser's recorder never cancels this timer, so there the meter alone keeps the limit.
      recorder.record(Platform.OS === 'web' ? {} : { forDuration: LIMITS.maxRecordingSeconds });
      enter('recording');
      // A prepared recorder lets go of the microphone only by recording and then stopping.
      if (!take.current.isWanted) stop();
    } catch {
      finish({ kind: 'failed' });
    }
  }

  // Takes end here whether the user, the time limit or the system stopped them.
  const onStatus = useEffectEvent((status: RecordingStatus) => {
    if (!status.isFinished || !['recording', 'stopping'].includes(take.current.phase)) return;
    // After an error in mid-take, Android stays prepared until it is told to stop.
    if (status.hasError) stop();
    take.current.uri = status.url ?? take.current.uri;
    finish(outcomeOf(status, take.current));
  });

  const onMeterTick = useEffectEvent(() => {
    const { durationMillis, metering } = recorder.getStatus();
    // iOS reads 0 as soon as the recorder has stopped.
    const elapsedMs = Math.max(take.current.elapsedMs, durationMillis);
    take.current.elapsedMs = elapsedMs;
    if (metering !== undefined)
      take.current.peakDb = Math.max(take.current.peakDb ?? metering, metering);
    const level = Math.min(1, Math.max(0, 1 - (metering ?? SILENCE_DB) / SILENCE_DB));
    setMeter(({ levels }) => ({ elapsedMs, levels: [...levels, level].slice(-LEVELS_KEPT) }));
    if (elapsedMs >= LIMITS.maxRecordingSeconds * 1000 - METER_INTERVAL_MS) stop();
  });

  const interrupt = useEffectEvent(stop);
  const abandon = useEffectEvent(() => {
    stop();
    finish();
  });

  useEffect(() => {
    const subscription = recorder.addListener('recordingStatusUpdate', (status) =>
      onStatus(status),
    );
    return () => subscription.remove();
  }, [recorder]);

  useEffect(() => {
    if (phase !== 'recording') return;
    const ticker = setInterval(() => onMeterTick(), METER_INTERVAL_MS);
    // The system would pause the take, then resume it without the user knowing.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') interrupt();
    });
    const letSleep = stayAwake();
    return () => {
      letSleep();
      clearInterval(ticker);
      subscription.remove();
    };
  }, [phase]);

  // A layout effect is cleaned up before expo-audio releases the recorder.
  useLayoutEffect(() => () => abandon(), []);

  return { phase, meter, start, stop };
}
