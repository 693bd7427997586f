import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAppContext } from './useAppContext';

const SPEECH_ERROR_MESSAGE =
  'This phone couldn’t read aloud. Check its text-to-speech settings and try again.';

export interface SpeechControl {
  isSpeaking: boolean;
  /** Text for the user after the speech engine has failed. */
  speechError: string | undefined;
  toggleSpeech: () => void;
}

/** Speaks `text` at the chosen rate. Speech stops when the screen blurs or `contentKey` changes. */
export function useSpeech(text: string, contentKey: string): SpeechControl {
  const { services, stores } = useAppContext();
  const activeController = useRef<AbortController | null>(null);
  const [status, setStatus] = useState<'idle' | 'speaking' | 'failed'>('idle');

  const stopSpeech = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setStatus('idle');
  }, []);

  // `contentKey` is a dependency so that the cleanup also runs when it changes.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech, contentKey]));

  async function startSpeech(): Promise<void> {
    const controller = new AbortController();
    activeController.current = controller;
    setStatus('speaking');
    let finalStatus: typeof status = 'idle';
    try {
      await services.speech.speakText(text, {
        rate: stores.settings.getState().speechRate,
        signal: controller.signal,
      });
    } catch (error) {
      services.errorReporter.reportError(error);
      finalStatus = 'failed';
    }
    if (controller.signal.aborted) return;
    activeController.current = null;
    setStatus(finalStatus);
  }

  return {
    isSpeaking: status === 'speaking',
    speechError: status === 'failed' ? SPEECH_ERROR_MESSAGE : undefined,
    toggleSpeech: () => (activeController.current ? stopSpeech() : void startSpeech()),
  };
}
