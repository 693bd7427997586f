import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/errors';
import {
  createDictationStore,
  type DictationOutcome,
  type DictationState,
} from '@/stores/dictation.store';

import { useAppContext } from './useAppContext';
import { useAssistantAccess } from './useAssistantAccess';
import { useExclusiveAction } from './useExclusiveAction';
import { useAwaitedNavigation } from './useAwaitedNavigation';

/** Dictation for one field. The audio is deleted when the calling component unmounts. */
export function useDictation(onTranscript: (text: string) => void): DictationState {
  const { apiClient, services, stores } = useAppContext();
  const { device } = stores;
  const [store] = useState(() => createDictationStore({ apiClient, services, device }));
  const state = useStore(store);
  const { finishRecording, cancelDictation } = state;
  const requestAccess = useAssistantAccess();
  const navigateAndWait = useAwaitedNavigation();
  const isMounted = useRef(false);
  const isFocused = useRef(false);

  const handleOutcome = useEffectEvent((outcome: DictationOutcome | null) => {
    if (outcome?.type === 'transcribed') onTranscript(outcome.text);
    const needsPro =
      outcome?.type === 'uploadFailed' && hasErrorCode(outcome.error, 'payment_required');
    if (needsPro && isFocused.current) void navigateAndWait('/paywall');
  });

  useEffect(() => {
    isMounted.current = true;
    const unsubscribe = store.subscribe(({ outcome }, previousState) => {
      if (outcome !== previousState.outcome) handleOutcome(outcome);
    });
    return () => {
      isMounted.current = false;
      unsubscribe();
      void cancelDictation();
    };
  }, [store, cancelDictation]);

  const isActive = state.phase === 'recording' || state.phase === 'transcribing';
  useEffect(() => {
    if (!isActive) return undefined;
    device.setState({ isDictating: true });
    return () => device.setState({ isDictating: false });
  }, [device, isActive]);

  // The microphone never stays on out of sight, and what was said so far is still transcribed.
  useEffect(
    () =>
      device.subscribe(({ isForeground }) => {
        if (!isForeground) void finishRecording();
      }),
    [device, finishRecording],
  );
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        void (store.getState().phase === 'starting' ? cancelDictation() : finishRecording());
      };
    }, [store, cancelDictation, finishRecording]),
  );

  const { run: runWithAccess } = useExclusiveAction(async (action: () => Promise<void>) => {
    // Offline, the action reports that; consent and the Paywall would not help.
    const isAllowed = !device.getState().isOnline || (await requestAccess());
    if (isAllowed && isMounted.current) void action();
  });

  return {
    ...state,
    startRecording: () => runWithAccess(state.startRecording),
    retryUpload: () => runWithAccess(state.retryUpload),
  };
}
