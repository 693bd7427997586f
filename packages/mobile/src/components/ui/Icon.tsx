import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorRole } from '@/theme/colors';
import { iconSizes } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorRole;
}

/** A decorative glyph. The enclosing control or adjacent text carries the label. */
export function Icon({ name, size = 'md', color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
