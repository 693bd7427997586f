import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { UnitDetails } from '@/domain/session';
import { formatUnitEquipment, formatUnitName } from '@/domain/equipmentUnits';
import { getUnitHref } from '@/hooks/routes';

/** Opens the unit sheet for the Console draft. */
export function UnitChip({ unit }: { unit: UnitDetails }): ReactElement {
  const router = useRouter();
  const name = formatUnitName(unit) || formatUnitEquipment(unit);
  return (
    <Chip
      icon="business-outline"
      label={name || 'Add site and unit'}
      tone={name ? 'primary' : 'neutral'}
      numberOfLines={2}
      accessibilityHint="Edits the site and unit"
      onPress={() => router.navigate(getUnitHref())}
    />
  );
}
