import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RetryButton } from '@/components/working/RetryButton';
import { useRefusalEdit } from '@/hooks/useRefusalEdit';
import { useTurnRetry } from '@/hooks/useTurnRetry';

import { ReportToolbar } from './ReportToolbar';
import type { TurnProps } from './TurnProps';

/** The primary action follows the newest turn: edit a refusal, retry a failure, or add evidence. */
export function ReportFooter({ session, turn }: TurnProps): ReactElement {
  const retry = useTurnRetry(session.id);
  const { editLabel, editRefusedText } = useRefusalEdit(session, turn);

  if (turn.state === 'refused') {
    return <Button label={editLabel} icon="create-outline" onPress={editRefusedText} />;
  }
  if (turn.state === 'failed' && turn.index === session.turns.length - 1) {
    return <RetryButton retry={retry} />;
  }
  return <ReportToolbar session={session} turn={turn} />;
}
