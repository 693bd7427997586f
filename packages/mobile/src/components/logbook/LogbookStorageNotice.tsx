import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';

/** Reports sessions that the phone could not read. */
export function LogbookStorageNotice(): ReactElement | null {
  const ownerId = useAppStore('logbook', (state) => state.ownerId);
  const hasFailed = useAppStore('logbook', (state) => state.loadState === 'failed');
  const unreadableCount = useAppStore('logbook', (state) => state.unreadableCount);
  const openLogbook = useAppStore('logbook', (state) => state.openLogbook);

  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        title="Your logbook didn’t open"
        message="Nothing was deleted. Try again, or restart the phone."
      >
        <Button label="Try again" size="md" onPress={() => void openLogbook(ownerId)} />
      </Notice>
    );
  }
  if (unreadableCount === 0) return null;
  return (
    <Notice
      tone="accent"
      title={`${formatCount(unreadableCount, 'session')} can’t be read`}
      message="The damaged data is kept on this phone, and your other sessions are fine."
    />
  );
}
