import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Logbook } from '@/components/logbook/Logbook';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Button } from '@/components/ui/Button';
import { shadows, spacing } from '@/theme/tokens';

export default function LogbookScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen
      isTab
      isScrollable={false}
      header={<ScreenHeader variant="tab" title="Logbook" accessory={<SyncIndicator />} />}
    >
      <Logbook />
      <Button
        label="Log a job"
        icon="add"
        onPress={() => router.navigate('/log-job')}
        style={styles.floatingButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    // Centered, because a swiped row shows Delete at the right edge.
    alignSelf: 'center',
    bottom: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    boxShadow: shadows.floating,
  },
});
