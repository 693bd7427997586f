import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

/** Room under the focused field for its error or its microphone button. */
const FIELD_CLEARANCE = sizes.primaryButton + spacing.lg;

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** Scrolls the focused field into the space that the keyboard leaves. iOS does not do it itself. */
export function FormScrollView({ scrollRef, ...props }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const scrollOffset = useRef(0);
  const navigation = use(NavigationContext);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (navigation?.isFocused() === false) return;
      const input = TextInput.State.currentlyFocusedInput();
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const hiddenHeight = inputTop + inputHeight + FIELD_CLEARANCE - (viewTop + viewHeight);
          const distance = Math.min(hiddenHeight, inputTop - viewTop);
          if (distance > 0) ref.current?.scrollTo({ y: scrollOffset.current + distance });
        });
      });
    });
    return () => subscription.remove();
  }, [navigation, ref]);

  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
