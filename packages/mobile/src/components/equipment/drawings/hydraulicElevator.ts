import type { Drawing, Layers } from '../drawing';
import {
  drawPassenger,
  drawPassengerCab,
  drawSling,
  getRailXs,
  SLING_CLEARANCE,
  type Car,
} from '../parts/car';
import { getCarState } from '../parts/carMotion';
import {
  drawEntrances,
  drawGuideRails,
  drawHoistway,
  drawPositionIndicator,
  drawSpringBuffers,
  drawTravelingCable,
  getFloorY,
  type Hoistway,
} from '../parts/hoistway';
import { drawJack, drawPowerUnit, drawTankContents, type Jack } from '../parts/hydraulics';
import { drawHatching, drawRectangle, mergeLayers } from '../parts/shapes';

const HOISTWAY: Hoistway = {
  left: 116,
  right: 226,
  top: 6,
  pitY: 202,
  lowestFloorY: 168,
  floorHeight: 50,
  floorCount: 3,
};
const CAR: Car = { centerX: 167, width: 60, height: 48 };
const JACK: Jack = {
  centerX: CAR.centerX,
  cylinderTop: 184,
  cylinderBottom: 306,
  plungerLength: 124,
};
const POWER_UNIT = { left: 256, baseY: HOISTWAY.lowestFloorY };
const STOPS = [0, 2, 1];

const CASING = drawRectangle(JACK.centerX - 14, HOISTWAY.pitY, 28, 110);
const GROUND: Layers = {
  tint: CASING,
  structure: `M${HOISTWAY.right} ${HOISTWAY.lowestFloorY}H326`,
  guide:
    CASING +
    drawHatching(HOISTWAY.left - 42, HOISTWAY.left, HOISTWAY.lowestFloorY) +
    drawHatching(HOISTWAY.left, JACK.centerX - 14, HOISTWAY.pitY) +
    drawHatching(JACK.centerX + 16, HOISTWAY.right + 2, HOISTWAY.pitY) +
    drawHatching(POWER_UNIT.left - 2, 328, HOISTWAY.lowestFloorY),
};

function drawFrame(progress: number): Layers {
  'worklet';
  const state = getCarState(progress, STOPS);
  const floorY = getFloorY(HOISTWAY, state.floorPosition);
  const extension = state.floorPosition / (HOISTWAY.floorCount - 1);
  return mergeLayers(
    drawJack(JACK, floorY + SLING_CLEARANCE),
    drawTankContents(POWER_UNIT, extension, state.direction),
    drawTravelingCable(HOISTWAY, 194, floorY),
    drawSling(CAR, floorY),
    drawPassengerCab(CAR, floorY, state.doorOpening),
    drawPassenger(CAR.centerX, floorY),
    drawPositionIndicator(HOISTWAY, state),
  );
}

export const hydraulicElevator: Drawing = {
  accessibilityLabel: 'Drawing of a hydraulic elevator with its in-ground jack and power unit',
  cycleDurationMs: 15_000,
  staticProgress: 0.12,
  backdrop: mergeLayers(
    GROUND,
    drawHoistway(HOISTWAY),
    drawEntrances(HOISTWAY, 40),
    drawGuideRails(HOISTWAY, getRailXs(CAR)),
    drawSpringBuffers(HOISTWAY, [CAR.centerX - 23]),
    drawPowerUnit(POWER_UNIT, JACK, HOISTWAY.pitY - 7),
  ),
  drawFrame,
};
