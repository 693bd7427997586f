import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendFeedback, type Feedback } from '@/api/endpoints/assistant';
import { formatAnswerText } from '@/domain/answerText';
import type { Turn } from '@/domain/session';

import { useAppContext } from './useAppContext';

export type FeedbackReason = Feedback['reason'];
type FeedbackFields = Pick<Feedback, 'reason' | 'comment'>;

export function useFeedback(turn: Turn): UseMutationResult<void, Error, FeedbackFields> {
  const { apiClient } = useAppContext();
  return useMutation({
    mutationFn: (fields) =>
      sendFeedback(apiClient, {
        ...fields,
        turnId: turn.id,
        question: turn.question,
        answerText: formatAnswerText(turn),
      }),
  });
}
