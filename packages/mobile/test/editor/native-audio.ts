import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// Stands in for expo-audio and expo-file-system, with the quirks of their Swift and Kotlin sources.

const isIos = Platform.OS === 'ios';

function freshPhone() {
  return {
    permission: { granted: true, canAskAgain: true },
    /** What the user answers in the system's dialog. */
    allows: true,
    prompts: 0,
    allowsRecording: false,
    levelDb: -20,
    isBusy: false,
    /** Preparing the recorder waits for this. */
    preparing: Promise.resolve(),
    files: new Set<string>(),
    recorder: null as NativeRecorder | null,
  };
}

export const phone = freshPhone();
export const resetPhone = () => void Object.assign(phone, freshPhone());

let fileCount = 0;

class NativeRecorder {
  state: 'idle' | 'prepared' | 'recording' | 'released' = 'idle';
  options;
  uri: string | null = null;
  private startedAt = 0;
  private timer;
  private listeners = new Set<(status) => void>();

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async prepareToRecordAsync(options) {
    await phone.preparing;
    this.requireAlive();
    if (phone.isBusy) throw new Error('Failed to configure audio session');
    if (!isIos && this.state !== 'idle') throw new Error('AudioRecorder has already been prepared');
    if (!isIos || options || !this.uri) this.uri = `file:///cache/recording-${++fileCount}.m4a`;
    this.options = options;
    this.state = 'prepared';
    phone.files.add(this.uri);
  }

  record({ forDuration }: { forDuration?: number } = {}) {
    this.requireAlive();
    if (isIos && !phone.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state !== 'prepared') return;
    this.state = 'recording';
    this.startedAt = Date.now();
    if (forDuration) this.timer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  getStatus() {
    this.requireAlive();
    const isRecording = this.state === 'recording';
    return {
      durationMillis: isRecording ? Date.now() - this.startedAt : 0,
      metering: isRecording && this.options?.isMeteringEnabled ? phone.levelDb : undefined,
    };
  }

  async stop() {
    this.requireAlive();
    if (isIos && this.state !== 'recording') return;
    const hasError = !isIos && this.getStatus().durationMillis < 200;
    this.finish({ hasError, url: hasError ? null : this.uri });
  }

  finish(status) {
    clearTimeout(this.timer);
    this.state = 'idle';
    void Promise.resolve().then(() =>
      this.listeners.forEach((listener) => listener({ isFinished: true, ...status })),
    );
  }

  release() {
    clearTimeout(this.timer);
    this.state = 'released';
  }

  private requireAlive() {
    if (this.state === 'released') throw new Error('Cannot use a shared object that was released');
  }
}

const createRecorder = () => (phone.recorder = new NativeRecorder());

export const expoAudio = {
  RecordingPresets: jest.requireActual('expo-audio/build/RecordingConstants').RecordingPresets,
  useAudioRecorder() {
    const [recorder] = useState(createRecorder);
    useEffect(() => () => recorder.release(), [recorder]);
    return recorder;
  },
  getRecordingPermissionsAsync: async () => phone.permission,
  async requestRecordingPermissionsAsync() {
    phone.prompts += 1;
    phone.permission = { granted: phone.allows, canAskAgain: phone.allows || !isIos };
    return phone.permission;
  },
  async setAudioModeAsync({ allowsRecording, playsInSilentMode }) {
    if (isIos && allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode');
    phone.allowsRecording = allowsRecording;
  },
};

export const expoFileSystem = {
  File: class {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('The file does not exist');
    }
  },
};
