import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, shadows, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `list` removes the vertical padding and the gap, for rows that bring their own. */
  variant?: 'content' | 'list';
  onPress?: () => void;
}

export function Card({ variant = 'content', onPress, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    variant === 'content' && styles.content,
    { backgroundColor: colors.surface, borderColor: colors.cardBorder },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    boxShadow: shadows.card,
  },
  content: { paddingVertical: spacing.lg, gap: spacing.sm },
});
