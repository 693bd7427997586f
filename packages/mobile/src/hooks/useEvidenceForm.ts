import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getEvidenceCapacityError } from '@/domain/capacity';
import {
  appendEvidence,
  EMPTY_EVIDENCE_DRAFT,
  getFilledKinds,
  parseEvidenceDraft,
  type EvidenceContent,
  type EvidenceDraft,
  type EvidenceErrors,
} from '@/domain/evidence';
import type { Session } from '@/domain/session';
import { appendText } from '@/domain/text';
import type { DraftsState } from '@/stores/drafts.store';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useSessionEdit } from './useSessionEdit';

export interface EvidenceForm {
  draft: EvidenceDraft;
  errors: EvidenceErrors;
  capacityError?: string;
  updateDraft(changes: Partial<EvidenceDraft>): void;
  appendNote(text: string): void;
  /** Saves what is typed on both tabs, or shows the errors. Returns whether it succeeded. */
  saveDraft(options: { isEmptyAllowed: boolean }): boolean;
}

export function useEvidenceForm(session: Session): EvidenceForm {
  const { drafts } = useAppContext().stores;
  const editSession = useSessionEdit(session.id);
  const [errors, setErrors] = useState<EvidenceErrors>({});
  const [capacityError, setCapacityError] = useState<string>();

  const selectDraft = (state: DraftsState): EvidenceDraft =>
    state.sessionDrafts[session.id]?.evidence ?? EMPTY_EVIDENCE_DRAFT;
  const getDraft = (): EvidenceDraft => selectDraft(drafts.getState());
  const setDraft = (evidence: EvidenceDraft): void =>
    drafts.getState().updateSessionDraft(session.id, { evidence });

  function updateDraft(changes: Partial<EvidenceDraft>): void {
    setDraft({ ...getDraft(), ...changes });
    setErrors(Object.fromEntries(Object.entries(errors).filter(([field]) => !(field in changes))));
  }

  function saveDraft({ isEmptyAllowed }: { isEmptyAllowed: boolean }): boolean {
    const draft = getDraft();
    const filledKinds = getFilledKinds(draft);
    if (filledKinds.length === 0 && isEmptyAllowed) return true;

    const contents: EvidenceContent[] = [];
    for (const kind of filledKinds.length > 0 ? filledKinds : [draft.kind]) {
      const parsed = parseEvidenceDraft({ ...draft, kind });
      if (parsed.errors) {
        setDraft({ ...draft, kind });
        setErrors(parsed.errors);
        return false;
      }
      contents.push(parsed.content);
    }

    const error = getEvidenceCapacityError(session, contents.length);
    setCapacityError(error);
    if (error) return false;
    for (const content of contents) {
      editSession((current) => appendEvidence(current, randomUUID(), content, new Date()));
    }
    setDraft({ ...EMPTY_EVIDENCE_DRAFT, kind: draft.kind });
    setErrors({});
    return true;
  }

  return {
    draft: useAppStore('drafts', selectDraft),
    errors,
    capacityError,
    updateDraft,
    appendNote: (text) => updateDraft({ note: appendText(getDraft().note, text) }),
    saveDraft,
  };
}
