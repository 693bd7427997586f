import type { Layers } from '../drawing';
import { drawCircle, drawRectangle, drawRepeated } from './shapes';

export interface Car {
  centerX: number;
  width: number;
  height: number;
}

/** From the car roof to the crosshead, and from the platform to the safety plank. */
export const SLING_CLEARANCE = 5;
const RAIL_CLEARANCE = 7;
const HEADER_HEIGHT = 8;

export function getRailXs(car: Car): number[] {
  'worklet';
  const offset = car.width / 2 + RAIL_CLEARANCE;
  return [car.centerX - offset, car.centerX + offset];
}

/** Crosshead, safety plank, stile ends and the four roller guides. */
export function drawSling(car: Car, floorY: number): Layers {
  'worklet';
  const railXs = getRailXs(car);
  const beamYs = [floorY - car.height - SLING_CLEARANCE, floorY + SLING_CLEARANCE];
  return {
    outline: beamYs.map((y) => `M${railXs[0]} ${y}H${railXs[1]}`).join(''),
    detail: [-1, 1]
      .map((side) => {
        const stileX = car.centerX + side * (car.width / 2 - 6);
        return `M${stileX} ${beamYs[0]}v${SLING_CLEARANCE}M${stileX} ${floorY}v${SLING_CLEARANCE}`;
      })
      .join(''),
    roller: beamYs.map((y) => railXs.map((x) => drawCircle(x, y, 3)).join('')).join(''),
  };
}

/** An enclosure whose open front has a frame `frameWidth` wide. */
function drawCab(car: Car, floorY: number, frameWidth: number): Layers {
  'worklet';
  const left = car.centerX - car.width / 2;
  const top = floorY - car.height;
  return {
    car: drawRectangle(left, top, car.width, car.height, 3),
    carInterior: drawRectangle(
      left + frameWidth,
      top + HEADER_HEIGHT,
      car.width - 2 * frameWidth,
      car.height - HEADER_HEIGHT,
    ),
  };
}

/** A cab with center-opening doors that slide behind the front returns. */
export function drawPassengerCab(car: Car, floorY: number, doorOpening: number): Layers {
  'worklet';
  const frameWidth = car.width * 0.2;
  const halfOpening = car.width / 2 - frameWidth;
  const panelWidth = halfOpening * (1 - doorOpening);
  const doorHeight = car.height - HEADER_HEIGHT;
  const panelXs = [car.centerX - halfOpening, car.centerX + halfOpening - panelWidth];
  return {
    ...drawCab(car, floorY, frameWidth),
    carDoor: panelXs
      .map((x) => drawRectangle(x, floorY - doorHeight, panelWidth, doorHeight))
      .join(''),
  };
}

/** A cab whose barred gate telescopes upward; it is closed whenever the car moves. */
export function drawGatedCab(car: Car, floorY: number, gateOpening: number): Layers {
  'worklet';
  const frameWidth = 6;
  const left = car.centerX - car.width / 2 + frameWidth;
  const width = car.width - 2 * frameWidth;
  const top = floorY - car.height + HEADER_HEIGHT;
  const height = (car.height - HEADER_HEIGHT) * (1 - gateOpening);
  const gapCount = Math.round(width / 9);
  const bars = drawRepeated(
    gapCount - 1,
    (index) => `M${left + ((index + 1) * width) / gapCount} ${top}v${height}`,
  );
  return {
    ...drawCab(car, floorY, frameWidth),
    carGate: `${bars}M${left} ${top + height}h${width}`,
  };
}

export function drawPassenger(x: number, floorY: number): Layers {
  'worklet';
  return {
    load: `${drawCircle(x, floorY - 26, 3.2)}M${x - 3} ${floorY - 1}v-9h-2.5v-6a4 4 0 0 1 4-4h3a4 4 0 0 1 4 4v6h-2.5v9`,
  };
}

export function drawCounterweight(x: number, top: number): Layers {
  'worklet';
  return {
    machine: drawRectangle(x - 8, top, 16, 46, 2),
    detail: drawRepeated(4, (index) => `M${x - 8} ${top + 10 + index * 9}h16`),
  };
}
