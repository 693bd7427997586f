import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { REFUSAL_REMINDER, REFUSAL_TITLE } from '@/domain/labels';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRefusalEdit } from '@/hooks/useRefusalEdit';
import { spacing } from '@/theme/tokens';

import type { TurnProps } from './TurnProps';

const SAFE_QUESTIONS = [
  'How do I find the open contact with a meter?',
  'What could be tripping this safety device?',
];

export function RefusalCard({ session, turn }: TurnProps): ReactElement {
  const { editQuestion } = useRefusalEdit(session, turn);
  useAnnouncement(REFUSAL_TITLE);

  return (
    <>
      <Card style={{ alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl }}>
        <IconTile icon="hand-left" tone="accent" size="lg" />
        <Text variant="overline" color="accent" role="heading">
          Refused
        </Text>
        <Text variant="headline" isCentered>
          {REFUSAL_TITLE}
        </Text>
        <Text color="textSecondary" isCentered>
          {REFUSAL_REMINDER}
        </Text>
      </Card>
      <Section title="Ask this instead">
        <Row isWrapping>
          {SAFE_QUESTIONS.map((question) => (
            <Chip
              key={question}
              label={question}
              tone="primary"
              onPress={() => editQuestion(question)}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}
