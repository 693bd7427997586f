import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, spacing } from '@/theme/tokens';

/** The answer to a first check. It is not rendered until Reveal, so a screen reader skips it too. */
export function DailyAnswer({ date, answer }: { date: string; answer: string }): ReactElement {
  const { colors } = useTheme();
  const isRevealed = useAppStore('daily', (state) => state.revealedDates.includes(date));
  const revealAnswer = useAppStore('daily', (state) => state.revealAnswer);

  function handleReveal(): void {
    revealAnswer(date);
    AccessibilityInfo.announceForAccessibility(answer);
  }

  if (isRevealed) {
    return (
      <Card>
        <Text variant="overline" color="accent" role="heading">
          Answer
        </Text>
        <Text>{answer}</Text>
      </Card>
    );
  }
  return (
    <Column gap="md" style={[styles.placeholder, { borderColor: colors.border }]}>
      <IconTile icon="eye-off-outline" />
      <Text color="textSecondary" isCentered>
        Think it through before you look.
      </Text>
      <Button label="Reveal" onPress={handleReveal} style={styles.button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    borderWidth: borderWidths.thick,
    borderStyle: 'dashed',
  },
  button: { alignSelf: 'stretch' },
});
