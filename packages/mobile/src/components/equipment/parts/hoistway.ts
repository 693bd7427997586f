import type { Layers } from '../drawing';
import type { CarState } from './carMotion';
import { drawRepeated } from './shapes';

export interface Hoistway {
  left: number;
  right: number;
  top: number;
  pitY: number;
  lowestFloorY: number;
  floorHeight: number;
  floorCount: number;
}

/** Stroked digits 1 to 4, relative to their center, so the drawing depends on no font. */
const DIGIT_PATHS = [
  'm-2-2.5l3-2v9',
  'm-3-2a3 2.7 0 1 1 5.2 1.6l-5.2 4.9h6',
  'm-2.8-3a2.8 2.2 0 1 1 2.6 2.8a3 2.4 0 1 1-2.9 3.2',
  'm1.8 4.5v-9l-5.3 6.5h7',
];

export function drawFloorNumber(floorIndex: number, x: number, y: number): string {
  'worklet';
  return `M${x} ${y}${DIGIT_PATHS[floorIndex]}`;
}

export function getFloorY(hoistway: Hoistway, floorPosition: number): number {
  'worklet';
  return hoistway.lowestFloorY - floorPosition * hoistway.floorHeight;
}

/** Walls, pit, overhead slab and numbered landings. */
export function drawHoistway(hoistway: Hoistway): Layers {
  const { left, right, top, pitY, floorCount } = hoistway;
  const landings = drawRepeated(floorCount, (floorIndex) => {
    const floorY = getFloorY(hoistway, floorIndex);
    return `M${left - 42} ${floorY}H${left}${drawFloorNumber(floorIndex, left - 26, floorY - 18)}`;
  });
  return {
    structure: `M${left} ${top}V${pitY}H${right}V${top}M${left - 14} ${top}H${right + 14}${landings}`,
  };
}

export function drawEntrances(hoistway: Hoistway, entranceHeight: number): Layers {
  return {
    guide: drawRepeated(hoistway.floorCount, (floorIndex) => {
      return `M${hoistway.left - 6} ${getFloorY(hoistway, floorIndex)}v${-entranceHeight}h6`;
    }),
  };
}

export function drawGuideRails(hoistway: Hoistway, railXs: number[]): Layers {
  return { rail: railXs.map((x) => `M${x} ${hoistway.top + 4}V${hoistway.pitY - 2}`).join('') };
}

export function drawSpringBuffers(hoistway: Hoistway, bufferXs: number[]): Layers {
  const spring = 'v-3l10-3-10-3 10-3h-10';
  return { structure: bufferXs.map((x) => `M${x - 5} ${hoistway.pitY}${spring}`).join('') };
}

/** Highlights the nearest floor, with a direction arrow while the car moves. */
export function drawPositionIndicator(hoistway: Hoistway, car: CarState): Layers {
  'worklet';
  const floorIndex = Math.round(car.floorPosition);
  const x = hoistway.left - 26;
  const y = getFloorY(hoistway, floorIndex) - 18;
  const arrowHeight = 9 * car.direction;
  return {
    indicator: drawFloorNumber(floorIndex, x, y),
    accent: `M${x - 21} ${y + arrowHeight / 2}l5 ${-arrowHeight}l5 ${arrowHeight}z`,
  };
}

/** Hangs from the car to a junction box at mid-travel; its length is constant. */
export function drawTravelingCable(hoistway: Hoistway, carX: number, floorY: number): Layers {
  'worklet';
  const lowestLoopY = hoistway.lowestFloorY + 10;
  const loopY = lowestLoopY - (hoistway.lowestFloorY - floorY) / 2;
  const junctionY = getFloorY(hoistway, (hoistway.floorCount - 1) / 2) - 6;
  return {
    structure: `M${carX} ${floorY + 5}V${loopY}a11 11 0 0 0 22 0V${junctionY}m-2.5 0h5v-7h-5z`,
  };
}
