import type { ReactElement } from 'react';

import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/domain/limits';
import type { Session } from '@/domain/session';
import { changeResolution, changeStatus, getStatusError } from '@/domain/status';
import { useSessionEdit } from '@/hooks/useSessionEdit';

export function SessionNotes({ session }: { session: Session }): ReactElement {
  const editSession = useSessionEdit(session.id);
  const canResolve = session.status !== 'resolved' && !getStatusError(session, 'resolved');

  return (
    <>
      <AutosaveField
        multiline
        label="Findings"
        placeholder="What you found on the equipment"
        value={session.findings}
        maxCharacterCount={LIMITS.NOTES_LENGTH}
        onSave={(findings) => editSession((current) => ({ ...current, findings }))}
      />
      <AutosaveField
        multiline
        label="Resolution"
        placeholder="What you did, and whether it was left running"
        value={session.resolution}
        maxCharacterCount={LIMITS.NOTES_LENGTH}
        onSave={(resolution) => editSession((current) => changeResolution(current, resolution))}
      />
      {canResolve && (
        <Button
          label="Mark as resolved"
          icon="checkmark-circle-outline"
          variant="secondary"
          size="md"
          onPress={() => editSession((current) => changeStatus(current, 'resolved'))}
        />
      )}
      <AutosaveField
        label="Title"
        returnKeyType="done"
        value={session.title}
        error={session.title.trim() ? undefined : 'Give the session a title.'}
        maxCharacterCount={LIMITS.TITLE_LENGTH}
        onSave={(title) => editSession((current) => ({ ...current, title }))}
      />
    </>
  );
}
