import type { ReactElement } from 'react';
import Animated, { FadeIn, FadeInDown, ReduceMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getSectionHeading } from '@/domain/labels';
import type { AnswerLine, RequestKind } from '@/domain/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { spacing } from '@/theme/tokens';

// A fade is the reduced form of motion, so Reanimated must not skip it.
const FADE = FadeIn.reduceMotion(ReduceMotion.Never);

interface StreamedLinesProps {
  kind: RequestKind;
  lines: AnswerLine[];
}

export function StreamedLines({ kind, lines }: StreamedLinesProps): ReactElement {
  const entering = useReduceMotion() ? FADE : FadeInDown;
  useAnnouncement(lines[0]?.text);

  return (
    <Card testID="streamed-lines">
      {lines.map(({ section, text }, index) => {
        const sectionStartIndex = lines.findIndex((line) => line.section === section);
        const isLead = section === 'likelyCause';
        return (
          <Animated.View key={index} entering={entering} style={{ gap: spacing.xs }}>
            {index === sectionStartIndex && (
              <Text
                variant="overline"
                color={isLead || section === 'safetyNote' ? 'accent' : 'textMuted'}
                role="heading"
                style={index > 0 && { marginTop: spacing.xs }}
              >
                {getSectionHeading(section, kind)}
              </Text>
            )}
            <Row align="flex-start">
              {section === 'checks' && (
                <Text variant="bodyStrong" color="textMuted" style={{ flexShrink: 0 }}>
                  {index - sectionStartIndex + 1}
                </Text>
              )}
              <Text variant={isLead ? 'section' : 'body'}>{text}</Text>
            </Row>
          </Animated.View>
        );
      })}
    </Card>
  );
}
