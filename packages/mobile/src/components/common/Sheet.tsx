import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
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

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={goBack}
        style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
      />
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={goBack}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, borderColor: colors.cardBorder },
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="headline" role="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={goBack} />
        </Row>
        {banner}
        <StorageErrorBanner />
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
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
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
