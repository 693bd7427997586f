import { useRouter } from 'expo-router';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';
import { useAssistantAccess } from './useAssistantAccess';
import { useExclusiveAction, type ExclusiveAction } from './useExclusiveAction';

/** Resends the failed last turn of a session and shows it on the Working screen. */
export function useTurnRetry(sessionId: string): ExclusiveAction<[]> {
  const { turn } = useAppContext().stores;
  const requestAccess = useAssistantAccess();
  const router = useRouter();

  return useExclusiveAction(async () => {
    if (!(await requestAccess())) return;
    turn.getState().retryTurn(sessionId);
    router.navigate(getSessionHref(sessionId, 'working'));
  });
}
