import type { Layers } from '../drawing';
import { drawCounterweight, SLING_CLEARANCE, type Car } from './car';
import { getFloorY, type Hoistway } from './hoistway';
import { drawCircle, drawMotor, drawSheave, drawSpokes, mergeLayers } from './shapes';

export interface TractionLayout {
  hoistway: Hoistway;
  car: Car;
  counterweightX: number;
}

const SHEAVE_RADIUS = 22;
const DEFLECTOR_RADIUS = 10;
/** Center heights above the machine room floor. */
const SHEAVE_HEIGHT = 28;
const DEFLECTOR_HEIGHT = 14;

/** Motor, pedestals, and the counterweight's rails and buffer. */
export function drawTractionBackdrop({ hoistway, car, counterweightX }: TractionLayout): Layers {
  const { top, pitY } = hoistway;
  const sheaveX = car.centerX + SHEAVE_RADIUS;
  const deflectorX = counterweightX - DEFLECTOR_RADIUS;
  return mergeLayers(drawMotor(car.centerX - 44, top - SHEAVE_HEIGHT - 13, top), {
    outline: `M${sheaveX - 16} ${top}l8-14h16l8 14M${car.centerX - 8} ${top - SHEAVE_HEIGHT}h8`,
    detail: `M${deflectorX - 6} ${top}l6-14 6 14`,
    rail: [-11, 11].map((offset) => `M${counterweightX + offset} ${top + 4}V${pitY - 2}`).join(''),
    structure: `M${counterweightX - 5} ${pitY}v-10h10v10`,
  });
}

/** 1:1 roping: the counterweight descends as far as the car rises. */
export function drawTractionDrive(layout: TractionLayout, floorPosition: number): Layers {
  'worklet';
  const { hoistway, car, counterweightX } = layout;
  const rise = floorPosition * hoistway.floorHeight;
  const crossheadY = getFloorY(hoistway, floorPosition) - car.height - SLING_CLEARANCE;
  const counterweightY = hoistway.top + 22 + rise;
  const sheaveX = car.centerX + SHEAVE_RADIUS;
  const sheaveY = hoistway.top - SHEAVE_HEIGHT;
  const deflectorX = counterweightX - DEFLECTOR_RADIUS;
  const deflectorY = hoistway.top - DEFLECTOR_HEIGHT;

  // The rope leaves the drive sheave along the upper common tangent of the two circles.
  const centerDistance = Math.hypot(deflectorX - sheaveX, deflectorY - sheaveY);
  const normalAngle =
    Math.atan2(deflectorY - sheaveY, deflectorX - sheaveX) -
    Math.acos((SHEAVE_RADIUS - DEFLECTOR_RADIUS) / centerDistance);
  const normalX = Math.cos(normalAngle);
  const normalY = Math.sin(normalAngle);
  const rope =
    `M${car.centerX} ${crossheadY}V${sheaveY}` +
    `A${SHEAVE_RADIUS} ${SHEAVE_RADIUS} 0 0 1 ${sheaveX + SHEAVE_RADIUS * normalX} ${sheaveY + SHEAVE_RADIUS * normalY}` +
    `L${deflectorX + DEFLECTOR_RADIUS * normalX} ${deflectorY + DEFLECTOR_RADIUS * normalY}` +
    `A${DEFLECTOR_RADIUS} ${DEFLECTOR_RADIUS} 0 0 1 ${counterweightX} ${deflectorY}V${counterweightY}`;

  return mergeLayers(
    drawSheave(sheaveX, sheaveY, SHEAVE_RADIUS, rise),
    drawCounterweight(counterweightX, counterweightY),
    {
      rope,
      wheel: drawCircle(deflectorX, deflectorY, DEFLECTOR_RADIUS - 1.5),
      detail: drawSpokes(deflectorX, deflectorY, DEFLECTOR_RADIUS - 2, rise / DEFLECTOR_RADIUS),
    },
  );
}
