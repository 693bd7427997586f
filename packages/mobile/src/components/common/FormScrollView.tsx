import { NavigationContext } from 'expo-router/react-navigation';
import {
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

import { ScrollIntoViewContext } from '@/hooks/useAlertMessage';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, sizes, spacing } from '@/theme/tokens';

/** Room under the focused field for its error or its microphone button. */
const FIELD_CLEARANCE = sizes.primaryButton + spacing.lg;

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
  /** Draws a line along the bottom edge while the content overflows, to set off a footer. */
  hasDivider?: boolean;
}

/** Keeps the focused field above the keyboard, which iOS does not do, and new errors in sight. */
export function FormScrollView({
  scrollRef,
  hasDivider,
  ...props
}: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const scrollOffset = useRef(0);
  const navigation = use(NavigationContext);
  const isAnimated = !useReduceMotion();
  const { colors } = useTheme();
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - frameHeight > spacing.lg;

  const scrollIntoView = useCallback(
    (view: Pick<View, 'measureInWindow'> | null, clearance: number = spacing.sm) => {
      if (navigation?.isFocused() === false) return;
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        view?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
          const overflow = viewTop + viewHeight + clearance - (top + height);
          // When the view does not fit, its top edge takes priority.
          const distance = Math.min(Math.max(overflow, 0), viewTop - spacing.sm - top);
          if (distance === 0) return;
          const y = Math.max(0, scrollOffset.current + distance);
          ref.current?.scrollTo({ y, animated: isAnimated });
        });
      });
    },
    [isAnimated, navigation, ref],
  );

  const scrollToFocusedField = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    scrollIntoView(TextInput.State.currentlyFocusedInput(), FIELD_CLEARANCE);
  }, [scrollIntoView]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={(event) => {
          setFrameHeight(event.nativeEvent.layout.height);
          // Android shrinks this view after keyboardDidShow, not before it.
          scrollToFocusedField();
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        // Focus bubbles from a field. Moving between two fields raises no keyboard event.
        onFocus={scrollToFocusedField}
        {...props}
      />
      {hasDivider && (
        <View
          style={{
            height: borderWidths.thin,
            backgroundColor: isOverflowing ? colors.divider : undefined,
          }}
        />
      )}
    </ScrollIntoViewContext>
  );
}
