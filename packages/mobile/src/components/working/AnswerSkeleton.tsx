import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { KIND_TEXT } from '@/domain/labels';
import type { RequestKind } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

const LINE_WIDTHS = ['100%', '64%'] as const;

/** Marks where the answer will appear, until its first line arrives. */
export function AnswerSkeleton({ kind }: { kind: RequestKind }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card aria-hidden>
      <Text variant="overline" color="textMuted">
        {KIND_TEXT[kind].leadHeading}
      </Text>
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width, backgroundColor: colors.divider }]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { height: spacing.lg, borderRadius: radius.sm } });
