import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { SessionDetailScreen } from '@/components/session/SessionDetailScreen';

export default function SessionDetailRoute(): ReactElement {
  return (
    <SessionLoader>
      {(session) => <SessionDetailScreen key={session.id} session={session} />}
    </SessionLoader>
  );
}
