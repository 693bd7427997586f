import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a 48-point touch target, which the platform's Switch does not have on iOS. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const trackStyle = {
    alignItems: isOn ? 'flex-end' : 'flex-start',
    backgroundColor: isOn ? colors.primary : colors.textMuted,
  } as const;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, trackStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: sizes.marker * 2, padding: spacing.xxs, borderRadius: radius.pill },
  thumb: { width: sizes.marker, height: sizes.marker, borderRadius: radius.pill },
});
