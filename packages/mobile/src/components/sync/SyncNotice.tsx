import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { ExpiredSignInNotice } from '@/components/account/ExpiredSignInNotice';
import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Rejection } from '@/stores/sync/pushChanges';

const PAYLOAD_TOO_LARGE_STATUS = 413;

function describeRejection({ session, error }: Rejection): string {
  const subject = session.syncState === 'deleted' ? 'A deletion' : `“${session.title}”`;
  return error.details.status === PAYLOAD_TOO_LARGE_STATUS
    ? `${subject} is too large to sync. It is kept on this phone, and you can export it.`
    : `${subject} wasn’t accepted. It is kept on this phone. Update the app, then try again.`;
}

/** Says why sync has stopped and what to do. Renders nothing while sync works. */
export function SyncNotice(): ReactElement | null {
  const { kind, error, rejections } = useSyncStatus();
  const syncNow = useAppStore('sync', (state) => state.syncNow);
  const [firstRejection] = rejections;

  if (kind === 'tokenRefused') return <ExpiredSignInNotice />;
  if (kind !== 'failed' && kind !== 'syncing') return null;

  const retryButton = (
    <Button
      label="Try again"
      size="md"
      variant="outline"
      isLoading={kind === 'syncing'}
      onPress={() => void syncNow()}
    />
  );
  if (error) {
    const message = `${getErrorMessage(error)} Your changes are kept on this phone.`;
    return (
      <Notice tone="accent" title="Your logbook didn’t sync" message={message}>
        {retryButton}
      </Notice>
    );
  }
  if (!firstRejection) return null;
  const title = `${formatCount(rejections.length, 'session')} didn’t sync`;
  return (
    <Notice tone="accent" title={title} message={describeRejection(firstRejection)}>
      {retryButton}
    </Notice>
  );
}
