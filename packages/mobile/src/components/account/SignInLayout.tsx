import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IndigoScreen } from '@/components/common/IndigoScreen';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme/tokens';

interface SignInLayoutProps {
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of both steps. It is compact, so that the field fits above a small phone's keyboard. */
export function SignInLayout({
  title,
  description,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  const goBack = useGoBack();
  const isOnline = useAppStore('device', (state) => state.isOnline);

  return (
    <IndigoScreen footer={footer}>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={goBack} style={styles.closeButton} />
        </Row>
        <Text color="textSecondary">{description}</Text>
      </Column>
      {!isOnline && (
        <Notice
          tone="accent"
          icon="cloud-offline-outline"
          message="Signing in needs internet. Your logbook still works."
        />
      )}
      {children}
    </IndigoScreen>
  );
}

const styles = StyleSheet.create({ closeButton: { marginRight: -spacing.sm } });
