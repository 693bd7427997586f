import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { spacing } from '@/theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is absent or failed to load. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="lg" />
      <Text variant="section" role="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
