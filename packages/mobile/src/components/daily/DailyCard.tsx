import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getDailyItem, getHeading, getHeadline } from '@/domain/daily/items';
import { useToday } from '@/hooks/useToday';
import { useWindowSize } from '@/hooks/useWindowSize';
import { spacing } from '@/theme/tokens';

export function DailyCard(): ReactElement {
  const router = useRouter();
  const item = getDailyItem(useToday());
  // In a short window, the full card would push the question field off the screen.
  const { isShort } = useWindowSize();

  return (
    <Card
      onPress={() => router.navigate(`/daily/${item.date}`)}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <Row gap="md">
        {isShort ? <Icon name="sunny" color="accent" /> : <IconTile icon="sunny" tone="accent" />}
        <Column gap="xxs" isFlexible>
          <Text variant="overline" color="accent">
            {getHeading(item)}
          </Text>
          <Text variant="label" numberOfLines={isShort ? 1 : 3}>
            {getHeadline(item)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="sm" color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  shortCard: { justifyContent: 'center', paddingVertical: spacing.xs },
});
