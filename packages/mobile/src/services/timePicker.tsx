import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { createTimeOnlyDate, formatTimeOfDay, localizeTimeOfDay } from '@/domain/timeOfDay';

export interface TimeFieldProps {
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  isDark: boolean;
  /** Renders the control that opens the picker on Android, where the picker is a dialog. */
  renderButton(formattedTime: string, openPicker: () => void): ReactElement;
}

export interface TimePicker {
  TimeField: ComponentType<TimeFieldProps>;
}

function IosTimeField({
  value,
  onChange,
  accessibilityLabel,
  isDark,
}: TimeFieldProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={createTimeOnlyDate(value)}
      onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
      accessibilityLabel={accessibilityLabel}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

function AndroidTimeField({ value, onChange, renderButton }: TimeFieldProps): ReactElement {
  return renderButton(localizeTimeOfDay(value), () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createTimeOnlyDate(value),
      onValueChange: (_event, date) => onChange(formatTimeOfDay(date)),
    }),
  );
}

export function createDeviceTimePicker(): TimePicker {
  return { TimeField: Platform.OS === 'android' ? AndroidTimeField : IosTimeField };
}
