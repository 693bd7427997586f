import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Session } from '@/domain/session';
import { isUnsafeTurn } from '@/domain/turns';
import { selectSession } from '@/stores/logbook.store';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';
import { useAssistantAccess } from './useAssistantAccess';

interface TurnSubmission {
  /** Sends the Console draft as a new session. */
  submitConsole(): Promise<void>;
  /** Sends `question` and the pending evidence from one of the session's sheets. */
  submitTurn(sessionId: string, question: string): Promise<void>;
}

/** Starts a turn and opens its screen. A refusal needs neither consent nor Pro: nothing is sent. */
export function useTurnSubmission(): TurnSubmission {
  const { drafts, logbook, turn } = useAppContext().stores;
  const requestAccess = useAssistantAccess();
  const router = useRouter();
  const getSession = (id: string): Session | undefined => selectSession(logbook.getState(), id);

  return {
    submitConsole: async () => {
      Keyboard.dismiss();
      const { kind, question, unit } = drafts.getState();
      const isRefused = isUnsafeTurn(undefined, question);
      if (!isRefused && !(await requestAccess())) return;
      const sessionId = turn.getState().startSession({ ...unit, kind }, question);
      router.push(getSessionHref(sessionId, isRefused ? 'report' : 'working'));
    },

    submitTurn: async (sessionId, question) => {
      Keyboard.dismiss();
      const isRefused = isUnsafeTurn(getSession(sessionId), question);
      if (!isRefused && !(await requestAccess())) return;
      turn.getState().startTurn(sessionId, question);
      if (isRefused) router.dismissTo(getSessionHref(sessionId, 'report'));
      else router.replace(getSessionHref(sessionId, 'working'));
    },
  };
}
