import type { Drawing, Layers } from '../drawing';
import { drawBiPartingDoors, type BiPartingDoor } from '../parts/biPartingDoors';
import { drawGatedCab, drawSling, getRailXs, type Car } from '../parts/car';
import { getCarState } from '../parts/carMotion';
import {
  drawGuideRails,
  drawHoistway,
  drawPositionIndicator,
  drawSpringBuffers,
  getFloorY,
  type Hoistway,
} from '../parts/hoistway';
import { drawRectangle, mergeLayers } from '../parts/shapes';
import { drawTractionBackdrop, drawTractionDrive } from '../parts/tractionMachine';

const HOISTWAY: Hoistway = {
  left: 98,
  right: 318,
  top: 58,
  pitY: 314,
  lowestFloorY: 272,
  floorHeight: 118,
  floorCount: 2,
};
const CAR: Car = { centerX: 192, width: 128, height: 62 };
const DOOR: BiPartingDoor = { centerX: CAR.centerX, width: 146, height: 56, sillHeight: 0 };
const LAYOUT = { hoistway: HOISTWAY, car: CAR, counterweightX: 300 };
const STOPS = [0, 1];

function drawPalletLoad(floorY: number): Layers {
  'worklet';
  const left = CAR.centerX - 38;
  const deckY = floorY - 7;
  return {
    load:
      `M${left - 3} ${deckY}h82m-78 0v5m37-5v5m37-5v5` +
      `${drawRectangle(left, deckY - 36, 42, 36)}l42 36m0-36l-42 36` +
      `${drawRectangle(left + 46, deckY - 22, 30, 22)}m11 0v8h8v-8`,
  };
}

function drawFrame(progress: number): Layers {
  'worklet';
  const state = getCarState(progress, STOPS);
  const floorY = getFloorY(HOISTWAY, state.floorPosition);
  return mergeLayers(
    drawTractionDrive(LAYOUT, state.floorPosition),
    drawSling(CAR, floorY),
    drawGatedCab(CAR, floorY, state.doorOpening),
    drawPalletLoad(floorY),
    drawBiPartingDoors(HOISTWAY, DOOR, state),
    drawPositionIndicator(HOISTWAY, state),
  );
}

export const freightElevator: Drawing = {
  accessibilityLabel: 'Drawing of a freight elevator with a wide car and vertical bi-parting doors',
  cycleDurationMs: 12_000,
  staticProgress: 0.4,
  backdrop: mergeLayers(
    drawHoistway(HOISTWAY),
    drawGuideRails(HOISTWAY, getRailXs(CAR)),
    drawSpringBuffers(HOISTWAY, [CAR.centerX - 36, CAR.centerX + 36]),
    drawTractionBackdrop(LAYOUT),
  ),
  drawFrame,
};
