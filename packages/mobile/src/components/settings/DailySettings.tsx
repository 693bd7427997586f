import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { PermissionOffer } from '@/components/daily/PermissionOffer';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';

import { ControlRow } from './ControlRow';
import { DailyProblemNotice } from './DailyProblemNotice';
import { Toggle } from './Toggle';

export function DailySettings(): ReactElement {
  const { isDark } = useTheme();
  const { TimeField } = useAppContext().services.timePicker;
  const { dailyEnabled, dailyTime, updateSettings } = useAppStore('settings', (state) => state);
  const requestPermission = useAppStore('daily', (state) => state.requestPermission);

  function setEnabled(isEnabled: boolean): void {
    updateSettings({ dailyEnabled: isEnabled });
    if (isEnabled) void requestPermission();
  }

  function setTime(timeOfDay: string): void {
    updateSettings({ dailyTime: timeOfDay });
    void requestPermission();
  }

  return (
    <Section title="Daily" variant="overline">
      <ListCard>
        <ControlRow icon="sunny-outline" title="Daily reminder">
          <Toggle label="Daily reminder" isOn={dailyEnabled} onChange={setEnabled} />
        </ControlRow>
        {dailyEnabled && (
          <ControlRow icon="time-outline" title="Time">
            <TimeField
              value={dailyTime}
              onChange={setTime}
              accessibilityLabel="Daily time"
              isDark={isDark}
              renderButton={(formattedTime, openPicker) => (
                <Button
                  label={formattedTime}
                  aria-label={`Daily time, ${formattedTime}`}
                  variant="secondary"
                  size="md"
                  onPress={openPicker}
                />
              )}
            />
          </ControlRow>
        )}
      </ListCard>
      <PermissionOffer />
      <DailyProblemNotice />
    </Section>
  );
}
