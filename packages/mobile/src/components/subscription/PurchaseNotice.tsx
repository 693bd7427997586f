import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { Subscription } from '@/hooks/useSubscription';
import type { PurchaseOutcome } from '@/stores/subscription.store';

const NOTICES: Record<PurchaseOutcome, ComponentProps<typeof Notice>> = {
  active: { tone: 'success', title: 'Pro is active', message: 'This account has Hoistwise Pro.' },
  activation_delayed: {
    tone: 'accent',
    icon: 'time-outline',
    title: 'Activating',
    message: 'Your purchase is safe. Pro starts as soon as Hoistwise can confirm it.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You weren’t charged.' },
  expired: {
    tone: 'neutral',
    title: 'That subscription has ended',
    message: 'Subscribe again to get Pro back. Your logbook is unchanged.',
  },
  nothing_to_restore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no Pro subscription. Check that it’s the one you paid with.',
  },
  pending: {
    tone: 'accent',
    icon: 'time-outline',
    title: 'Waiting for approval',
    message: 'Pro starts once the store approves the payment. You can close this screen.',
  },
  purchase_failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check the payment method in your store account and try again.',
  },
  rejected: {
    tone: 'danger',
    title: 'The purchase couldn’t be verified',
    message: 'Try Restore purchases later. If you were charged, the store can refund it.',
  },
  restore_failed: {
    tone: 'danger',
    title: 'The store didn’t answer',
    message: 'Check your connection and try Restore purchases again.',
  },
};

function selectOutcome({ isActivating, isPro, outcome }: Subscription): PurchaseOutcome | null {
  if (isActivating) return 'activation_delayed';
  // A background resend, an approval or a sign-out can supersede the outcome of the last action.
  if (outcome === 'activation_delayed' || outcome === 'active') return isPro ? 'active' : null;
  return isPro && (outcome === 'pending' || outcome === 'expired') ? 'active' : outcome;
}

export function PurchaseNotice({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement | null {
  const outcome = selectOutcome(subscription);
  return outcome && <Notice isAlert {...NOTICES[outcome]} />;
}
