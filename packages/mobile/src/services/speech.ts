import * as ExpoSpeech from 'expo-speech';

import { splitIntoChunks } from '@/domain/textChunks';

import { setAudioMode } from './audioMode';

export interface SpeechOptions {
  /** 1 is the normal speed. */
  rate: number;
  /** Aborting stops the speech. */
  signal: AbortSignal;
}

export interface Speech {
  /** Resolves when the text has been spoken or stopped; rejects when the speech engine fails. */
  speakText(text: string, options: SpeechOptions): Promise<void>;
}

// Android drops an utterance above maxSpeechInputLength without calling onError. Some engines also
// fail at exactly that length.
const MAX_CHUNK_LENGTH = ExpoSpeech.maxSpeechInputLength - 1;

/** Resolves to false when the chunk was stopped before its end. */
function speakChunk(chunk: string, { rate, signal }: SpeechOptions): Promise<boolean> {
  const stopSpeech = (): void => void ExpoSpeech.stop();
  return new Promise<boolean>((resolve, reject) => {
    signal.addEventListener('abort', stopSpeech);
    ExpoSpeech.speak(chunk, {
      rate,
      // An Android engine that is still initializing queues the utterance and ignores stop().
      onStart: () => {
        if (signal.aborted) stopSpeech();
      },
      onDone: () => resolve(true),
      onStopped: () => resolve(false),
      onError: reject,
    });
  }).finally(() => signal.removeEventListener('abort', stopSpeech));
}

export function createDeviceSpeech(): Speech {
  return {
    async speakText(text, options) {
      await setAudioMode('playback');
      for (const chunk of splitIntoChunks(text, MAX_CHUNK_LENGTH)) {
        if (options.signal.aborted || !(await speakChunk(chunk, options))) return;
      }
    },
  };
}
