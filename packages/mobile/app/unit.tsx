import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/common/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RepeatCallbackNotice } from '@/components/unit/RepeatCallbackNotice';
import { UnitFields } from '@/components/unit/UnitFields';
import type { UnitDetails } from '@/domain/session';
import { changeUnit, EMPTY_UNIT_FIELDS } from '@/domain/equipmentUnits';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useSessionEdit } from '@/hooks/useSessionEdit';
import { selectSession } from '@/stores/logbook.store';

/** Edits the unit of the session `sessionId`, or of the Console draft. Saves as the user types. */
export default function UnitSheet(): ReactElement {
  const { sessionId = '' } = useLocalSearchParams<{ sessionId?: string }>();
  const session = useAppStore('logbook', (state) => selectSession(state, sessionId));
  const consoleUnit = useAppStore('drafts', (state) => state.unit);
  const consoleKind = useAppStore('drafts', (state) => state.kind);
  const updateConsoleUnit = useAppStore('drafts', (state) => state.updateConsoleUnit);
  const editSession = useSessionEdit(sessionId);
  const goBack = useGoBack();
  const unit = session ?? consoleUnit;

  function saveChanges(changes: Partial<UnitDetails>): void {
    if (sessionId) editSession((current) => changeUnit(current, changes));
    else updateConsoleUnit(changes);
  }

  return (
    <Sheet
      title="Site and unit"
      footer={
        <Row>
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => saveChanges(EMPTY_UNIT_FIELDS)}
            style={{ flex: 1 }}
          />
          <Button label="Done" onPress={goBack} style={{ flex: 2 }} />
        </Row>
      }
    >
      <UnitFields unit={unit} isEquipmentFixed={!!sessionId} onChange={saveChanges} />
      <RepeatCallbackNotice unit={unit} kind={session?.kind ?? consoleKind} />
    </Sheet>
  );
}
