import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

const SELECTED_COLORS = { fill: 'primary', content: 'onPrimary' } as const;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  numberOfLines?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  isSelected,
  numberOfLines,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = isSelected ? SELECTED_COLORS : TONE_COLORS[tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size="sm" color={content} />}
      <Text variant="label" color={content} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
});
