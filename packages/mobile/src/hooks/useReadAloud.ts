import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { RequestKind, Turn } from '@/domain/session';
import { createReportSpeech } from '@/domain/speech/reportSpeech';

import { useAppContext } from './useAppContext';

const SPEECH_ERROR_MESSAGE =
  'This phone couldn’t read the report aloud. Check its text-to-speech settings and try again.';

interface ReadAloud {
  isSpeaking: boolean;
  /** Text for the user after the speech engine has failed. */
  speechError: string | undefined;
  toggleSpeech: () => void;
}

/** Reads `turn` aloud. Speech stops when the screen loses focus or another turn is passed. */
export function useReadAloud(turn: Turn, kind: RequestKind): ReadAloud {
  const { services, stores } = useAppContext();
  const activeController = useRef<AbortController | null>(null);
  const [status, setStatus] = useState<'idle' | 'speaking' | 'failed'>('idle');

  const stopSpeech = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setStatus('idle');
  }, []);

  // `turn.id` is a dependency so that the cleanup also runs when the turn changes.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech, turn.id]));

  async function startSpeech(): Promise<void> {
    const controller = new AbortController();
    activeController.current = controller;
    setStatus('speaking');
    let finalStatus: typeof status = 'idle';
    try {
      await services.speech.speakText(createReportSpeech(turn, kind), {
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
