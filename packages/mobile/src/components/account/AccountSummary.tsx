import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isProActive } from '@/domain/entitlement';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsSignInExpired } from '@/stores/account.store';

export function AccountSummary({ accessory }: { accessory?: ReactNode }): ReactElement {
  const email = useAppStore('account', (state) => state.user?.email);
  const isPro = useAppStore('account', (state) => isProActive(state.user, new Date()));
  const isExpired = useAppStore('account', selectIsSignInExpired);

  return (
    <Row gap="md">
      <IconTile icon={email ? 'person' : 'log-in-outline'} />
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong" numberOfLines={accessory ? 1 : undefined}>
          {email ?? 'Sign in'}
        </Text>
        {email ? (
          <Row gap="xs" isWrapping>
            {isPro ? <Badge label="Pro" tone="accent" icon="star" /> : <Badge label="Free plan" />}
            {isExpired && <Badge label="Sign-in expired" tone="danger" icon="alert-circle" />}
          </Row>
        ) : (
          <Text variant="caption" color="textMuted">
            Back up your logbook and recover it on any phone
          </Text>
        )}
      </Column>
      {accessory}
    </Row>
  );
}
