import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/common/Notice';
import { getEntitlement } from '@/domain/entitlement';
import type { Turn } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';

/** Says why a turn failed, if that is still known, and what was kept. */
export function TurnFailureNotice({ turn }: { turn: Turn }): ReactElement {
  const error = useAppStore('turn', (state) => (state.turnId === turn.id ? state.error : null));
  const isFree = useAppStore('account', (state) => getEntitlement(state, new Date()) === 'free');
  const keptText = turn.rawText ? 'The partial answer is kept.' : 'Your question is kept.';

  return (
    <Notice
      tone="danger"
      title={error ? getErrorMessage(error) : 'This answer didn’t finish.'}
      message={isFree ? `${keptText} Your free diagnosis wasn’t used.` : keptText}
    />
  );
}
