import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Linking, Platform } from 'react-native';

import { createDeviceRecorder } from './recorder';

const mockAudioRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ metering: -23, durationMillis: 100 }),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockFileUris = new Set<string>();

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn(() => mockAudioRecorder) },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    get exists() {
      return mockFileUris.has(uri);
    },
    delete() {
      if (!mockFileUris.delete(uri)) throw new Error(`${uri} does not exist`);
    },
  })),
}));

const recorder = createDeviceRecorder();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockFileUris.add(mockAudioRecorder.uri);
});
afterEach(() => jest.clearAllTimers());

function expectMicrophoneReleased() {
  expect(mockAudioRecorder.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    allowsRecording: false,
  });
}

it.each([true, false])('reports a permission with granted=%s', async (granted) => {
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  expect(await recorder.requestPermission()).toBe(granted);
});

it('opens the system settings of the app', async () => {
  await recorder.openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('records metered mono AAC in an m4a file', async () => {
  await recorder.startRecording(jest.fn());
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      numberOfChannels: 1,
      isMeteringEnabled: true,
      ...Platform.select({
        ios: { outputFormat: 'aac ' },
        android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
      }),
    }),
  );
});

it('enables recording together with silent-mode playback, as iOS requires', async () => {
  await recorder.startRecording(jest.fn());
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    allowsRecording: true,
  });
});

it('reports samples until it is stopped', async () => {
  const onSample = jest.fn();
  const activeRecording = await recorder.startRecording(onSample);
  jest.advanceTimersByTime(100);
  await activeRecording.stop();
  jest.advanceTimersByTime(1000);
  expect(onSample.mock.calls).toEqual([[{ levelDecibels: -23, durationMs: 100 }]]);
});

it('releases the microphone after stop', async () => {
  await (await recorder.startRecording(jest.fn())).stop();
  expectMicrophoneReleased();
});

it('releases the microphone when preparing fails', async () => {
  mockAudioRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone in use'));
  await expect(recorder.startRecording(jest.fn())).rejects.toThrow('Microphone in use');
  expectMicrophoneReleased();
});

it('releases the microphone when stopping fails', async () => {
  mockAudioRecorder.stop.mockRejectedValueOnce(new Error('Stop failed'));
  await expect((await recorder.startRecording(jest.fn())).stop()).rejects.toThrow('Stop failed');
  expectMicrophoneReleased();
});

it('deletes the file on discard, and ignores a second discard', async () => {
  const recording = await (await recorder.startRecording(jest.fn())).stop();
  recording.discard();
  recording.discard();
  expect(mockFileUris.size).toBe(0);
});
