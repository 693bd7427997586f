import { useShallow } from 'zustand/react/shallow';

import { findEarlierVisits } from '@/domain/equipmentHistory';
import type { Session, UnitDetails } from '@/domain/session';

import { useAppStore } from './useAppStore';

/** The visits to `unit` before its `createdAt`, or all of them for a unit that is still a draft. */
export function useEarlierVisits(unit: UnitDetails & { createdAt?: string }): Session[] {
  return useAppStore(
    'logbook',
    useShallow((state) => findEarlierVisits(state.sessions.values(), unit, unit.createdAt)),
  );
}
