import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AutosaveField } from '@/components/ui/AutosaveField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DRIVE_LABELS } from '@/domain/labels';
import { LIMITS } from '@/domain/limits';
import type { DriveType, UnitDetails } from '@/domain/session';
import { hasDriveType } from '@/domain/equipmentUnits';

import { UnitSuggestions } from './UnitSuggestions';

const DRIVE_TYPES = Object.keys(DRIVE_LABELS) as DriveType[];
const NAME_FIELD_PROPS = {
  maxCharacterCount: LIMITS.LABEL_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

interface UnitFieldsProps {
  unit: UnitDetails;
  /** Set for an existing session, whose equipment type a suggestion must not change. */
  isEquipmentFixed?: boolean;
  onChange: (changes: Partial<UnitDetails>) => void;
}

export function UnitFields({ unit, isEquipmentFixed, onChange }: UnitFieldsProps): ReactElement {
  return (
    <>
      <AutosaveField
        label="Site"
        placeholder="Building or address"
        value={unit.siteName ?? ''}
        onSave={(siteName) => onChange({ siteName })}
        {...NAME_FIELD_PROPS}
      />
      <UnitSuggestions
        typedUnit={unit}
        isEquipmentFixed={isEquipmentFixed}
        onSelect={(knownUnit) => {
          Keyboard.dismiss();
          onChange(knownUnit);
        }}
      />
      <AutosaveField
        label="Unit"
        placeholder="Car or unit number"
        value={unit.equipmentLabel ?? ''}
        onSave={(equipmentLabel) => onChange({ equipmentLabel })}
        {...NAME_FIELD_PROPS}
      />
      {hasDriveType(unit) && (
        <ChipGroup label="Drive">
          {DRIVE_TYPES.map((driveType) => (
            <Chip
              key={driveType}
              label={DRIVE_LABELS[driveType]}
              isSelected={driveType === unit.driveType}
              onPress={() =>
                onChange({ driveType: driveType === unit.driveType ? null : driveType })
              }
            />
          ))}
        </ChipGroup>
      )}
      <AutosaveField
        label="Controller"
        placeholder="Make and model"
        value={unit.controllerModel ?? ''}
        onSave={(controllerModel) => onChange({ controllerModel })}
        {...NAME_FIELD_PROPS}
      />
    </>
  );
}
