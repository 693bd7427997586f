import type { Layers } from '../drawing';
import { drawCircle, drawRectangle, drawSpokes } from './shapes';

export interface Jack {
  centerX: number;
  cylinderTop: number;
  cylinderBottom: number;
  plungerLength: number;
}

export interface PowerUnit {
  left: number;
  baseY: number;
}

const TANK_WIDTH = 56;
const TANK_HEIGHT = 44;
const LEG_HEIGHT = 6;

/** The cylinder, its packing head, the oil in it and the plunger. */
export function drawJack(jack: Jack, plungerTop: number): Layers {
  'worklet';
  const { centerX, cylinderTop, cylinderBottom, plungerLength } = jack;
  const cylinder = drawRectangle(centerX - 8, cylinderTop, 16, cylinderBottom - cylinderTop);
  return {
    oil: cylinder,
    outline: cylinder,
    machine: drawRectangle(centerX - 3.5, plungerTop, 7, plungerLength),
    roller: drawRectangle(centerX - 10, cylinderTop - 3, 20, 5, 1),
  };
}

/** The tank with its control valve, and the supply line to the cylinder at `inletY`. */
export function drawPowerUnit({ left, baseY }: PowerUnit, jack: Jack, inletY: number): Layers {
  const tankTop = baseY - LEG_HEIGHT - TANK_HEIGHT;
  return {
    outline:
      drawRectangle(left, tankTop, TANK_WIDTH, TANK_HEIGHT, 3) +
      `M${left + 8} ${baseY}v${-LEG_HEIGHT}M${left + TANK_WIDTH - 8} ${baseY}v${-LEG_HEIGHT}`,
    machine: drawRectangle(left + 6, tankTop - 12, 24, 12, 2),
    detail: `M${left + 12} ${tankTop - 12}v-6m6 6v-6m6 6v-6`,
    rope: `M${left + 18} ${tankTop + 21}V${tankTop}M${left + 6} ${tankTop - 6}h-10a4 4 0 0 0-4 4V${inletY - 4}a4 4 0 0 1-4 4H${jack.centerX + 8}`,
  };
}

/**
 * The oil level falls as the jack extends (`extension` in [0, 1]). The pump turns only on the way
 * up, because the car descends by gravity.
 */
export function drawTankContents(unit: PowerUnit, extension: number, direction: number): Layers {
  'worklet';
  const tankBottom = unit.baseY - LEG_HEIGHT;
  const oilDepth = 39 - 13 * extension;
  const pumpX = unit.left + 18;
  const pumpY = tankBottom - 13;
  const pumpAngle = direction > 0 ? extension * 8 * Math.PI : 0;
  return {
    oil: drawRectangle(unit.left, tankBottom - oilDepth, TANK_WIDTH, oilDepth),
    machine: drawRectangle(pumpX + 8, pumpY - 6, 22, 12, 2),
    wheel: drawCircle(pumpX, pumpY, 9),
    detail: drawSpokes(pumpX, pumpY, 6, pumpAngle),
  };
}
