import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import {
  formatCalculationInput,
  formatCalculationResult,
  formatExpression,
  formatResultValue,
  getVerificationNote,
} from '@/domain/calculation';
import type { Calculation } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, sizes, spacing } from '@/theme/tokens';

interface CalculationResultProps {
  calculation: Calculation;
  /** What the number is. */
  description?: string;
}

export function CalculationResult({
  calculation,
  description,
}: CalculationResultProps): ReactElement {
  const { colors } = useTheme();
  const { value, resultUnit, expression, inputs } = calculation;

  return (
    <>
      {value === null ? (
        <Text variant="headline">{formatCalculationResult(calculation)}</Text>
      ) : (
        <Text variant="display" selectable>
          {formatResultValue(value)}{' '}
          <Text variant="headline" color="textSecondary">
            {resultUnit}
          </Text>
        </Text>
      )}
      {description ? <Text color="textSecondary">{description}</Text> : null}
      <Text
        variant="section"
        isCentered
        selectable
        style={[styles.formula, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        {formatExpression(expression)}
      </Text>
      {inputs.map((input, index) => (
        <Row key={index} align="flex-start">
          <Text variant="bodyStrong" color="accent" style={styles.symbol}>
            {input.symbol}
          </Text>
          <Text color="textSecondary" style={styles.label}>
            {input.label}
          </Text>
          <Text variant="bodyStrong">{formatCalculationInput(input)}</Text>
        </Row>
      ))}
      <Row align="flex-start">
        <Icon
          name={value === null ? 'alert-circle' : 'checkmark-circle'}
          size="sm"
          color={value === null ? 'accent' : 'success'}
        />
        <Text variant="caption" color="textSecondary">
          {getVerificationNote(calculation)}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  formula: { padding: spacing.md, borderRadius: radius.field, borderWidth: borderWidths.thin },
  symbol: { minWidth: sizes.illustration },
  label: { flex: 1 },
});
