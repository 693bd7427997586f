import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { localizeTimeOfDay } from '@/domain/timeOfDay';
import { useAppStore } from '@/hooks/useAppStore';

/** Explains the notification before the system prompt, which iOS shows only once. */
export function PermissionOffer({
  isDismissible,
}: {
  isDismissible?: boolean;
}): ReactElement | null {
  const { dailyEnabled, dailyTime, updateSettings } = useAppStore('settings', (state) => state);
  const { permission, requestPermission } = useAppStore('daily', (state) => state);
  if (!dailyEnabled || permission !== 'unrequested') return null;

  return (
    <Notice
      tone="primary"
      icon="notifications-outline"
      message={`Get the Daily at ${localizeTimeOfDay(dailyTime)}.`}
    >
      <Row isWrapping>
        <Button
          label="Allow notifications"
          variant="outline"
          size="md"
          onPress={() => void requestPermission()}
          style={styles.button}
        />
        {isDismissible && (
          <Button
            label="No thanks"
            variant="ghost"
            size="md"
            onPress={() => updateSettings({ dailyEnabled: false })}
            style={styles.button}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
