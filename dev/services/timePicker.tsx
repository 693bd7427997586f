import type { ReactElement } from 'react';

import type { TimeFieldProps, TimePicker } from '@/services/timePicker';

function BrowserTimeField({
  value,
  onChange,
  accessibilityLabel,
  isDark,
}: TimeFieldProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      // The value is empty while the time is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 48,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '600 16px -apple-system, Roboto, Arial, sans-serif',
        colorScheme: isDark ? 'dark' : 'light',
        color: isDark ? '#F1F5F9' : '#0F172A',
        background: isDark ? '#273449' : '#EEF2F7',
      }}
    />
  );
}

export function createFakeTimePicker(): TimePicker {
  return { TimeField: BrowserTimeField };
}
