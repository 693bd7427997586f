import { useRouter } from 'expo-router';
import { useState } from 'react';

import { LIMITS } from '@/domain/limits';
import { saveToLogbook, type UnitDetails } from '@/domain/session';
import { collapseWhitespace, getLengthError } from '@/domain/text';
import { changeUnit } from '@/domain/equipmentUnits';

import { getSessionHref } from './routes';
import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

interface JobForm {
  title: string;
  unit: UnitDetails;
  titleError?: string;
  setTitle(title: string): void;
  updateUnit(changes: Partial<UnitDetails>): void;
  /** Creates a session without a request and opens it, or shows why the title is not valid. */
  createJob(): void;
}

export function useJobForm(): JobForm {
  const { drafts, logbook } = useAppContext().stores;
  const { title, unit } = useAppStore('drafts', (state) => state.job);
  const { updateJob } = drafts.getState();
  const router = useRouter();
  const [isTitleMissing, setIsTitleMissing] = useState(false);
  const lengthError = getLengthError(collapseWhitespace(title), LIMITS.TITLE_LENGTH);

  function createJob(): void {
    const isBlank = title.trim() === '';
    setIsTitleMissing(isBlank);
    if (isBlank || lengthError) return;

    const { addSession, updateSession } = logbook.getState();
    const { id } = addSession({ ...unit, kind: 'diagnose', title });
    updateSession(id, saveToLogbook);
    updateJob({ title: '', unit: { equipmentType: unit.equipmentType } });
    router.replace(getSessionHref(id));
  }

  return {
    title,
    unit,
    titleError: isTitleMissing ? 'Give the job a title.' : lengthError,
    setTitle: (text) => {
      setIsTitleMissing(false);
      updateJob({ title: text });
    },
    updateUnit: (changes) => updateJob({ unit: changeUnit(unit, changes) }),
    createJob,
  };
}
