import type { Layers } from '../drawing';
import type { CarState } from './carMotion';
import { getFloorY, type Hoistway } from './hoistway';
import { drawCircle, drawRectangle, mergeLayers } from './shapes';

export interface BiPartingDoor {
  centerX: number;
  width: number;
  height: number;
  /** Height of the sill above the landing floor. */
  sillHeight: number;
}

const SHEAVE_RADIUS = 4;

/** The panels counterbalance each other through a chain over a sheave on each side. */
function drawDoor(door: BiPartingDoor, sillY: number, opening: number): Layers {
  'worklet';
  const { centerX, width, height } = door;
  const left = centerX - width / 2;
  const panelHeight = height / 2;
  const upperEdgeY = sillY - panelHeight * (1 + opening);
  const lowerEdgeY = sillY - panelHeight * (1 - opening);
  const sheaveY = sillY - height - 9;
  const upperChevron = `M${centerX - 6} ${upperEdgeY - panelHeight / 2 + 3}l6-6 6 6`;
  const lowerChevron = `M${centerX - 6} ${lowerEdgeY + panelHeight / 2 - 3}l6 6 6-6`;

  const chains = [-1, 1].map((side): Layers => {
    const edgeX = centerX + (side * width) / 2;
    const innerX = edgeX + side * 4;
    const outerX = innerX + side * 2 * SHEAVE_RADIUS;
    return {
      rope: `M${innerX} ${upperEdgeY - 3}V${sheaveY}M${outerX} ${sheaveY}V${lowerEdgeY + 6}`,
      detail: `M${edgeX} ${upperEdgeY - 3}H${innerX}M${edgeX} ${lowerEdgeY + 6}H${outerX}`,
      roller: drawCircle(innerX + side * SHEAVE_RADIUS, sheaveY, SHEAVE_RADIUS),
    };
  });
  return mergeLayers(...chains, {
    landingDoor:
      drawRectangle(left, upperEdgeY - panelHeight, width, panelHeight) +
      drawRectangle(left, lowerEdgeY, width, panelHeight),
    indicator: upperChevron + lowerChevron,
  });
}

/** One door per landing; only the door at the car's landing opens. */
export function drawBiPartingDoors(hoistway: Hoistway, door: BiPartingDoor, car: CarState): Layers {
  'worklet';
  const doors: Layers[] = [];
  for (let floorIndex = 0; floorIndex < hoistway.floorCount; floorIndex += 1) {
    const opening = floorIndex === Math.round(car.floorPosition) ? car.doorOpening : 0;
    doors.push(drawDoor(door, getFloorY(hoistway, floorIndex) - door.sillHeight, opening));
  }
  return mergeLayers(...doors);
}
