import { useEffect, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { getLayerNames, LAYER_STYLES, type Drawing, type LayerName, type Layers } from './drawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedLayerProps {
  frame: DerivedValue<Layers>;
  layerName: LayerName;
}

// Only `d` is animated. It has the same form on iOS, Android and the web, whereas react-native-svg
// converts `transform` in JavaScript, which an update from the UI thread bypasses.
function AnimatedLayer({ frame, layerName }: AnimatedLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: frame.value[layerName] }));
  return <AnimatedPath animatedProps={animatedProps} {...LAYER_STYLES[layerName]} />;
}

export function AnimatedLayers({ drawing }: { drawing: Drawing }): ReactElement[] {
  const { drawFrame, cycleDurationMs } = drawing;
  const progress = useSharedValue(0);
  const frame = useDerivedValue(() => drawFrame(progress.value));

  useEffect(() => {
    // The parent applies the current reduce-motion setting; Reanimated only knows the one at launch.
    const reduceMotion = ReduceMotion.Never;
    const cycle = withTiming(1, { duration: cycleDurationMs, easing: Easing.linear, reduceMotion });
    progress.set(withRepeat(cycle, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(progress);
  }, [cycleDurationMs, progress]);

  return getLayerNames(drawFrame(0)).map((layerName) => (
    <AnimatedLayer key={layerName} frame={frame} layerName={layerName} />
  ));
}
