import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { blueprint } from '@/theme/colors';

import { DRAWING_HEIGHT, DRAWING_WIDTH, getLayerNames, LAYER_STYLES, type Layers } from './drawing';
import { drawRepeated } from './parts/shapes';

const GRID_SPACING = 20;
const GRID_PATH = drawRepeated(Math.ceil(DRAWING_WIDTH / GRID_SPACING), (index) => {
  const offset = index * GRID_SPACING;
  return `M${offset} 0V${DRAWING_HEIGHT}M0 ${offset}H${DRAWING_WIDTH}`;
});

/** Fills its parent and scales the drawing to fit. */
export function BlueprintCanvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function BlueprintGrid(): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={DRAWING_WIDTH / 2}
          cy={DRAWING_HEIGHT / 2}
          r={DRAWING_HEIGHT * 0.55}
        >
          <Stop offset={0.45} stopColor={blueprint.grid} />
          <Stop offset={1} stopColor={blueprint.grid} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={GRID_PATH} stroke={`url(#${gradientId})`} strokeWidth={0.7} />
    </>
  );
}

export function StaticLayers({ layers }: { layers: Layers }): ReactElement[] {
  return getLayerNames(layers).map((layerName) => (
    <Path key={layerName} d={layers[layerName]} {...LAYER_STYLES[layerName]} />
  ));
}
