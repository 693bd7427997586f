import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/subscription/PaywallScreen';
import { useGoBack } from '@/hooks/useGoBack';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen onClose={useGoBack()} />;
}
