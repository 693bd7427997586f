import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/stores/settings.store';
import { radius } from '@/theme/tokens';

const STEPS_PER_UNIT = 10;

function formatRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}

export function SpeechRateStepper(): ReactElement {
  const { colors } = useTheme();
  const { speechRate, updateSettings } = useAppStore('settings', (state) => state);
  const buttonStyle = [styles.button, { backgroundColor: colors.surfaceMuted }];

  function stepRate(stepCount: 1 | -1): void {
    // Whole steps avoid the rounding error that repeated additions of 0.1 accumulate.
    const rate = (Math.round(speechRate * STEPS_PER_UNIT) + stepCount) / STEPS_PER_UNIT;
    updateSettings({ speechRate: rate });
    AccessibilityInfo.announceForAccessibility(formatRate(rate));
  }

  return (
    <Row>
      <IconButton
        icon="remove"
        label="Slower voice"
        disabled={speechRate <= MIN_SPEECH_RATE}
        onPress={() => stepRate(-1)}
        style={buttonStyle}
      />
      <Text variant="bodyStrong" style={styles.value}>
        {formatRate(speechRate)}
      </Text>
      <IconButton
        icon="add"
        label="Faster voice"
        disabled={speechRate >= MAX_SPEECH_RATE}
        onPress={() => stepRate(1)}
        style={buttonStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.field },
  value: { fontVariant: ['tabular-nums'] },
});
