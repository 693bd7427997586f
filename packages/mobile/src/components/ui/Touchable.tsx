import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a glove-sized target that shows when it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
        style,
        pressed && { opacity: opacities.pressed },
      ]}
      {...props}
    />
  );
}
