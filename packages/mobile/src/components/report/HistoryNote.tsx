import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { findRecentCallback } from '@/domain/equipmentHistory';
import { formatCount } from '@/domain/text';
import { useEarlierVisits } from '@/hooks/useEarlierVisits';

import type { TurnProps } from './TurnProps';

/** Says that the answer drew on the unit's history, and marks a repeat callback. */
export function HistoryNote({ session, turn }: TurnProps): ReactElement | null {
  const callback = findRecentCallback(useEarlierVisits(session), session.createdAt);
  if (!turn.historyVisitCount) return null;

  return (
    <Row isWrapping>
      {callback && session.kind === 'diagnose' && (
        <Badge label="Repeat callback" tone="accent" icon="repeat" />
      )}
      <Text variant="caption" color="textMuted">
        Used {formatCount(turn.historyVisitCount, 'earlier visit')} to this unit
      </Text>
    </Row>
  );
}
