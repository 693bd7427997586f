import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

interface ControlRowProps {
  icon: IconName;
  title: string;
  children?: ReactNode;
}

/** A titled control. Unlike in ListRow, the control wraps below a title that needs the width. */
export function ControlRow({ icon, title, children }: ControlRowProps): ReactElement {
  return (
    <Row gap="xs" justify="flex-end" isWrapping style={styles.row}>
      <Row gap="md" style={styles.title}>
        <Icon name={icon} color="primary" />
        <Text>{title}</Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
});
