import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatRenewalTerms } from '@/domain/offer';
import { useAppStore } from '@/hooks/useAppStore';
import { useOffer } from '@/hooks/useOffer';
import type { Subscription } from '@/hooks/useSubscription';

import { LegalLinks } from './LegalLinks';
import { OfferCard } from './OfferCard';
import { PurchaseNotice } from './PurchaseNotice';

export function PurchaseForm({ subscription }: { subscription: Subscription }): ReactElement {
  const router = useRouter();
  const offerQuery = useOffer();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const isSignedIn = useAppStore('account', (state) => !!state.token);
  const { isActivating, runningAction, runAction } = subscription;
  const isPurchasing = runningAction === 'purchaseSubscription';
  const isRestoring = runningAction === 'restorePurchases';

  return (
    <>
      {!isActivating && <OfferCard offerQuery={offerQuery} isOnline={isOnline} />}
      <PurchaseNotice subscription={subscription} />
      <Column gap="xs" style={styles.actions}>
        {isActivating ? (
          <Button
            label={runningAction ? 'Confirming…' : 'Try again'}
            isLoading={!!runningAction}
            disabled={!isOnline}
            onPress={() => void runAction('resendPurchase')}
          />
        ) : (
          <Button
            label={isPurchasing ? 'Purchasing…' : 'Subscribe'}
            isLoading={isPurchasing}
            disabled={!isOnline || !offerQuery.data || isRestoring}
            onPress={() => void runAction('purchaseSubscription')}
          />
        )}
        <Row justify="space-evenly" isWrapping>
          <Button
            label="Restore purchases"
            variant="ghost"
            size="md"
            isLoading={isRestoring}
            disabled={!isOnline || isPurchasing}
            onPress={() => void runAction('restorePurchases')}
          />
          {!isSignedIn && (
            <Button
              label="Sign in"
              variant="ghost"
              size="md"
              disabled={!isOnline}
              onPress={() => router.navigate('/sign-in')}
            />
          )}
        </Row>
        <View>
          {offerQuery.data && (
            <Text variant="caption" color="textMuted" isCentered>
              {formatRenewalTerms(offerQuery.data)}
            </Text>
          )}
          <LegalLinks />
        </View>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });
