import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS, type Tone } from '@/components/ui/tones';
import { useAlertMessage } from '@/hooks/useAlertMessage';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle',
  accent: 'warning',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Announces the notice and scrolls it into view. The default is true for the `danger` tone. */
  isAlert?: boolean;
  icon?: IconName;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  isAlert = tone === 'danger',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const ref = useAlertMessage(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <Column
      ref={ref}
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={content} />
        <Column gap="xxs" isFlexible>
          {title && (
            <Text variant="bodyStrong" color={content}>
              {title}
            </Text>
          )}
          <Text color={content}>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.button },
});
