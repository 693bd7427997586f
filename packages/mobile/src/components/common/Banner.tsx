import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { indigoTheme, ThemeContext } from '@/theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

interface BannerProps {
  icon: IconName;
  message: string;
  fill: 'accent' | 'danger';
  action?: ReactNode;
}

/** A full-width strip under the header, for a condition that affects the whole app. */
export function Banner({ icon, message, fill, action }: BannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <ThemeContext value={indigoTheme}>
      <Row role="alert" style={[styles.banner, { backgroundColor: indigoTheme.colors[fill] }]}>
        <Icon name={icon} size="sm" color="onStatus" />
        <Text
          variant="captionStrong"
          color="onStatus"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action}
      </Row>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
});
