import type { Drawing, Layers } from '../drawing';
import { createConveyor, drawConveyorFrame } from '../parts/conveyor';
import { drawConveyorBackdrop } from '../parts/conveyorBackdrop';
import { drawFloorNumber } from '../parts/hoistway';
import { mergeLayers } from '../parts/shapes';

const CONVEYOR = createConveyor({ x: 46, y: 226 }, 34, 30);
/** Tread and riser, relative to the step axle. */
const STEP_PROFILE = [
  [-10, -6],
  [9.5, -6],
  [9.5, -3],
  [-7, 8],
  [-9.3, 2],
] as const;

function drawFrame(progress: number): Layers {
  'worklet';
  return drawConveyorFrame(CONVEYOR, STEP_PROFILE, progress);
}

export const escalator: Drawing = {
  accessibilityLabel: 'Drawing of an escalator with its steps, step chain and handrail',
  cycleDurationMs: 1_700,
  staticProgress: 0,
  backdrop: mergeLayers(drawConveyorBackdrop(CONVEYOR), {
    structure:
      drawFloorNumber(0, 12, CONVEYOR.start.y - 26) + drawFloorNumber(1, 366, CONVEYOR.end.y - 26),
    indicator: 'M128 116l52-30m-10.5-.5l10.5 .5-5 9',
  }),
  drawFrame,
};
