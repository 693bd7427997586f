import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import {
  getDisplayTitle,
  type RequestKind,
  type Session,
  type UnitDetails,
} from '@/domain/session';
import { formatCount, joinLabels } from '@/domain/text';
import { getSessionHref } from '@/hooks/routes';
import { useEarlierVisits } from '@/hooks/useEarlierVisits';

import { RepeatCallbackNotice } from './RepeatCallbackNotice';

function describeOutcome({ resolution, findings }: Session): string {
  if (resolution.trim()) return `Fix: ${resolution.trim()}`;
  return findings.trim() ? `Found: ${findings.trim()}` : 'No fix recorded';
}

interface UnitHistoryProps {
  unit: UnitDetails | Session;
  kind: RequestKind;
}

/** The latest earlier visits to a unit, each with its fix. */
export function UnitHistory({ unit, kind }: UnitHistoryProps): ReactElement | null {
  const router = useRouter();
  const visits = useEarlierVisits(unit);
  if (visits.length === 0) return null;

  return (
    <Section title="Earlier visits" detail={formatCount(visits.length, 'visit')}>
      <RepeatCallbackNotice unit={unit} kind={kind} />
      <ListCard>
        {visits.slice(0, LIMITS.HISTORY_VISIT_COUNT).map((visit) => (
          <ListRow
            key={visit.id}
            title={getDisplayTitle(visit)}
            subtitle={joinLabels(formatDate(visit.createdAt), describeOutcome(visit))}
            subtitleLineCount={3}
            onPress={() => router.push(getSessionHref(visit.id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
