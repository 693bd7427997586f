import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/tokens';

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message} />
      <Text color="textSecondary" isCentered aria-hidden>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
