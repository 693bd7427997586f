import type { Speech } from '@/services/speech';

export interface FakeSpeechState {
  utterances: { text: string; rate: number }[];
  isSpeaking: boolean;
  shouldFail: boolean;
}

declare global {
  /** Read and written by tests, and from the browser console. */
  var fakeSpeech: FakeSpeechState;
}

const MS_PER_CHARACTER = 65;

/** Makes no sound: it records each utterance and lasts about as long as a voice would. */
export function createFakeSpeech(): Speech & { state: FakeSpeechState } {
  const state: FakeSpeechState = { utterances: [], isSpeaking: false, shouldFail: false };
  globalThis.fakeSpeech = state;

  return {
    state,
    async speakText(text, { rate, signal }) {
      if (state.shouldFail) throw new Error('Fake speech engine failed');
      state.utterances.push({ text, rate });
      state.isSpeaking = true;
      await new Promise<void>((resolve) => {
        const timeoutId = setTimeout(resolve, (text.length * MS_PER_CHARACTER) / rate);
        signal.addEventListener('abort', () => {
          clearTimeout(timeoutId);
          resolve();
        });
      });
      state.isSpeaking = false;
    },
  };
}
