import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatRecordingTime } from '@/domain/dictation';
import { LIMITS } from '@/domain/limits';
import { useTheme } from '@/hooks/useTheme';
import { BAR_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

const SEGMENT_COUNT = 20;
const TIME_LIMIT = formatRecordingTime(LIMITS.AUDIO_SECONDS * 1000);

interface RecordingMeterProps {
  /** In [0, 1]. */
  level: number;
  durationMs: number;
}

/** The segments light up in place, so the meter also suits reduce motion. */
export function RecordingMeter({ level, durationMs }: RecordingMeterProps): ReactElement {
  const { colors } = useTheme();
  // The auto-lock would otherwise end a long recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const litSegmentCount = Math.round(level * SEGMENT_COUNT);

  return (
    <Column gap="xs" isFlexible>
      <Row justify="space-between" isWrapping gap="xxs">
        <Text variant="captionStrong" color="danger" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          Recording
        </Text>
        <Text
          role="timer"
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.timer}
        >
          {formatRecordingTime(durationMs)} / {TIME_LIMIT}
        </Text>
      </Row>
      <Row gap="xxs" testID="level-meter" aria-hidden>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < litSegmentCount ? colors.primary : colors.border },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
  segment: { flex: 1, height: spacing.lg, borderRadius: spacing.xxs },
});
