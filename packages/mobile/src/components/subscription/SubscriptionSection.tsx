import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useSubscription } from '@/hooks/useSubscription';
import { useTheme } from '@/hooks/useTheme';

import { PurchaseNotice } from './PurchaseNotice';

function describePlan(isPro: boolean, expiresAt: string | null | undefined): string {
  if (!expiresAt) return 'Unlimited diagnoses, how-tos and calculations';
  const date = format(expiresAt, 'MMM d, yyyy');
  return isPro ? `Active through ${date}` : `Ended ${date}`;
}

export function SubscriptionSection(): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const { billing } = useAppContext().services;
  const subscription = useSubscription();
  const { openLink, hasFailed } = useOpenLink();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const expiresAt = useAppStore('account', (state) => state.user?.proExpiresAt);
  const { isPro, runningAction, runAction } = subscription;

  return (
    <Section title="Subscription" variant="overline">
      <ListCard>
        <ListRow
          icon={isPro ? 'checkmark-circle' : 'infinite'}
          title={isPro ? 'Hoistwise Pro' : 'Get Hoistwise Pro'}
          subtitle={describePlan(isPro, expiresAt)}
          onPress={isPro ? undefined : () => router.navigate('/paywall')}
        />
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          onPress={() => openLink(() => billing.openSubscriptionManagement())}
        />
        <ListRow
          icon="refresh"
          title="Restore purchases"
          subtitle={isOnline ? undefined : 'Needs internet'}
          accessory={runningAction && <ActivityIndicator color={colors.primary} aria-hidden />}
          disabled={!isOnline || !!runningAction}
          onPress={() => void runAction('restorePurchases')}
        />
      </ListCard>
      <PurchaseNotice subscription={subscription} />
      {hasFailed && (
        <Notice
          tone="danger"
          message="The store didn’t open. Find Hoistwise under Subscriptions in your store account."
        />
      )}
    </Section>
  );
}
