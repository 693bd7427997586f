import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import { radius, sizes } from '@/theme/tokens';

const VARIANT_COLORS = {
  primary: { fill: 'primaryMuted', content: 'primary' },
  muted: { fill: 'surfaceMuted', content: 'textMuted' },
  danger: { fill: 'danger', content: 'onStatus' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  variant: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  onPress: () => void;
}

export function RoundButton({ icon, label, variant, ...props }: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }]}
      {...props}
    >
      <Icon name={icon} size="lg" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.primaryButton,
    height: sizes.primaryButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
