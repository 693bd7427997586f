import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IndigoScreen } from '@/components/common/IndigoScreen';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowSize } from '@/hooks/useWindowSize';
import { spacing } from '@/theme/tokens';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  description: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  icon,
  title,
  description,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  const goBack = useGoBack();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  // In a short window, the icon would push the field under the keyboard.
  const hasIcon = !useWindowSize().isShort;

  return (
    <IndigoScreen footer={footer}>
      <Column gap="xs">
        <Row align={hasIcon ? 'flex-start' : 'center'}>
          <Column gap="lg" isFlexible>
            {hasIcon && <IconTile icon={icon} tone="accent" size="lg" />}
            <Text variant="title" role="heading">
              {title}
            </Text>
          </Column>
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
