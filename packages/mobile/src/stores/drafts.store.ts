import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { EMPTY_EVIDENCE_DRAFT, MEASUREMENT_UNITS, type EvidenceDraft } from '@/domain/evidence';
import type { UnitDetails } from '@/domain/session';
import { changeUnit } from '@/domain/equipmentUnits';

import type { StoreDependencies } from './dependencies';
import { persistStore } from './storage/persistStore';
import { evidenceKindSchema, requestKindSchema, unitDetailsSchema } from './storage/sessionSchema';

const sessionDraftSchema = z.object({
  question: z.string(),
  feedbackComment: z.string(),
  evidence: z.object({
    kind: evidenceKindSchema,
    note: z.string(),
    name: z.string(),
    valueText: z.string(),
    unit: z.enum(MEASUREMENT_UNITS).nullable(),
    followUpQuestion: z.string().nullable(),
  }) satisfies z.ZodType<EvidenceDraft>,
});

const draftsSchema = z.object({
  kind: requestKindSchema,
  question: z.string(),
  unit: unitDetailsSchema,
  /** The Log a job form. */
  job: z.object({ title: z.string(), unit: unitDetailsSchema }),
  /** What is typed in a session's sheets and not yet submitted, by session ID. */
  sessionDrafts: z.record(z.string(), sessionDraftSchema),
});

type Drafts = z.infer<typeof draftsSchema>;
export type SessionDraft = z.infer<typeof sessionDraftSchema>;

const EMPTY_SESSION_DRAFT: SessionDraft = {
  question: '',
  feedbackComment: '',
  evidence: EMPTY_EVIDENCE_DRAFT,
};

const EMPTY_FORMS: Omit<Drafts, 'sessionDrafts'> = {
  kind: 'diagnose',
  question: '',
  unit: { equipmentType: 'elevator' },
  job: { title: '', unit: { equipmentType: 'elevator' } },
};

/** Typed text that survives a closed sheet and a restart. */
export interface DraftsState extends Drafts {
  loadDrafts(): Promise<void>;
  updateConsole(changes: Partial<Pick<Drafts, 'kind' | 'question' | 'unit'>>): void;
  updateConsoleUnit(changes: Partial<UnitDetails>): void;
  /** Clears the question and the unit, and keeps the equipment type and the kind. */
  clearConsole(): void;
  /** Clears the Console and the Log a job form, which the next user of the phone would see. */
  clearForms(): void;
  updateJob(changes: Partial<Drafts['job']>): void;
  updateSessionDraft(sessionId: string, changes: Partial<SessionDraft>): void;
  removeSessionDraft(sessionId: string): void;
}

function isEmptyDraft({ question, feedbackComment, evidence }: SessionDraft): boolean {
  return question === '' && feedbackComment === '' && shallow(evidence, EMPTY_EVIDENCE_DRAFT);
}

export function createDraftsStore({ storage }: StoreDependencies): StoreApi<DraftsState> {
  return createStore<DraftsState>((set, get, store) => ({
    ...EMPTY_FORMS,
    sessionDrafts: {},

    loadDrafts: () => persistStore(store, storage, 'drafts', draftsSchema),
    updateConsole: (changes) => set(changes),
    updateConsoleUnit: (changes) => set({ unit: changeUnit(get().unit, changes) }),
    clearConsole: () => set({ question: '', unit: { equipmentType: get().unit.equipmentType } }),
    clearForms: () => set(EMPTY_FORMS),
    updateJob: (changes) => set({ job: { ...get().job, ...changes } }),

    updateSessionDraft: (sessionId, changes) => {
      const { [sessionId]: previousDraft, ...otherDrafts } = get().sessionDrafts;
      const draft = { ...(previousDraft ?? EMPTY_SESSION_DRAFT), ...changes };
      set({
        sessionDrafts: isEmptyDraft(draft) ? otherDrafts : { ...otherDrafts, [sessionId]: draft },
      });
    },
    removeSessionDraft: (sessionId) => get().updateSessionDraft(sessionId, EMPTY_SESSION_DRAFT),
  }));
}
