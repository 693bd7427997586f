import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useAppStore } from '@/hooks/useAppStore';

import { AccountSummary } from './AccountSummary';

/** The Settings row that opens Account, or Sign-in when signed out. */
export function AccountCard(): ReactElement {
  const router = useRouter();
  const hasUser = useAppStore('account', (state) => state.user !== null);

  return (
    <Card onPress={() => router.navigate(hasUser ? '/account' : '/sign-in')}>
      <AccountSummary accessory={<Icon name="chevron-forward" size="sm" color="textMuted" />} />
    </Card>
  );
}
