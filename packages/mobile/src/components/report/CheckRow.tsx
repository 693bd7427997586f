import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHECK_RESULT_LABELS } from '@/domain/labels';
import type { Check } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, sizes, spacing } from '@/theme/tokens';

const RESULT_OPTIONS = [
  { result: 'normal', icon: 'checkmark-circle', tone: 'success' },
  { result: 'abnormal', icon: 'alert-circle', tone: 'danger' },
] as const;

interface CheckRowProps {
  check: Check;
  /** Set for a step of a procedure, which is numbered and has no Normal or Abnormal result. */
  stepNumber?: number;
  onChange: (check: Check) => void;
}

export function CheckRow({ check, stepNumber, onChange }: CheckRowProps): ReactElement {
  const { colors } = useTheme();
  const markerStyle = check.done
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.textMuted };

  function toggleDone(): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onChange({ ...check, done: !check.done, result: null });
  }

  return (
    <View>
      <Touchable role="checkbox" aria-checked={check.done} onPress={toggleDone} style={styles.row}>
        <View style={[styles.marker, markerStyle]}>
          {check.done && <Icon name="checkmark" size="sm" color="onStatus" />}
          {!check.done && stepNumber !== undefined && (
            <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
              {stepNumber}
            </Text>
          )}
        </View>
        <Text color={check.done ? 'textMuted' : 'text'}>{check.text}</Text>
      </Touchable>
      {check.done && stepNumber === undefined && (
        <Row role="radiogroup" aria-label="Result of the check" isWrapping style={styles.results}>
          {RESULT_OPTIONS.map(({ result, icon, tone }) => {
            const isSelected = check.result === result;
            return (
              <Chip
                key={result}
                role="radio"
                aria-checked={isSelected}
                label={CHECK_RESULT_LABELS[result]}
                icon={isSelected ? icon : undefined}
                tone={isSelected ? tone : 'neutral'}
                onPress={() => onChange({ ...check, result: isSelected ? null : result })}
              />
            );
          })}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  marker: {
    width: sizes.marker,
    height: sizes.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: borderWidths.thick,
  },
  results: { paddingLeft: sizes.marker + spacing.md, paddingBottom: spacing.md },
});
