import type { ReactElement } from 'react';

import { STATUS_LABELS } from '@/domain/labels';
import type { SessionStatus } from '@/domain/session';

import { Badge } from './Badge';
import type { Tone } from './tones';

const STATUS_TONES: Record<SessionStatus, Tone> = {
  open: 'accent',
  diagnosed: 'primary',
  resolved: 'success',
};

export function StatusBadge({ status }: { status: SessionStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
