import type { PathProps } from 'react-native-svg';

import { blueprint } from '@/theme/colors';

export const DRAWING_WIDTH = 390;
export const DRAWING_HEIGHT = 318;

/** The style of each layer, in painting order. */
export const LAYER_STYLES = {
  tint: { fill: blueprint.machine, fillOpacity: 0.55 },
  guide: { stroke: blueprint.line, strokeWidth: 1.2, strokeOpacity: 0.6 },
  rail: { stroke: blueprint.line, strokeWidth: 1.5, strokeDasharray: [1, 5] },
  structure: { stroke: blueprint.line, strokeWidth: 1.5 },
  oil: { fill: blueprint.rope, fillOpacity: 0.4 },
  machine: { fill: blueprint.machine, stroke: blueprint.outline, strokeWidth: 2 },
  wheel: { fill: blueprint.background, stroke: blueprint.outline, strokeWidth: 2 },
  handrail: { stroke: blueprint.rope, strokeWidth: 4.5 },
  handrailMark: { fill: blueprint.background },
  rope: { stroke: blueprint.rope, strokeWidth: 1.8 },
  car: { fill: blueprint.car, stroke: blueprint.outline, strokeWidth: 2 },
  step: { fill: blueprint.car, stroke: blueprint.outline, strokeWidth: 1.2 },
  carInterior: { fill: blueprint.background, stroke: blueprint.outline, strokeWidth: 1.5 },
  load: { stroke: blueprint.rope, strokeWidth: 1.5 },
  carGate: { stroke: blueprint.line, strokeWidth: 1 },
  carDoor: { fill: blueprint.carDoor, stroke: blueprint.outline, strokeWidth: 1.5 },
  outline: { stroke: blueprint.outline, strokeWidth: 2 },
  detail: { stroke: blueprint.outline, strokeWidth: 1.2 },
  roller: { fill: blueprint.background, stroke: blueprint.outline, strokeWidth: 1.6 },
  // Translucent, so the car stays visible behind a closed landing door.
  landingDoor: {
    fill: blueprint.carDoor,
    fillOpacity: 0.68,
    stroke: blueprint.outline,
    strokeWidth: 1.5,
  },
  indicator: { stroke: blueprint.rope, strokeWidth: 2 },
  accent: { fill: blueprint.rope },
} satisfies Record<string, PathProps>;

export type LayerName = keyof typeof LAYER_STYLES;

/** SVG path data by layer. */
export type Layers = Partial<Record<LayerName, string>>;

export interface Drawing {
  accessibilityLabel: string;
  cycleDurationMs: number;
  /** The frame shown under reduce motion. */
  staticProgress: number;
  backdrop: Layers;
  /**
   * A worklet that returns the moving parts for `progress` in [0, 1]. Every frame has the same
   * layers, and the frame at 1 looks like the frame at 0.
   */
  drawFrame(progress: number): Layers;
}

export function getLayerNames(layers: Layers): LayerName[] {
  return (Object.keys(LAYER_STYLES) as LayerName[]).filter((layerName) => layerName in layers);
}
