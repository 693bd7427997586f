import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { AccountSummary } from '@/components/account/AccountSummary';
import { ExpiredSignInNotice } from '@/components/account/ExpiredSignInNotice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { Card } from '@/components/ui/Card';
import { useAppStore } from '@/hooks/useAppStore';

export default function AccountScreen(): ReactElement {
  const router = useRouter();
  const hasUser = useAppStore('account', (state) => state.user !== null);

  useFocusEffect(
    useCallback(() => {
      if (!hasUser) router.dismissTo('/settings');
    }, [hasUser, router]),
  );

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      {hasUser && (
        <>
          <Card>
            <AccountSummary />
          </Card>
          <ExpiredSignInNotice />
          <SubscriptionSection />
          <AccountActions />
        </>
      )}
    </Screen>
  );
}
