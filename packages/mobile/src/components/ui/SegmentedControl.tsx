import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import {
  BAR_MAX_FONT_SCALE,
  borderWidths,
  opacities,
  radius,
  shadows,
  spacing,
} from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  selectedColor?: ColorRole;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  selectedColor = 'primary',
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.cardBorder,
    borderWidth: borderWidths.thin,
    boxShadow: shadows.card,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, disabled && styles.disabled]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && selectedStyle]}
        >
          <Text
            variant="label"
            color={option === value ? selectedColor : 'textSecondary'}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xxs, borderRadius: radius.button },
  disabled: { opacity: opacities.disabled },
  segment: { flex: 1, justifyContent: 'center', borderRadius: radius.field },
});
