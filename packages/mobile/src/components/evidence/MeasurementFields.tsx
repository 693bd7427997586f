import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { COMMON_UNITS, MEASUREMENT_UNITS } from '@/domain/evidence';
import type { EvidenceForm } from '@/hooks/useEvidenceForm';
import { useWindowSize } from '@/hooks/useWindowSize';
import { radius, spacing, typography } from '@/theme/tokens';

export function MeasurementFields({ form }: { form: EvidenceForm }): ReactElement {
  const { draft, errors, updateDraft } = form;
  const valueInput = useRef<TextInput>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasUncommonUnit = draft.unit !== null && !COMMON_UNITS.some((unit) => unit === draft.unit);
  const units = isExpanded || hasUncommonUnit ? MEASUREMENT_UNITS : COMMON_UNITS;
  const columnCount = useWindowSize().isNarrow ? 4 : 6;
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const minWidth = Math.floor((gridWidth - (columnCount - 1) * spacing.sm) / columnCount);

  return (
    <>
      <TextField
        label="What did you measure?"
        placeholder="Brake coil voltage"
        returnKeyType="next"
        submitBehavior="submit"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
        onSubmitEditing={() => valueInput.current?.focus()}
      />
      <TextField
        ref={valueInput}
        label="Value"
        // The numeric keypads lack minus, slash and space. Android shows its full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        value={draft.valueText}
        error={errors.valueText}
        onChangeText={(valueText) => updateDraft({ valueText })}
        trailing={
          <Text variant="section" color="textMuted" style={styles.selectedUnit}>
            {draft.unit}
          </Text>
        }
        style={styles.value}
      />
      <ChipGroup label="Unit" error={errors.unit}>
        {units.map((unit) => (
          <Chip
            key={unit}
            label={unit}
            isSelected={unit === draft.unit}
            onPress={() => updateDraft({ unit })}
            style={[styles.unit, { minWidth }]}
          />
        ))}
        {units === COMMON_UNITS && (
          <Chip
            label="More"
            aria-label="More units"
            tone="primary"
            onPress={() => setIsExpanded(true)}
            style={[styles.unit, { minWidth }]}
          />
        )}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: typography.title.fontSize, fontWeight: typography.title.fontWeight },
  selectedUnit: { flexShrink: 0 },
  unit: { paddingHorizontal: spacing.xxs, borderRadius: radius.field },
});
