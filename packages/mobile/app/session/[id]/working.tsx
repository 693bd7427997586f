import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { WorkingScreen } from '@/components/working/WorkingScreen';

export default function WorkingRoute(): ReactElement {
  return <SessionLoader>{(session) => <WorkingScreen session={session} />}</SessionLoader>;
}
