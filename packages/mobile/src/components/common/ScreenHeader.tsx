import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { indigoTheme, ThemeContext } from '@/theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A `tab` header has a large title; a `stack` header has a back button. */
  variant?: 'tab' | 'stack';
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  accessory,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };

  return (
    <ThemeContext value={indigoTheme}>
      <View style={{ paddingTop: insets.top, backgroundColor: indigoTheme.colors.background }}>
        <Row gap="xs" style={styles.bar}>
          {variant === 'stack' && (
            <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.back} />
          )}
          <View style={styles.titles}>
            <Text
              variant={variant === 'tab' ? 'title' : 'section'}
              role="heading"
              allowFontScaling={variant === 'stack'}
              {...textProps}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" {...textProps}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {accessory}
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.tabBar, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
