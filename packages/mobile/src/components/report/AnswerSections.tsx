import type { ReactElement } from 'react';

import { HighlightCard } from '@/components/common/HighlightCard';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatWithheldChecks, KIND_TEXT, SECTION_HEADINGS } from '@/domain/labels';
import type { RequestKind } from '@/domain/session';
import { useEvidenceSheet } from '@/hooks/useEvidenceSheet';
import { spacing } from '@/theme/tokens';

import { CalculationResult } from './CalculationResult';
import { CheckList } from './CheckList';
import { HistoryNote } from './HistoryNote';
import type { TurnProps } from './TurnProps';

const KIND_ICONS: Record<RequestKind, IconName> = {
  diagnose: 'locate',
  howto: 'list',
  calculate: 'calculator',
};

/** The sections of a completed turn, likely cause first. */
export function AnswerSections({ session, turn }: TurnProps): ReactElement {
  const openEvidenceSheet = useEvidenceSheet(session.id);
  const { calculation, safetyNote, alternativeCauses, withheldCheckCount } = turn;
  const hasResult = calculation && session.kind === 'calculate';

  return (
    <>
      <HighlightCard icon={KIND_ICONS[session.kind]} heading={KIND_TEXT[session.kind].leadHeading}>
        {hasResult ? (
          <CalculationResult calculation={calculation} description={turn.likelyCause} />
        ) : (
          <Text variant="headline" selectable>
            {turn.likelyCause}
          </Text>
        )}
      </HighlightCard>
      {safetyNote ? (
        <Notice tone="accent" title={SECTION_HEADINGS.safetyNote} message={safetyNote} />
      ) : null}
      {calculation && !hasResult && (
        <HighlightCard icon="calculator" heading="Calculation">
          <CalculationResult calculation={calculation} />
        </HighlightCard>
      )}
      <HistoryNote session={session} turn={turn} />
      {turn.checks.length > 0 && <CheckList session={session} turn={turn} />}
      {withheldCheckCount ? (
        <Notice icon="hand-left" message={formatWithheldChecks(withheldCheckCount)} />
      ) : null}
      {alternativeCauses?.length ? (
        <Section title={SECTION_HEADINGS.alternativeCauses}>
          <ListCard>
            {alternativeCauses.map(({ cause, distinguishingSign }, index) => (
              <Column key={index} gap="xxs" style={{ paddingVertical: spacing.md }}>
                <Text variant="bodyStrong">{cause}</Text>
                <Text color="textSecondary">{distinguishingSign}</Text>
              </Column>
            ))}
          </ListCard>
        </Section>
      ) : null}
      {turn.followUps.length > 0 && (
        <Section title={SECTION_HEADINGS.followUps}>
          <Row isWrapping>
            {turn.followUps.map((followUpQuestion, index) => (
              <Chip
                key={index}
                label={followUpQuestion}
                tone="primary"
                onPress={() => openEvidenceSheet({ followUpQuestion, kind: 'observation' })}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
