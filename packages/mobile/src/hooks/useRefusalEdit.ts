import { useRouter } from 'expo-router';

import { createEvidenceDraft, getTurnEvidence } from '@/domain/evidence';
import type { Session, Turn } from '@/domain/session';
import { isNarrowingTurn } from '@/domain/turns';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';
import { useEvidenceSheet } from './useEvidenceSheet';

interface RefusalEdit {
  editLabel: string;
  /** Opens the refused text for editing. */
  editRefusedText(): void;
  editQuestion(question: string): void;
}

export function useRefusalEdit(session: Session, turn: Turn): RefusalEdit {
  const { drafts } = useAppContext().stores;
  const router = useRouter();
  const openEvidenceSheet = useEvidenceSheet(session.id);
  const refusedItems = isNarrowingTurn(session, turn) ? getTurnEvidence(session, turn.index) : [];
  const [refusedEvidence] = refusedItems;
  const note = refusedItems.flatMap((item) => item.note ?? []).join('\n');

  function editQuestion(question: string): void {
    const state = drafts.getState();
    if (turn.index === 0 && state.question.trim() === turn.question) {
      state.updateConsole({ question });
      router.dismissTo('/');
    } else {
      state.updateSessionDraft(session.id, { question });
      router.navigate(getSessionHref(session.id, 'ask'));
    }
  }

  return {
    editLabel: refusedEvidence ? 'Edit evidence' : 'Edit question',
    editRefusedText: () =>
      refusedEvidence
        ? openEvidenceSheet({ ...createEvidenceDraft(refusedEvidence), note })
        : editQuestion(turn.question),
    editQuestion,
  };
}
