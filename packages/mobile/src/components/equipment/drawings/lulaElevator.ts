import type { Drawing, Layers } from '../drawing';
import { drawPassengerCab, SLING_CLEARANCE, type Car } from '../parts/car';
import { getCarState } from '../parts/carMotion';
import {
  drawEntrances,
  drawGuideRails,
  drawHoistway,
  drawPositionIndicator,
  drawSpringBuffers,
  getFloorY,
  type Hoistway,
} from '../parts/hoistway';
import { drawJack, drawPowerUnit, drawTankContents, type Jack } from '../parts/hydraulics';
import { drawCircle, drawRectangle, drawSheave, mergeLayers } from '../parts/shapes';

const HOISTWAY: Hoistway = {
  left: 98,
  right: 256,
  top: 22,
  pitY: 308,
  lowestFloorY: 282,
  floorHeight: 150,
  floorCount: 2,
};
const CAR: Car = { centerX: 146, width: 76, height: 84 };
const JACK: Jack = {
  centerX: 226,
  cylinderTop: 196,
  cylinderBottom: HOISTWAY.pitY,
  plungerLength: 132,
};
const POWER_UNIT = { left: 280, baseY: HOISTWAY.lowestFloorY };
const RAIL_X = 198;
const SHEAVE_RADIUS = 17;
const LOWEST_SHEAVE_Y = 164;
const STOPS = [0, 1];

/** The International Symbol of Access, about 28 by 38, standing on `baseY`. */
function drawWheelchair(x: number, baseY: number): string {
  'worklet';
  return `${drawCircle(x - 3, baseY - 35, 3.2)}M${x - 3} ${baseY - 29}v13h11l5 12 4-1.5M${x - 3} ${baseY - 23}h9M${x - 7} ${baseY - 21}a10.5 10.5 0 1 0 14 13`;
}

/** A cantilevered sling: one stile runs on the rail and carries the platform and the rope hitch. */
function drawCantileverSling(floorY: number): Layers {
  'worklet';
  const stileX = RAIL_X - 7;
  const top = floorY - CAR.height + 6;
  const bottom = floorY + SLING_CLEARANCE;
  return {
    outline: `M${RAIL_X} ${top}H${stileX}V${bottom}M${CAR.centerX - CAR.width / 2} ${bottom}H${JACK.centerX - SHEAVE_RADIUS}`,
    detail: `M${CAR.centerX - 30} ${floorY}V${bottom}m60 0V${floorY}`,
    roller: drawCircle(RAIL_X, top, 3) + drawCircle(RAIL_X, bottom, 3),
  };
}

/** 1:2 roping: the rope is anchored in the pit, so the car travels twice as far as the plunger. */
function drawRopedJack(floorY: number): Layers {
  'worklet';
  const stroke = (HOISTWAY.lowestFloorY - floorY) / 2;
  const sheaveY = LOWEST_SHEAVE_Y - stroke;
  return mergeLayers(
    drawJack(JACK, sheaveY),
    drawSheave(JACK.centerX, sheaveY, SHEAVE_RADIUS, stroke),
    {
      rope: `M${JACK.centerX - SHEAVE_RADIUS} ${floorY + SLING_CLEARANCE}V${sheaveY}a${SHEAVE_RADIUS} ${SHEAVE_RADIUS} 0 0 1 ${2 * SHEAVE_RADIUS} 0V${HOISTWAY.pitY}`,
    },
  );
}

function drawFrame(progress: number): Layers {
  'worklet';
  const state = getCarState(progress, STOPS);
  const floorY = getFloorY(HOISTWAY, state.floorPosition);
  return mergeLayers(
    drawRopedJack(floorY),
    drawTankContents(POWER_UNIT, state.floorPosition, state.direction),
    drawCantileverSling(floorY),
    drawPassengerCab(CAR, floorY, state.doorOpening),
    { load: drawWheelchair(CAR.centerX, floorY - 2) },
    drawPositionIndicator(HOISTWAY, state),
  );
}

export const lulaElevator: Drawing = {
  accessibilityLabel: 'Drawing of a two-stop LULA elevator with a roped hydraulic jack',
  cycleDurationMs: 12_000,
  staticProgress: 0.4,
  backdrop: mergeLayers(
    drawHoistway(HOISTWAY),
    drawEntrances(HOISTWAY, 76),
    drawGuideRails(HOISTWAY, [RAIL_X]),
    drawSpringBuffers(HOISTWAY, [CAR.centerX]),
    drawPowerUnit(POWER_UNIT, JACK, HOISTWAY.pitY - 14),
    {
      structure: `M${HOISTWAY.right} ${HOISTWAY.lowestFloorY}H346`,
      guide: drawRectangle(282, 118, 52, 54, 6) + drawWheelchair(306, 164),
    },
  ),
  drawFrame,
};
