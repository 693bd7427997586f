import type { Drawing, Layers } from '../drawing';
import { CHAIN_PITCH, createConveyor, drawConveyorFrame } from '../parts/conveyor';
import { drawConveyorBackdrop } from '../parts/conveyorBackdrop';
import { drawCircle, drawRectangle, drawRepeated, mergeLayers } from '../parts/shapes';

const CONVEYOR = createConveyor({ x: 46, y: 106 }, 32, 0);
/** A flat pallet, relative to its axle. */
const PALLET_PROFILE = [
  [-10, -6],
  [10, -6],
  [8, 0],
  [-8, 0],
] as const;

/** The plan view below the side view. */
const PLAN = { left: CONVEYOR.start.x + 11, right: CONVEYOR.end.x - 11, top: 212, height: 60 };
const HANDRAIL_YS = [PLAN.top - 9, PLAN.top + PLAN.height + 9];
const GROOVE_COUNT = 9;

function drawPlanBackdrop(): Layers {
  const { left, right, top, height } = PLAN;
  return {
    machine:
      drawRectangle(left - 44, top, 44, height, 2) + drawRectangle(right, top, 44, height, 2),
    detail: [left - 30, right + 14]
      .map((x) => `M${x} ${top + height / 2}h16m-6-6l6 6-6 6`)
      .join(''),
    handrail: HANDRAIL_YS.map((y) => `M${left - 30} ${y}H${right + 30}`).join(''),
  };
}

function drawPlanFrame(progress: number): Layers {
  'worklet';
  const { left, right, top, height } = PLAN;
  let step = '';
  let detail = '';
  let handrailMark = '';
  const firstCenterX = CONVEYOR.start.x + (progress - 1) * 2 * CHAIN_PITCH;
  for (let index = 0; index < CONVEYOR.linkCount / 2; index += 1) {
    const centerX = firstCenterX + index * CHAIN_PITCH;
    // Pallets are clipped where they pass under the combs.
    const startX = Math.max(left, centerX - 10);
    const endX = Math.min(right, centerX + 10);
    if (index % 2 === 0 && centerX > left - 30 && centerX < right + 30) {
      handrailMark += HANDRAIL_YS.map((y) => drawCircle(centerX, y, 1.4)).join('');
    }
    if (endX <= startX) continue;
    step += drawRectangle(startX, top, endX - startX, height);
    if (endX - startX > 8) {
      detail += drawRepeated(
        GROOVE_COUNT,
        (row) => `M${startX + 4} ${top + 6 + row * 6}H${endX - 4}`,
      );
    }
  }
  const combTeeth = drawRepeated(GROOVE_COUNT + 1, (row) => {
    const y = top + row * 6;
    return `M${left} ${y}l9 3-9 3zM${right} ${y}l-9 3 9 3z`;
  });
  return { step, detail, handrailMark, accent: combTeeth };
}

function drawFrame(progress: number): Layers {
  'worklet';
  return mergeLayers(
    drawConveyorFrame(CONVEYOR, PALLET_PROFILE, progress),
    drawPlanFrame(progress),
  );
}

export const movingWalk: Drawing = {
  accessibilityLabel: 'Drawing of a moving walk with flat pallets, from the side and from above',
  cycleDurationMs: 1_700,
  staticProgress: 0,
  backdrop: mergeLayers(drawConveyorBackdrop(CONVEYOR), drawPlanBackdrop()),
  drawFrame,
};
