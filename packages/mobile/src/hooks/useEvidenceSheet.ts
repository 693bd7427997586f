import { useRouter } from 'expo-router';

import { EMPTY_EVIDENCE_DRAFT, getFilledKinds, type EvidenceDraft } from '@/domain/evidence';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';

/** Returns a function that opens the Add evidence sheet, with `prefill` if its form is empty. */
export function useEvidenceSheet(sessionId: string): (prefill?: Partial<EvidenceDraft>) => void {
  const { drafts } = useAppContext().stores;
  const router = useRouter();

  return (prefill) => {
    const { sessionDrafts, updateSessionDraft } = drafts.getState();
    const draft = sessionDrafts[sessionId]?.evidence ?? EMPTY_EVIDENCE_DRAFT;
    // A half-typed entry keeps its text and the question that it answers.
    if (getFilledKinds(draft).length === 0) {
      updateSessionDraft(sessionId, { evidence: { ...draft, followUpQuestion: null, ...prefill } });
    }
    router.navigate(getSessionHref(sessionId, 'evidence'));
  };
}
