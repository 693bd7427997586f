import { useState, type ReactElement } from 'react';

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
} from '@/domain/units';
import { useAppContext } from '@/hooks/useAppContext';

interface UnitSuggestionsProps {
  typedUnit: UnitDetails;
  onSelect: (unit: UnitDetails) => void;
}

export function UnitSuggestions({
  typedUnit,
  onSelect,
}: UnitSuggestionsProps): ReactElement | null {
  const { logbook } = useAppContext().stores;
  // Read once, so that the half-typed name of the session being edited is never suggested.
  const [knownUnits] = useState(() => listKnownUnits([...logbook.getState().sessions.values()]));
  const suggestions = suggestUnits(knownUnits, typedUnit);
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
