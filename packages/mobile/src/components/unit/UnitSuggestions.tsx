import { useMemo, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { EQUIPMENT_LABELS } from '@/domain/labels';
import type { UnitDetails } from '@/domain/session';
import { joinLabels } from '@/domain/text';
import {
  formatUnitEquipment,
  formatUnitName,
  getUnitKey,
  listKnownUnits,
  suggestUnits,
} from '@/domain/equipmentUnits';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';

interface UnitSuggestionsProps {
  typedUnit: UnitDetails;
  /** Limits the suggestions to the equipment type of `typedUnit`. */
  isEquipmentFixed?: boolean;
  onSelect: (unit: UnitDetails) => void;
}

export function UnitSuggestions({
  typedUnit,
  isEquipmentFixed,
  onSelect,
}: UnitSuggestionsProps): ReactElement | null {
  const { logbook } = useAppContext().stores;
  const isReady = useAppStore('logbook', (state) => state.loadState === 'ready');
  // Read once, so that the half-typed name of the session being edited is never suggested.
  const knownUnits = useMemo(
    () => (isReady ? listKnownUnits([...logbook.getState().sessions.values()]) : []),
    [isReady, logbook],
  );
  const candidates = knownUnits.filter(
    (unit) => !isEquipmentFixed || unit.equipmentType === typedUnit.equipmentType,
  );
  const suggestions = suggestUnits(candidates, typedUnit);
  if (suggestions.length === 0) return null;

  return (
    <ListCard>
      {suggestions.map((unit) => (
        <ListRow
          key={getUnitKey(unit)}
          icon="time-outline"
          title={formatUnitName(unit)}
          subtitle={joinLabels(EQUIPMENT_LABELS[unit.equipmentType], formatUnitEquipment(unit))}
          onPress={() => onSelect(unit)}
        />
      ))}
    </ListCard>
  );
}
