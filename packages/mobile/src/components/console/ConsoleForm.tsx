import type { ReactElement } from 'react';

import { EquipmentPicker } from '@/components/equipment/EquipmentPicker';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UnitChip } from '@/components/unit/UnitChip';
import { KIND_LABELS, KIND_TEXT } from '@/domain/labels';
import type { RequestKind } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';

import { QuestionField } from './QuestionField';

/** The only part of the form that renders on each keystroke. */
function ConsoleQuestionField({
  kind,
  children,
}: {
  kind: RequestKind;
  children: ReactElement;
}): ReactElement {
  const question = useAppStore('drafts', (state) => state.question);
  const updateConsole = useAppStore('drafts', (state) => state.updateConsole);
  return (
    <QuestionField
      label={KIND_TEXT[kind].fieldLabel}
      placeholder={KIND_TEXT[kind].placeholder}
      value={question}
      onChangeText={(text) => updateConsole({ question: text })}
    >
      {children}
    </QuestionField>
  );
}

export function ConsoleForm(): ReactElement {
  const kind = useAppStore('drafts', (state) => state.kind);
  const unit = useAppStore('drafts', (state) => state.unit);
  const updateConsole = useAppStore('drafts', (state) => state.updateConsole);
  const updateConsoleUnit = useAppStore('drafts', (state) => state.updateConsoleUnit);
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
      <ConsoleQuestionField kind={kind}>
        <UnitChip unit={unit} />
      </ConsoleQuestionField>
    </>
  );
}
