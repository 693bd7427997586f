import type { ReactElement, ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { borderWidths, spacing } from '@/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { StorageErrorBanner } from './StorageErrorBanner';

interface ScreenProps {
  /** Without a header, the screen itself keeps clear of the status bar. */
  header?: ReactNode;
  /** The primary actions. They stay above the keyboard. */
  footer?: ReactNode;
  /** Gives the footer a surface of its own, like a toolbar. */
  isFooterRaised?: boolean;
  /** Set on tab screens, where the tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** Set to false when `children` bring their own scrolling list. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isFooterRaised = false,
  isTab = false,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const raisedStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: borderWidths.thin,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer needs no padding for it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header ?? <View style={{ height: insets.top }} />}
      <StorageErrorBanner />
      {isScrollable ? (
        <FormScrollView
          scrollRef={scrollRef}
          hasDivider={!!footer && !isFooterRaised}
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: spacing.lg + bottomInset },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: spacing.md + bottomInset },
            isFooterRaised && raisedStyle,
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
