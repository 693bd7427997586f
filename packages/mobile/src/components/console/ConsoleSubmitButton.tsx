import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { KIND_TEXT } from '@/domain/labels';
import { isValidQuestion } from '@/domain/question';
import { useAppStore } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTurnSubmission } from '@/hooks/useTurnSubmission';

export function ConsoleSubmitButton(): ReactElement {
  const kind = useAppStore('drafts', (state) => state.kind);
  const isValid = useAppStore('drafts', (state) => isValidQuestion(state.question));
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const isDictating = useAppStore('device', (state) => state.isDictating);
  const submission = useExclusiveAction(useTurnSubmission().submitConsole);

  return (
    <Button
      label={KIND_TEXT[kind].submitLabel}
      trailingIcon="arrow-forward"
      disabled={!isValid || !isOnline || isDictating}
      isLoading={submission.isRunning}
      onPress={() => void submission.run()}
    />
  );
}
