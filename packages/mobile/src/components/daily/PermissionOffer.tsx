import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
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
      icon="notifications-outline"
      message={`Allow notifications to get the Daily at ${localizeTimeOfDay(dailyTime)}.`}
    >
      <Button
        label="Allow notifications"
        variant="outline"
        size="md"
        onPress={() => void requestPermission()}
      />
      {isDismissible && (
        <Button
          label="No thanks"
          variant="ghost"
          size="md"
          onPress={() => updateSettings({ dailyEnabled: false })}
        />
      )}
    </Notice>
  );
}
