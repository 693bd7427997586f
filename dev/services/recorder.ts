import type { Recorder } from '@/services/recorder';

export interface FakeRecorderState {
  scenario: 'speech' | 'denied' | 'silence' | 'oversize' | 'unavailable';
  /** Added to the reported duration, to reach the time limit without waiting. */
  durationOffsetMs: number;
  isRecording: boolean;
  storedRecordingCount: number;
  openSettingsCount: number;
}

declare global {
  /** Read and written by tests, and from the browser console. */
  var fakeRecorder: FakeRecorderState;
}

const SAMPLE_INTERVAL_MS = 100;
const RECORDING_BYTES = 16_000;
const OVERSIZE_BYTES = 10_000_001;

function getLevelDecibels(state: FakeRecorderState, sampleIndex: number): number {
  if (state.scenario === 'silence') return -70;
  return -26 + 11 * Math.sin(sampleIndex * 1.3) + 7 * Math.sin(sampleIndex * 0.45);
}

/** Uses no microphone: it reports synthetic levels and produces a zero-filled file. */
export function createFakeRecorder(): Recorder & { state: FakeRecorderState } {
  const state: FakeRecorderState = {
    scenario: 'speech',
    durationOffsetMs: 0,
    isRecording: false,
    storedRecordingCount: 0,
    openSettingsCount: 0,
  };
  const storedFiles = new Set<Blob>();
  globalThis.fakeRecorder = state;

  return {
    state,
    requestPermission: async () => state.scenario !== 'denied',
    openPermissionSettings: async () => {
      state.openSettingsCount += 1;
    },
    async startRecording(onSample) {
      if (state.scenario === 'unavailable') throw new Error('Fake microphone is unavailable');
      state.isRecording = true;
      let sampleCount = 0;
      const intervalId = setInterval(() => {
        sampleCount += 1;
        onSample({
          levelDecibels: getLevelDecibels(state, sampleCount),
          durationMs: state.durationOffsetMs + sampleCount * SAMPLE_INTERVAL_MS,
        });
      }, SAMPLE_INTERVAL_MS);

      return {
        async stop() {
          clearInterval(intervalId);
          state.isRecording = false;
          const byteCount = state.scenario === 'oversize' ? OVERSIZE_BYTES : RECORDING_BYTES;
          const file = new File([new Uint8Array(byteCount)], 'recording.m4a', {
            type: 'audio/mp4',
          });
          state.storedRecordingCount = storedFiles.add(file).size;
          return {
            file,
            discard() {
              storedFiles.delete(file);
              state.storedRecordingCount = storedFiles.size;
            },
          };
        },
      };
    },
  };
}
