import type { Drawing, Layers } from '../drawing';
import { drawBiPartingDoors, type BiPartingDoor } from '../parts/biPartingDoors';
import { drawGatedCab, drawSling, getRailXs, SLING_CLEARANCE, type Car } from '../parts/car';
import { getCarState } from '../parts/carMotion';
import {
  drawGuideRails,
  drawHoistway,
  drawPositionIndicator,
  getFloorY,
  type Hoistway,
} from '../parts/hoistway';
import { drawCircle, drawMotor, drawRectangle, drawRepeated, mergeLayers } from '../parts/shapes';

const HOISTWAY: Hoistway = {
  left: 144,
  right: 246,
  top: 58,
  pitY: 312,
  lowestFloorY: 312,
  floorHeight: 126,
  floorCount: 2,
};
const CAR: Car = { centerX: 195, width: 48, height: 48 };
const COUNTER_HEIGHT = 44;
const DOOR: BiPartingDoor = {
  centerX: CAR.centerX,
  width: 68,
  height: 44,
  sillHeight: COUNTER_HEIGHT,
};
const DRUM = { left: 174, width: 42, centerY: 31, radius: 14 };
const WRAP_PITCH = 4.5;
/** Wraps that stay on the drum with the car at the lowest landing. */
const DEAD_WRAP_COUNT = 3;
const STOPS = [0, 1];

function drawCounter(floorIndex: number): string {
  const floorY = getFloorY(HOISTWAY, floorIndex);
  const top = floorY - COUNTER_HEIGHT;
  const left = HOISTWAY.right;
  const cabinet = `M${left} ${floorY}h84M${left} ${top}h76v4h-76m72 0V${floorY}m-36 0V${top + 4}m-5 9v8m10-8v8`;
  const plates = drawRepeated(3, (index) => `M${left + 28} ${top - 4 - index * 4}l3 3h18l3-3`);
  const callButtons = drawCircle(left + 9, top - 28, 2) + drawCircle(left + 9, top - 20, 2);
  return `${cabinet}${plates}${callButtons}M${HOISTWAY.left} ${top}h-16v4h16`;
}

function drawMachine(): Layers {
  const { left, width, centerY, radius } = DRUM;
  const flanges = [left - 4, left + width].map((x) => drawRectangle(x, centerY - 20, 4, 40, 1));
  return mergeLayers(drawMotor(left - 60, centerY - 13, HOISTWAY.top), {
    machine:
      drawRectangle(left - 24, centerY - 17, 14, HOISTWAY.top - centerY + 17, 2) +
      drawRectangle(left, centerY - radius, width, 2 * radius) +
      flanges.join(''),
    outline: `M${left - 10} ${centerY}h6M${left + width + 4} ${centerY}h9V${HOISTWAY.top}`,
    structure: `M${left - 66} ${HOISTWAY.top}H${HOISTWAY.left}`,
  });
}

/** The rope winds onto the drum as the car rises, so its lead moves along the drum. */
function drawWinding(rise: number, crossheadY: number): Layers {
  'worklet';
  const { left, width, centerY, radius } = DRUM;
  const drumAngle = rise / radius;
  const wrapCount = DEAD_WRAP_COUNT + drumAngle / (2 * Math.PI);
  const leadX = left + 3 + wrapCount * WRAP_PITCH;
  const wraps = drawRepeated(Math.floor(wrapCount), (index) => {
    return `M${leadX - (index + 1) * WRAP_PITCH - 1} ${centerY + radius - 1}l2 ${2 - 2 * radius}`;
  });
  // Four seams on the bare barrel show the rotation; two are on the visible side at a time.
  const seams = drawRepeated(2, (index) => {
    const seamAngle = (drumAngle + (index * Math.PI) / 2) % Math.PI;
    return `M${leadX + 5} ${centerY + radius * Math.cos(seamAngle)}H${left + width}`;
  });
  return {
    rope: `${wraps}M${leadX + 1} ${centerY - radius + 1}L${leadX} ${centerY}L${CAR.centerX} ${crossheadY}`,
    detail: seams,
  };
}

function drawFrame(progress: number): Layers {
  'worklet';
  const state = getCarState(progress, STOPS);
  const platformY = getFloorY(HOISTWAY, state.floorPosition) - COUNTER_HEIGHT;
  const shelfAndDishes = `M${CAR.centerX - 18} ${platformY - 21}h36m-29-3v-9h8v9m6 0v-9h8v9M${CAR.centerX - 14} ${platformY - 3}h28m-25 0a11 11 0 0 1 22 0m-11-11v-2`;
  return mergeLayers(
    drawWinding(
      state.floorPosition * HOISTWAY.floorHeight,
      platformY - CAR.height - SLING_CLEARANCE,
    ),
    drawSling(CAR, platformY),
    drawGatedCab(CAR, platformY, state.doorOpening),
    { load: shelfAndDishes },
    drawBiPartingDoors(HOISTWAY, DOOR, state),
    drawPositionIndicator(HOISTWAY, state),
  );
}

export const dumbwaiter: Drawing = {
  accessibilityLabel: 'Drawing of a dumbwaiter with a winding drum and counter-height doors',
  cycleDurationMs: 10_000,
  staticProgress: 0.4,
  backdrop: mergeLayers(
    drawHoistway(HOISTWAY),
    drawGuideRails(HOISTWAY, getRailXs(CAR)),
    drawMachine(),
    { structure: drawRepeated(HOISTWAY.floorCount, drawCounter) },
  ),
  drawFrame,
};
