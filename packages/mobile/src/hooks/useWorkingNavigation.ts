import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { Session } from '@/domain/session';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/** Moves the Working screen on when its turn ends, and cancels the turn when the screen closes. */
export function useWorkingNavigation(session: Session, retryTurn: () => Promise<void>): void {
  const { turn } = useAppContext().stores;
  const error = useAppStore('turn', (state) => state.error);
  const router = useRouter();
  const isFocused = useIsFocused();
  const sessionId = session.id;
  const turnState = session.turns.at(-1)?.state;
  const hasEnded = turnState !== 'streaming' && turnState !== 'failed';

  useEffect(() => {
    if (hasEnded && isFocused) router.dismissTo(getSessionHref(sessionId, 'report'));
  }, [hasEnded, isFocused, router, sessionId]);

  // After a 402, a retry opens the Paywall and sends the request again if the user subscribes.
  const runRetry = useEffectEvent(retryTurn);
  const hasOpenedPaywall = useRef(false);
  useEffect(() => {
    if (hasOpenedPaywall.current || !hasErrorCode(error, 'payment_required')) return;
    hasOpenedPaywall.current = true;
    void runRetry();
  }, [error]);

  // Cancel and Android's back button both only close the screen.
  useEffect(
    () => () => {
      const { activeSessionId, cancelTurn } = turn.getState();
      if (activeSessionId === sessionId) cancelTurn();
    },
    [sessionId, turn],
  );
}
