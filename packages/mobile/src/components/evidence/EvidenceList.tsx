import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatEvidenceValue, getEvidenceTitle, removeEvidence } from '@/domain/evidence';
import type { Evidence } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { spacing } from '@/theme/tokens';

export const EVIDENCE_ICONS = { observation: 'eye', measurement: 'speedometer' } as const;

interface EvidenceListProps {
  title: string;
  evidence: Evidence[];
  /** Adds a Remove button to each item. */
  isEditable?: boolean;
}

export function EvidenceList({
  title,
  evidence,
  isEditable,
}: EvidenceListProps): ReactElement | null {
  const updateSession = useAppStore('logbook', (state) => state.updateSession);
  if (evidence.length === 0) return null;

  return (
    <Section title={title} variant="overline">
      <ListCard>
        {evidence.map((item) => (
          <Row key={item.id} gap="md" style={{ paddingVertical: spacing.sm }}>
            <Icon name={EVIDENCE_ICONS[item.kind]} color="accent" />
            <Column gap="xxs" isFlexible>
              <Text variant="label" color="textSecondary">
                {getEvidenceTitle(item)}
              </Text>
              <Text variant={item.kind === 'measurement' ? 'section' : 'body'}>
                {formatEvidenceValue(item)}
              </Text>
            </Column>
            {isEditable && (
              <IconButton
                icon="trash-outline"
                label={`Remove ${getEvidenceTitle(item)}`}
                color="textMuted"
                onPress={() =>
                  updateSession(item.sessionId, (session) => removeEvidence(session, item.id))
                }
              />
            )}
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
