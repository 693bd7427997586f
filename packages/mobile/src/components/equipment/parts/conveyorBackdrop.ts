import { DRAWING_WIDTH, type Layers } from '../drawing';
import { drawLoop, getStepPose, HANDRAIL_HEIGHT, SPROCKET_RADIUS, type Conveyor } from './conveyor';
import { drawCircle, drawRectangle, drawRepeated, mergeLayers } from './shapes';

/** From the chain up to the floor plates, and down to the truss's bottom chord. */
const FLOOR_OFFSET = 11;
const TRUSS_DEPTH = 58;
const TRUSS_PANEL_COUNT = 14;
const GLASS_PANEL_COUNT = 6;
const MARGIN = 6;

function drawTruss(conveyor: Conveyor): Layers {
  const { start, end, runLength } = conveyor;
  const nodes = Array.from({ length: TRUSS_PANEL_COUNT + 1 }, (_, index) =>
    getStepPose(conveyor, (index * runLength) / TRUSS_PANEL_COUNT),
  );
  const bottomChord = nodes.map(({ x, y }) => `L${x} ${y + TRUSS_DEPTH}`).join('');
  const webNodes = nodes.map(({ x, y }, index) => `${x} ${y + (index % 2 ? 0 : TRUSS_DEPTH)}`);
  return {
    structure: `M${start.x - 34} ${start.y - FLOOR_OFFSET}V${start.y + TRUSS_DEPTH}${bottomChord}H${end.x + 66}V${end.y - FLOOR_OFFSET}`,
    guide: `M${webNodes.join('L')}`,
  };
}

/** The drive machine and its chain to the main shaft. */
function drawDriveMachine({ end }: Conveyor): Layers {
  const motorX = end.x + 48;
  const shaftY = end.y + SPROCKET_RADIUS;
  return {
    machine:
      drawRectangle(motorX - 9, end.y, 18, 27, 3) +
      drawRectangle(motorX - 12, end.y + 27, 24, TRUSS_DEPTH - 27, 2),
    detail: `M${motorX - 4} ${end.y + 7}v13m4-13v13m4-13v13`,
    roller: drawCircle(motorX, end.y + 41, 6),
    load: `M${end.x + 7} ${shaftY - 12}L${motorX + 3} ${end.y + 36}M${end.x - 3} ${shaftY + 14}L${motorX - 1} ${end.y + 47}`,
  };
}

/** Truss, floor plates with combs, drive machine, step chain, balustrade and handrail. */
export function drawConveyorBackdrop(conveyor: Conveyor): Layers {
  const { start, end, runLength } = conveyor;
  const handrail = drawLoop(conveyor, -HANDRAIL_HEIGHT);
  const glassJoints = drawRepeated(GLASS_PANEL_COUNT - 1, (index) => {
    const { x, y } = getStepPose(conveyor, ((index + 1) * runLength) / GLASS_PANEL_COUNT);
    return `M${x} ${y - HANDRAIL_HEIGHT}v${2 * SPROCKET_RADIUS}`;
  });
  const startFloorY = start.y - FLOOR_OFFSET;
  const endFloorY = end.y - FLOOR_OFFSET;
  return mergeLayers(drawTruss(conveyor), drawDriveMachine(conveyor), {
    tint: handrail,
    handrail,
    guide: glassJoints,
    structure: drawLoop(conveyor, 0),
    outline: `M${MARGIN} ${startFloorY}H${start.x}M${DRAWING_WIDTH - MARGIN} ${endFloorY}H${end.x}`,
    accent: `M${start.x} ${startFloorY - 1}l12 5h-12zM${end.x} ${endFloorY - 1}l-12 5h12z`,
  });
}
