import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGoBack } from '@/hooks/useGoBack';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { useTheme } from '@/hooks/useTheme';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '@/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { StorageErrorBanner } from './StorageErrorBanner';

interface SheetProps {
  title: string;
  /** A full-width strip under the title. */
  banner?: ReactNode;
  /** The primary actions. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet: the content of a route that the root layout presents as a transparent modal. */
export function Sheet({ title, banner, footer, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { dragGesture, offsetStyle } = useSheetMotion(goBack);

  // KeyboardAvoidingView ignores a keyboard that the screen beneath had already opened.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={goBack}
        style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={goBack}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.cardBorder },
          { paddingBottom: insets.bottom + spacing.md },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row justify="space-between" style={styles.header}>
              <Text variant="headline" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={goBack} />
            </Row>
          </View>
        </GestureDetector>
        {banner}
        <StorageErrorBanner />
        <FormScrollView hasDivider={!!footer} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
