import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { useSyncStatus, type SyncStatusKind } from '@/hooks/useSyncStatus';
import type { ColorRole } from '@/theme/colors';
import { BAR_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

const APPEARANCES: Record<SyncStatusKind, { label: string; icon: IconName; color: ColorRole }> = {
  signedOut: { label: 'Sign in to sync', icon: 'cloud-outline', color: 'textSecondary' },
  tokenRefused: { label: 'Sync paused', icon: 'lock-closed-outline', color: 'accent' },
  offline: { label: 'Offline', icon: 'cloud-offline-outline', color: 'textSecondary' },
  syncing: { label: 'Syncing', icon: 'sync-outline', color: 'textSecondary' },
  failed: { label: 'Sync failed', icon: 'warning-outline', color: 'accent' },
  pending: { label: '', icon: 'cloud-upload-outline', color: 'textSecondary' },
  synced: { label: 'Synced', icon: 'cloud-done-outline', color: 'textSecondary' },
};

/** The sync state in the Logbook's header. `SyncNotice` explains a failure. */
export function SyncIndicator(): ReactElement {
  const router = useRouter();
  const { kind, pendingCount } = useSyncStatus();
  const syncNow = useAppStore('sync', (state) => state.syncNow);
  const { label, icon, color } = APPEARANCES[kind];
  const needsSignIn = kind === 'signedOut' || kind === 'tokenRefused';
  const hasCount = pendingCount > 0 && kind !== 'syncing';
  const lines = [label, hasCount ? `${pendingCount} pending` : ''].filter(Boolean);

  return (
    <Touchable
      aria-label={lines.join(', ')}
      accessibilityHint={needsSignIn ? 'Opens sign-in' : 'Syncs your logbook now'}
      onPress={() => (needsSignIn ? router.navigate('/sign-in') : void syncNow())}
      style={styles.indicator}
    >
      <Icon name={icon} size="sm" color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {lines.join('\n')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '45%' },
});
