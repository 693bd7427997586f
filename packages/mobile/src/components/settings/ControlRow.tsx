import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

interface ControlRowProps {
  icon: IconName;
  title: string;
  /** Extends the touch target of a small control to its title. */
  onTitlePress?: () => void;
  children?: ReactNode;
}

/** A titled control. Unlike in ListRow, the control wraps below a title that needs the width. */
export function ControlRow({ icon, title, onTitlePress, children }: ControlRowProps): ReactElement {
  return (
    <Row gap="xs" justify="flex-end" isWrapping style={styles.row}>
      <Pressable accessible={false} tabIndex={-1} onPress={onTitlePress} style={styles.title}>
        <Icon name={icon} color="primary" />
        <Text>{title}</Text>
      </Pressable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  title: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
