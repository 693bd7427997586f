import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Sheet } from '@/components/common/Sheet';
import { QuestionField } from '@/components/console/QuestionField';
import { EvidenceList } from '@/components/evidence/EvidenceList';
import { Button } from '@/components/ui/Button';
import { getTurnCapacityError } from '@/domain/capacity';
import { getPendingEvidence } from '@/domain/evidence';
import { KIND_TEXT } from '@/domain/labels';
import { isValidQuestion } from '@/domain/question';
import type { Session } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTurnSubmission } from '@/hooks/useTurnSubmission';

/** Asks a new question within a session. */
export function AskSheet({ session }: { session: Session }): ReactElement {
  const question = useAppStore(
    'drafts',
    (state) => state.sessionDrafts[session.id]?.question ?? '',
  );
  const updateSessionDraft = useAppStore('drafts', (state) => state.updateSessionDraft);
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const isDictating = useAppStore('device', (state) => state.isDictating);
  const submission = useExclusiveAction(useTurnSubmission().submitTurn);
  const capacityError = getTurnCapacityError(session);
  const { fieldLabel, placeholder, submitLabel } = KIND_TEXT[session.kind];
  const isFirstQuestion = session.turns.length === 0;

  return (
    <Sheet
      title={isFirstQuestion ? fieldLabel : 'Ask another question'}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={submitLabel}
          trailingIcon="arrow-forward"
          disabled={
            !isOnline || isDictating || !isValidQuestion(question) || capacityError !== undefined
          }
          isLoading={submission.isRunning}
          onPress={() => void submission.run(session.id, question)}
        />
      }
    >
      {capacityError && <Notice tone="danger" message={capacityError} />}
      <QuestionField
        label="Your question"
        placeholder={
          isFirstQuestion ? placeholder : 'What changed, or what else do you need to know?'
        }
        value={question}
        onChangeText={(text) => updateSessionDraft(session.id, { question: text })}
      />
      <EvidenceList
        title="Sent with this question"
        evidence={getPendingEvidence(session)}
        isEditable
      />
    </Sheet>
  );
}
