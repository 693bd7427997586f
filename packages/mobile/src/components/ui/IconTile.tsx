import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon?: IconName;
  /** A custom drawing in place of `icon`. */
  children?: ReactNode;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function IconTile({
  icon,
  children,
  tone = 'primary',
  size = 'md',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[fill] }]}>
      {icon ? <Icon name={icon} size={size === 'lg' ? 'xl' : 'md'} color={content} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.field },
  lg: { width: sizes.illustration, height: sizes.illustration, borderRadius: radius.pill },
});
