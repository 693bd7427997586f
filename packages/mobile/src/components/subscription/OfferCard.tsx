import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatPrice, formatTrial, type Offer } from '@/domain/offer';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths } from '@/theme/tokens';

interface OfferCardProps {
  offerQuery: UseQueryResult<Offer | null>;
  isOnline: boolean;
}

export function OfferCard({ offerQuery, isOnline }: OfferCardProps): ReactElement {
  const { colors } = useTheme();
  const { data: offer, isFetching, refetch } = offerQuery;

  if (!isOnline) {
    return (
      <Notice
        tone="accent"
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Connect to subscribe or restore. Your logbook still works."
      />
    );
  }
  if (!offer && isFetching) return <LoadingState message="Getting the price from the store…" />;
  if (!offer) {
    return (
      <Notice
        tone="accent"
        title="Pro isn’t available right now"
        message="The store didn’t send a price. Check that this phone is signed in to the store."
      >
        <Button label="Try again" variant="outline" size="md" onPress={() => void refetch()} />
      </Notice>
    );
  }
  return (
    <Card accessible style={{ borderColor: colors.accent, borderWidth: borderWidths.thick }}>
      <Row gap="md">
        <Column gap="xxs" isFlexible>
          <Text variant="section">{formatPrice(offer)}</Text>
          <Text>{formatTrial(offer)}</Text>
        </Column>
        <Icon name="checkmark-circle" size="lg" color="accent" />
      </Row>
    </Card>
  );
}
