import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Footnote } from '@/components/common/Footnote';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import type { Turn } from '@/domain/session';
import { getLengthError } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFeedback, type FeedbackReason } from '@/hooks/useFeedback';
import { useGoBack } from '@/hooks/useGoBack';

const TITLE = 'Report this answer';
const REASON_LABELS: Record<FeedbackReason, string> = {
  wrong: 'Wrong',
  unsafe: 'Unsafe',
  offensive: 'Offensive',
  other: 'Other',
};

export function FeedbackSheet({ turn }: { turn: Turn }): ReactElement {
  const [reason, setReason] = useState<FeedbackReason>('wrong');
  const comment = useAppStore(
    'drafts',
    (state) => state.sessionDrafts[turn.sessionId]?.feedbackComment ?? '',
  );
  const updateSessionDraft = useAppStore('drafts', (state) => state.updateSessionDraft);
  const setComment = (feedbackComment: string): void =>
    updateSessionDraft(turn.sessionId, { feedbackComment });
  const feedback = useFeedback(turn);
  const goBack = useGoBack();
  const commentError = getLengthError(comment, LIMITS.FEEDBACK_COMMENT_LENGTH);
  const submission = useExclusiveAction(
    () =>
      new Promise<void>((resolve) => {
        feedback.mutate(
          { reason, comment },
          { onSuccess: () => setComment(''), onSettled: () => resolve() },
        );
      }),
  );

  if (feedback.isSuccess) {
    return (
      <Sheet title={TITLE} footer={<Button label="Done" onPress={goBack} />}>
        <Notice
          tone="success"
          title="Report sent"
          message="Thanks. Reports help us improve the answers."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={TITLE}
      footer={
        <Button
          label="Send report"
          disabled={commentError !== undefined}
          isLoading={feedback.isPending}
          onPress={() => void submission.run()}
        />
      }
    >
      {feedback.error && (
        <Notice
          tone="danger"
          title="The report wasn’t sent"
          message={getErrorMessage(feedback.error)}
        />
      )}
      <ChipGroup label="What is the problem?">
        {(Object.keys(REASON_LABELS) as FeedbackReason[]).map((option) => (
          <Chip
            key={option}
            label={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Details (optional)"
        multiline
        value={comment}
        error={commentError}
        onChangeText={setComment}
      />
      <Footnote
        icon="lock-closed-outline"
        text="This question and its answer are sent to the Hoistwise team with your report."
      />
    </Sheet>
  );
}
