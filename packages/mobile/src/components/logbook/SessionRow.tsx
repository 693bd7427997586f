import { router } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Session } from '@/domain/session';
import { getSessionHref } from '@/hooks/routes';
import { useSessionDeletion } from '@/hooks/useSessionDeletion';
import { useTheme } from '@/hooks/useTheme';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '@/theme/tokens';

import { SessionCard } from './SessionCard';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A Logbook row. Delete is behind a swipe, a screen-reader action and the session's own screen. */
export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const { colors } = useTheme();
  const deleteSession = useSessionDeletion();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedSessionId, setSwipedSessionId] = useState<string | null>(null);
  const isSwiped = swipedSessionId === session.id;

  // The list reuses this row for another session, which must not inherit an open Delete.
  useEffect(() => {
    if (swipedSessionId !== null && !isSwiped) swipeable.current?.close();
  }, [swipedSessionId, isSwiped]);

  async function confirmDeletion(): Promise<void> {
    if (!(await deleteSession(session))) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedSessionId(session.id)}
      onSwipeableClose={() => setSwipedSessionId(null)}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isSwiped}
          disabled={!isSwiped}
          onPress={() => void confirmDeletion()}
          style={[styles.action, { backgroundColor: colors.danger }]}
        >
          <Icon name="trash" color="onStatus" />
          <Text variant="captionStrong" color="onStatus" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            Delete
          </Text>
        </Touchable>
      )}
    >
      <SessionCard
        session={session}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => void confirmDeletion()}
        onPress={() => !isSwiped && router.navigate(getSessionHref(session.id))}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
  },
});
