import { createStore, type StoreApi } from 'zustand/vanilla';

import { transcribeAudio } from '@/api/endpoints/transcription';
import { ApiError } from '@/api/errors';
import { getMeterLevel, isSilent, MAX_RECORDING_MS } from '@/domain/dictation';
import { LIMITS } from '@/domain/limits';
import type { ActiveRecording, Recording, RecordingSample } from '@/services/recorder';

import type { StoreDependencies } from './dependencies';

export type DictationOutcome =
  | { type: 'transcribed'; text: string; hasReachedTimeLimit: boolean }
  /** The only outcome after which the recording still exists. */
  | { type: 'uploadFailed'; error: ApiError }
  | { type: 'offline' | 'permissionDenied' | 'silent' | 'oversize' | 'recorderFailed' };

export interface DictationState {
  phase: 'idle' | 'starting' | 'recording' | 'transcribing';
  /** In [0, 1]. */
  meterLevel: number;
  durationMs: number;
  outcome: DictationOutcome | null;
  startRecording(): Promise<void>;
  /** Stops the recording and transcribes it. */
  finishRecording(): Promise<void>;
  retryUpload(): Promise<void>;
  /** Ends any phase, deletes the audio and clears the outcome. */
  cancelDictation(): Promise<void>;
}

/** The server would refuse the same audio again, so it is not kept for Retry. */
const REJECTED_AUDIO_OUTCOMES: Record<string, DictationOutcome> = {
  payload_too_large: { type: 'oversize' },
  audio_too_long: { type: 'oversize' },
  invalid_audio: { type: 'recorderFailed' },
};

/** One store per dictation field. */
export function createDictationStore({
  apiClient,
  services: { recorder, errorReporter },
  device,
}: Pick<StoreDependencies, 'apiClient' | 'services' | 'device'>): StoreApi<DictationState> {
  let activeRecording: ActiveRecording | undefined;
  let recording: Recording | undefined;
  let levelsDecibels: number[] = [];
  let currentStep: AbortController | undefined;

  return createStore<DictationState>((set, get) => {
    /** Runs one asynchronous phase. A step that was cancelled no longer changes the state. */
    async function runStep(
      phase: DictationState['phase'],
      step: (
        isCancelled: () => boolean,
        controller: AbortController,
      ) => Promise<DictationOutcome | null>,
    ): Promise<void> {
      const controller = new AbortController();
      // Not `signal.aborted`: a request timeout also aborts the controller.
      const isCancelled = (): boolean => currentStep !== controller;
      currentStep = controller;
      set({ phase, outcome: null });
      const outcome = await step(isCancelled, controller).catch(getFailureOutcome);
      if (isCancelled()) return;
      if (outcome?.type !== 'uploadFailed') discardRecording();
      set({ phase: activeRecording ? 'recording' : 'idle', outcome });
    }

    function getFailureOutcome(error: unknown): DictationOutcome {
      if (error instanceof ApiError) {
        return REJECTED_AUDIO_OUTCOMES[error.code] ?? { type: 'uploadFailed', error };
      }
      errorReporter.reportError(error);
      return { type: 'recorderFailed' };
    }

    function discardRecording(): void {
      recording?.discard();
      recording = undefined;
    }

    function stopActiveRecording(): Promise<Recording> | undefined {
      const stoppedRecording = activeRecording?.stop();
      activeRecording = undefined;
      return stoppedRecording;
    }

    function handleSample({ levelDecibels, durationMs }: RecordingSample): void {
      levelsDecibels.push(levelDecibels);
      set({ meterLevel: getMeterLevel(levelDecibels), durationMs });
      if (durationMs >= MAX_RECORDING_MS) void get().finishRecording();
    }

    async function uploadRecording(controller: AbortController): Promise<DictationOutcome> {
      if (!recording || isSilent(levelsDecibels)) return { type: 'silent' };
      if (recording.file.size > LIMITS.AUDIO_BYTES) return { type: 'oversize' };
      const text = (await transcribeAudio(apiClient, recording.file, controller)).trim();
      if (text === '') return { type: 'silent' };
      return {
        type: 'transcribed',
        text,
        hasReachedTimeLimit: get().durationMs >= MAX_RECORDING_MS,
      };
    }

    return {
      phase: 'idle',
      meterLevel: 0,
      durationMs: 0,
      outcome: null,

      async startRecording() {
        if (get().phase !== 'idle' || recording) return;
        levelsDecibels = [];
        set({ meterLevel: 0, durationMs: 0 });
        await runStep('starting', async (isCancelled) => {
          if (!device.getState().isOnline) return { type: 'offline' };
          if (!(await recorder.requestPermission())) return { type: 'permissionDenied' };
          if (isCancelled()) return null;
          const startedRecording = await recorder.startRecording(handleSample);
          if (isCancelled()) (await startedRecording.stop()).discard();
          else activeRecording = startedRecording;
          return null;
        });
      },

      async finishRecording() {
        if (get().phase !== 'recording') return;
        await runStep('transcribing', async (isCancelled, controller) => {
          const stoppedRecording = await stopActiveRecording();
          if (isCancelled()) {
            stoppedRecording?.discard();
            return null;
          }
          recording = stoppedRecording;
          return uploadRecording(controller);
        });
      },

      async retryUpload() {
        if (get().outcome?.type !== 'uploadFailed') return;
        await runStep('transcribing', (_isCancelled, controller) => uploadRecording(controller));
      },

      async cancelDictation() {
        currentStep?.abort();
        currentStep = undefined;
        set({ phase: 'idle', outcome: null });
        try {
          discardRecording();
          (await stopActiveRecording())?.discard();
        } catch (error) {
          errorReporter.reportError(error);
        }
      },
    };
  });
}
