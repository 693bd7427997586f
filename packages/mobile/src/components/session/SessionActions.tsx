import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { UnitHistory } from '@/components/unit/UnitHistory';
import { saveToLogbook, type Session } from '@/domain/session';
import { joinLabels } from '@/domain/text';
import { formatUnitEquipment, formatUnitName } from '@/domain/equipmentUnits';
import { getUnitHref } from '@/hooks/routes';
import { useEvidenceSheet } from '@/hooks/useEvidenceSheet';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useSessionDeletion } from '@/hooks/useSessionDeletion';
import { useSessionEdit } from '@/hooks/useSessionEdit';

interface SessionActionsProps {
  session: Session;
  onShareText: () => void;
}

export function SessionActions({ session, onShareText }: SessionActionsProps): ReactElement {
  const router = useRouter();
  const editSession = useSessionEdit(session.id);
  const openEvidenceSheet = useEvidenceSheet(session.id);
  const deleteSession = useSessionDeletion();
  const deletion = useExclusiveAction(async () => {
    if (await deleteSession(session)) router.dismissTo(session.isInLogbook ? '/logbook' : '/');
  });
  const unitDescription = joinLabels(formatUnitName(session), formatUnitEquipment(session));

  return (
    <>
      <ListCard>
        <ListRow
          icon="business-outline"
          title={unitDescription ? 'Site and unit' : 'Add site and unit'}
          subtitle={unitDescription}
          onPress={() => router.navigate(getUnitHref(session.id))}
        />
        <ListRow
          icon="add-circle-outline"
          title="Add evidence"
          onPress={() => openEvidenceSheet()}
        />
        <ListRow
          icon="chatbox-ellipses-outline"
          title="Share as text"
          subtitle="A short record for your ticket system"
          onPress={onShareText}
        />
        {!session.isInLogbook && (
          <ListRow
            icon="bookmark-outline"
            title="Save to logbook"
            onPress={() => editSession(saveToLogbook)}
          />
        )}
      </ListCard>
      <UnitHistory unit={session} kind={session.kind} />
      <Button
        label="Delete session"
        icon="trash-outline"
        variant="danger"
        size="md"
        onPress={() => void deletion.run()}
      />
    </>
  );
}
