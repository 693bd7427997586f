import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { getEntitlement, type Entitlement } from '@/domain/entitlement';
import { useAppStore } from '@/hooks/useAppStore';

const ENTITLEMENT_LABELS: Record<Entitlement, string> = {
  pro: 'PRO',
  free: '1 free diagnosis',
  none: 'Get Pro',
};

export function EntitlementBadge(): ReactElement {
  const router = useRouter();
  const entitlement = useAppStore('account', (state) => getEntitlement(state, new Date()));
  const badge = <Badge label={ENTITLEMENT_LABELS[entitlement]} tone="accent" />;
  if (entitlement === 'pro') return badge;
  return (
    <Touchable onPress={() => router.navigate('/paywall')} style={{ justifyContent: 'center' }}>
      {badge}
    </Touchable>
  );
}
