import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import type { DriveType, EquipmentType } from '@/domain/session';
import { useReduceMotion } from '@/hooks/useReduceMotion';

import { AnimatedLayers } from './AnimatedLayers';
import { BlueprintCanvas, BlueprintGrid, StaticLayers } from './Blueprint';
import { selectDrawing } from './selectDrawing';

// Reanimated would skip the fade under reduce motion, where it is the only animation.
const FADE_IN = FadeIn.duration(400).reduceMotion(ReduceMotion.Never);

interface EquipmentAnimationProps {
  equipmentType: EquipmentType;
  driveType?: DriveType | null;
  height: number;
}

export const EquipmentAnimation = memo(function EquipmentAnimation({
  equipmentType,
  driveType,
  height,
}: EquipmentAnimationProps): ReactElement {
  const drawing = selectDrawing(equipmentType, driveType);
  const shouldReduceMotion = useReduceMotion();

  return (
    <Animated.View
      key={drawing.accessibilityLabel}
      testID="equipment-animation"
      accessible
      role="img"
      aria-label={drawing.accessibilityLabel}
      entering={FADE_IN}
      style={[styles.container, { height }]}
    >
      {/* A separate canvas, because a change to any path repaints its whole canvas. */}
      <BlueprintCanvas>
        <BlueprintGrid />
        <StaticLayers layers={drawing.backdrop} />
      </BlueprintCanvas>
      <BlueprintCanvas>
        {shouldReduceMotion ? (
          <StaticLayers layers={drawing.drawFrame(drawing.staticProgress)} />
        ) : (
          <AnimatedLayers drawing={drawing} />
        )}
      </BlueprintCanvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
