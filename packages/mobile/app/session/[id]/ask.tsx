import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { AskSheet } from '@/components/report/AskSheet';

export default function AskRoute(): ReactElement {
  return <SessionLoader>{(session) => <AskSheet session={session} />}</SessionLoader>;
}
