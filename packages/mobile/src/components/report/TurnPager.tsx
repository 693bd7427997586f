import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme/tokens';

interface TurnPagerProps {
  turnIndex: number;
  turnCount: number;
}

export function TurnPager({ turnIndex, turnCount }: TurnPagerProps): ReactElement | null {
  const router = useRouter();
  const { colors } = useTheme();
  if (turnCount === 1) return null;
  const isNewest = turnIndex === turnCount - 1;

  return (
    <Row
      justify="space-between"
      style={{ backgroundColor: colors.surfaceMuted, borderRadius: radius.button }}
    >
      <IconButton
        icon="chevron-back"
        label="Earlier answer"
        color="primary"
        disabled={turnIndex === 0}
        onPress={() => router.setParams({ turn: String(turnIndex - 1) })}
      />
      <Text variant="label" color="textSecondary" isCentered>
        Answer {turnIndex + 1} of {turnCount} · {isNewest ? 'newest' : 'earlier'}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Later answer"
        color="primary"
        disabled={isNewest}
        onPress={() => router.setParams({ turn: String(turnIndex + 1) })}
      />
    </Row>
  );
}
