import type { Drawing, Layers } from '../drawing';
import { drawPassenger, drawPassengerCab, drawSling, getRailXs, type Car } from '../parts/car';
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
import { mergeLayers } from '../parts/shapes';
import { drawTractionBackdrop, drawTractionDrive } from '../parts/tractionMachine';

const HOISTWAY: Hoistway = {
  left: 130,
  right: 274,
  top: 58,
  pitY: 312,
  lowestFloorY: 286,
  floorHeight: 54,
  floorCount: 4,
};
const CAR: Car = { centerX: 184, width: 60, height: 50 };
const LAYOUT = { hoistway: HOISTWAY, car: CAR, counterweightX: 254 };
const STOPS = [0, 2, 3, 1];

function drawFrame(progress: number): Layers {
  'worklet';
  const state = getCarState(progress, STOPS);
  const floorY = getFloorY(HOISTWAY, state.floorPosition);
  return mergeLayers(
    drawTractionDrive(LAYOUT, state.floorPosition),
    drawTravelingCable(HOISTWAY, 209, floorY),
    drawSling(CAR, floorY),
    drawPassengerCab(CAR, floorY, state.doorOpening),
    drawPassenger(CAR.centerX, floorY),
    drawPositionIndicator(HOISTWAY, state),
  );
}

export const tractionElevator: Drawing = {
  accessibilityLabel: 'Drawing of a traction elevator with its sheave, car and counterweight',
  cycleDurationMs: 18_000,
  staticProgress: 0.13,
  backdrop: mergeLayers(
    drawHoistway(HOISTWAY),
    drawEntrances(HOISTWAY, 42),
    drawGuideRails(HOISTWAY, getRailXs(CAR)),
    drawSpringBuffers(HOISTWAY, [CAR.centerX]),
    drawTractionBackdrop(LAYOUT),
  ),
  drawFrame,
};
