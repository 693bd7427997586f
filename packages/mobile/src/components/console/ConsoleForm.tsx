import type { ReactElement } from 'react';

import { EquipmentPicker } from '@/components/equipment/EquipmentPicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UnitChip } from '@/components/unit/UnitChip';
import { KIND_LABELS, KIND_TEXT } from '@/domain/labels';
import { useAppStore } from '@/hooks/useAppStore';

import { QuestionField } from './QuestionField';

export function ConsoleForm(): ReactElement {
  const { kind, question, unit, updateConsole, updateConsoleUnit } = useAppStore(
    'drafts',
    (state) => state,
  );
  return (
    <>
      <EquipmentPicker
        value={unit.equipmentType}
        onChange={(equipmentType) => updateConsoleUnit({ equipmentType })}
      />
      <SegmentedControl
        label="Request kind"
        options={KIND_LABELS}
        value={kind}
        onChange={(selectedKind) => updateConsole({ kind: selectedKind })}
      />
      <QuestionField
        label={KIND_TEXT[kind].fieldLabel}
        placeholder={KIND_TEXT[kind].placeholder}
        value={question}
        onChangeText={(text) => updateConsole({ question: text })}
      >
        <UnitChip unit={unit} />
      </QuestionField>
    </>
  );
}
