import { NavigationContext } from 'expo-router/react-navigation';
import { use, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a glove-sized target that shows when it is pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const navigation = use(NavigationContext);
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        // The second half of a double tap can arrive after the first has left the screen.
        if (navigation?.isFocused() !== false) onPress?.(event);
      }}
      style={({ pressed }) => [
        { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
        style,
        pressed && { opacity: opacities.pressed },
      ]}
      {...props}
    />
  );
}
