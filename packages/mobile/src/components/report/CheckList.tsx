import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { KIND_TEXT } from '@/domain/labels';
import { countDoneChecks, updateCheck } from '@/domain/turns';
import { useSessionEdit } from '@/hooks/useSessionEdit';

import { CheckRow } from './CheckRow';
import type { TurnProps } from './TurnProps';

export function CheckList({ session, turn }: TurnProps): ReactElement {
  const editSession = useSessionEdit(session.id);
  return (
    <Section
      title={KIND_TEXT[session.kind].checksHeading}
      detail={`${countDoneChecks(turn)} of ${turn.checks.length}`}
    >
      <ListCard>
        {turn.checks.map((check, index) => (
          <CheckRow
            key={check.id}
            check={check}
            stepNumber={session.kind === 'howto' ? index + 1 : undefined}
            onChange={(changedCheck) =>
              editSession((current) => updateCheck(current, turn.id, changedCheck))
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
