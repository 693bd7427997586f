import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining width of an enclosing Row. */
  isFlexible?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'sm', isFlexible, style, ...props }: ColumnProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}
