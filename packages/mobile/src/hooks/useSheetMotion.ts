import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReduceMotion } from './useReduceMotion';

const ENTRY_OFFSET = 96;
const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 96;
const DISMISS_POINTS_PER_SECOND = 800;

interface SheetMotion {
  dragGesture: PanGesture;
  offsetStyle: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
}

/** Slides a sheet up as it fades in, and calls `onDismiss` when it is dragged or flung down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(useReduceMotion() ? 0 : ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_POINTS_PER_SECOND;
      if (isCompleted && isDismissal) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, offsetStyle };
}
