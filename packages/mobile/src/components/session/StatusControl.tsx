import { useState, type ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { FieldError } from '@/components/ui/FieldError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { STATUS_LABELS } from '@/domain/labels';
import type { Session, SessionStatus } from '@/domain/session';
import { changeStatus, getStatusError } from '@/domain/status';
import { useSessionEdit } from '@/hooks/useSessionEdit';

export function StatusControl({ session }: { session: Session }): ReactElement {
  const editSession = useSessionEdit(session.id);
  const [rejectedStatus, setRejectedStatus] = useState<SessionStatus | null>(null);

  return (
    <Column gap="xs">
      <SegmentedControl
        label="Status"
        options={STATUS_LABELS}
        value={session.status}
        selectedColor={session.status === 'resolved' ? 'success' : 'primary'}
        onChange={(status) => {
          setRejectedStatus(getStatusError(session, status) ? status : null);
          editSession((current) => changeStatus(current, status));
        }}
      />
      <FieldError error={rejectedStatus ? getStatusError(session, rejectedStatus) : undefined} />
    </Column>
  );
}
