import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { formatDate } from '@/domain/dates';
import { findRecentCallback } from '@/domain/equipmentHistory';
import { getDisplayTitle, type RequestKind, type UnitDetails } from '@/domain/session';
import { useEarlierVisits } from '@/hooks/useEarlierVisits';

interface RepeatCallbackNoticeProps {
  /** A session, or a draft unit without `createdAt`. */
  unit: UnitDetails & { createdAt?: string };
  /** Only a diagnosis is a callback. */
  kind: RequestKind;
}

export function RepeatCallbackNotice({
  unit,
  kind,
}: RepeatCallbackNoticeProps): ReactElement | null {
  const callback = findRecentCallback(useEarlierVisits(unit), unit.createdAt ?? new Date());
  if (!callback || kind !== 'diagnose') return null;
  return (
    <Notice
      tone="accent"
      icon="repeat"
      title="Repeat callback"
      message={`Last call on ${formatDate(callback.createdAt)}: ${getDisplayTitle(callback)}`}
    />
  );
}
