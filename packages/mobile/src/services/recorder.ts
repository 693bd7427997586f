import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { setAudioMode } from './audioMode';

export interface RecordingSample {
  /** Input level in dBFS, from -160 (no signal) to 0 (full scale). */
  levelDecibels: number;
  durationMs: number;
}

export interface Recording {
  /** Has a file name with an extension, so it can be appended to `FormData` as it is. */
  file: Blob;
  /** Deletes the audio. A second call does nothing. */
  discard(): void;
}

export interface ActiveRecording {
  /** Releases the microphone. Call it exactly once. */
  stop(): Promise<Recording>;
}

export interface Recorder {
  /** Resolves to true when the microphone permission is granted. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  startRecording(onSample: (sample: RecordingSample) => void): Promise<ActiveRecording>;
}

const SAMPLE_INTERVAL_MS = 100;
const NO_SIGNAL_DECIBELS = -160;

// HIGH_QUALITY is AAC in .m4a on both platforms; LOW_QUALITY is 3GP on Android, which transcription
// endpoints reject. Mono at 64 kbit/s keeps two minutes under 1 MB for a weak connection.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function createAudioRecorder(): AudioRecorder {
  // The native constructor reads the platform's options from the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

async function releaseAudioRecorder(audioRecorder: AudioRecorder): Promise<void> {
  audioRecorder.release();
  await setAudioMode('playback');
}

function createRecording(uri: string | null): Recording {
  if (!uri) throw new Error('AudioRecorder.uri is empty after stop()');
  const file = new File(uri);
  return {
    file,
    discard: () => {
      if (file.exists) file.delete();
    },
  };
}

async function startRecording(
  onSample: (sample: RecordingSample) => void,
): Promise<ActiveRecording> {
  await setAudioMode('recording');
  const audioRecorder = createAudioRecorder();
  try {
    await audioRecorder.prepareToRecordAsync();
    audioRecorder.record();
  } catch (error) {
    await releaseAudioRecorder(audioRecorder);
    throw error;
  }

  // expo-audio has no metering event; its own hook polls in the same way.
  const intervalId = setInterval(() => {
    const { metering, durationMillis } = audioRecorder.getStatus();
    onSample({ levelDecibels: metering ?? NO_SIGNAL_DECIBELS, durationMs: durationMillis });
  }, SAMPLE_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(intervalId);
      try {
        await audioRecorder.stop();
        return createRecording(audioRecorder.uri);
      } finally {
        await releaseAudioRecorder(audioRecorder);
      }
    },
  };
}

export function createDeviceRecorder(): Recorder {
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    openPermissionSettings: () => Linking.openSettings(),
    startRecording,
  };
}
