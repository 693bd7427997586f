import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IndigoScreen } from '@/components/common/IndigoScreen';
import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseOnPro } from '@/hooks/useCloseOnPro';
import { useSubscription } from '@/hooks/useSubscription';
import { spacing } from '@/theme/tokens';

import { ProSummary } from './ProSummary';
import { PurchaseForm } from './PurchaseForm';

/** The screen that opened the Paywall continues its request after `onClose`. */
export function PaywallScreen({ onClose }: { onClose: () => void }): ReactElement {
  const subscription = useSubscription();
  const { isPro } = subscription;
  useCloseOnPro(isPro, onClose);

  return (
    <IndigoScreen footer={isPro ? <Button label="Continue" onPress={onClose} /> : undefined}>
      <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
      <ProSummary />
      {isPro ? (
        <Notice tone="success" title="Pro is active" message="Ask as much as the job needs." />
      ) : (
        <PurchaseForm subscription={subscription} />
      )}
    </IndigoScreen>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginRight: -spacing.sm,
    marginBottom: -spacing.xl,
    zIndex: 1,
  },
});
