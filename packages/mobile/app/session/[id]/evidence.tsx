import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { EvidenceSheet } from '@/components/evidence/EvidenceSheet';

export default function EvidenceRoute(): ReactElement {
  return <SessionLoader>{(session) => <EvidenceSheet session={session} />}</SessionLoader>;
}
