import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import { BAR_MAX_FONT_SCALE, borderWidths, radius, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorRole;
  fill?: ColorRole;
  outline?: ColorRole;
}

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'onPrimaryMuted', fill: 'primaryMuted' },
  danger: { content: 'onDangerMuted', fill: 'dangerMuted' },
  outline: { content: 'text', fill: 'background', outline: 'border' },
  ghost: { content: 'primary' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'md' | 'lg';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'lg',
  icon,
  trailingIcon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const disabledFill = enabledColors.outline ? undefined : enabledColors.fill && 'surfaceMuted';
  const { content, fill, outline }: ButtonColors = disabled
    ? { ...enabledColors, content: 'textMuted', fill: disabledFill }
    : enabledColors;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        size === 'lg' && styles.large,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: borderWidths.thin, borderColor: colors[outline] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <Text
        variant={size === 'lg' ? 'button' : 'bodyStrong'}
        color={content}
        isCentered
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: sizes.primaryButton },
});
