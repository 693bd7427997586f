import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';

/** Says why the Daily notification does not match the settings, when it does not. */
export function DailyProblemNotice(): ReactElement | null {
  const { notifications, errorReporter } = useAppContext().services;
  const dailyEnabled = useAppStore('settings', (state) => state.dailyEnabled);
  const daily = useAppStore('daily', (state) => state);

  if (daily.hasScheduleError) {
    return (
      <Notice
        tone="danger"
        message="Your settings are saved, but the reminder couldn’t be updated."
      >
        <Button
          label="Try again"
          variant="outline"
          size="md"
          onPress={() => void daily.rescheduleNotifications()}
        />
      </Notice>
    );
  }
  if (!dailyEnabled || daily.permission !== 'denied') return null;
  return (
    <Notice
      tone="accent"
      icon="notifications-off-outline"
      message="Notifications are off for Hoistwise. The Daily still appears on the Console."
    >
      <Button
        label="Open phone settings"
        variant="outline"
        size="md"
        onPress={() => void notifications.openSystemSettings().catch(errorReporter.reportError)}
      />
    </Notice>
  );
}
