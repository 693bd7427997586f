import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { EQUIPMENT_LABELS } from '@/domain/labels';
import type { EquipmentType } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';
import { useWindowSize } from '@/hooks/useWindowSize';
import {
  BAR_MAX_FONT_SCALE,
  borderWidths,
  iconSizes,
  radius,
  shadows,
  spacing,
} from '@/theme/tokens';

import { EquipmentIcon } from './EquipmentIcon';

const EQUIPMENT_TYPES = Object.keys(EQUIPMENT_LABELS) as EquipmentType[];
/** The window width, at a font scale of 1, in which the longest label fits three to a row. */
const THREE_COLUMN_MIN_WIDTH = 310;

interface EquipmentPickerProps {
  value: EquipmentType;
  onChange: (equipmentType: EquipmentType) => void;
}

export function EquipmentPicker({ value, onChange }: EquipmentPickerProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowSize();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < THREE_COLUMN_MIN_WIDTH ? '45%' : '30%';

  return (
    <Row role="radiogroup" aria-label="Equipment" align="stretch" isWrapping>
      {EQUIPMENT_TYPES.map((equipmentType) => {
        const isSelected = equipmentType === value;
        const contentColor = isSelected ? 'onPrimaryMuted' : 'textSecondary';
        return (
          <Touchable
            key={equipmentType}
            role="radio"
            aria-checked={isSelected}
            aria-label={EQUIPMENT_LABELS[equipmentType]}
            onPress={() => onChange(equipmentType)}
            style={[
              styles.tile,
              { flexBasis },
              isShort && styles.shortTile,
              isSelected
                ? { backgroundColor: colors.primaryMuted, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.cardBorder },
            ]}
          >
            <EquipmentIcon
              equipmentType={equipmentType}
              size={isShort ? iconSizes.md : iconSizes.xl}
              color={colors[contentColor]}
            />
            <Text
              variant="label"
              color={contentColor}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {EQUIPMENT_LABELS[equipmentType]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: borderWidths.thick,
    boxShadow: shadows.card,
  },
  shortTile: { gap: spacing.xxs, paddingVertical: spacing.xs },
});
