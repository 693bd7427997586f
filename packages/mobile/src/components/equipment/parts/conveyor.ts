import type { Layers } from '../drawing';
import { drawCircle, drawSheave, mergeLayers } from './shapes';

export const SPROCKET_RADIUS = 20;
/** One link per spoke interval, so chain and sprockets repeat after the same distance. */
export const CHAIN_PITCH = (SPROCKET_RADIUS * Math.PI) / 3;
/** Vertical offset of the handrail loop above the chain loop. */
export const HANDRAIL_HEIGHT = 58;
const TRANSITION_RADIUS = 36;

interface Pose {
  x: number;
  y: number;
  /** Radians, clockwise on screen. */
  angle: number;
}

interface Segment {
  length: number;
  /** Positive turns clockwise; 0 is straight. */
  curvature: number;
}

/** A closed chain path: the carrying run and one turnaround, then the same rotated by 180°. */
export interface Conveyor {
  start: Pose;
  /** The end of the carrying run, above the drive sprocket. */
  end: Pose;
  segments: Segment[];
  runLength: number;
  linkCount: number;
}

function advancePose({ x, y, angle }: Pose, curvature: number, distance: number): Pose {
  'worklet';
  const turn = curvature * distance;
  const chord = curvature === 0 ? distance : (2 * Math.sin(turn / 2)) / curvature;
  return {
    x: x + chord * Math.cos(angle + turn / 2),
    y: y + chord * Math.sin(angle + turn / 2),
    angle: angle + turn,
  };
}

export function createConveyor(
  origin: { x: number; y: number },
  linkCount: number,
  inclineDegrees: number,
): Conveyor {
  const turnaroundLength = Math.PI * SPROCKET_RADIUS;
  const runLength = (linkCount * CHAIN_PITCH) / 2 - turnaroundLength;
  const landingLength = 1.5 * CHAIN_PITCH;
  const transitionLength = (TRANSITION_RADIUS * inclineDegrees * Math.PI) / 180;
  const run: Segment[] = [
    { length: landingLength, curvature: 0 },
    { length: transitionLength, curvature: -1 / TRANSITION_RADIUS },
    { length: runLength - 2 * (landingLength + transitionLength), curvature: 0 },
    { length: transitionLength, curvature: 1 / TRANSITION_RADIUS },
    { length: landingLength, curvature: 0 },
  ];
  const half = [...run, { length: turnaroundLength, curvature: 1 / SPROCKET_RADIUS }];
  const start = { ...origin, angle: 0 };
  const end = run.reduce(
    (pose, { curvature, length }) => advancePose(pose, curvature, length),
    start,
  );
  return { start, end, segments: [...half, ...half], runLength, linkCount };
}

/** The returned angle is that of a step: level on both runs, rotating only at the sprockets. */
export function getStepPose(conveyor: Conveyor, distance: number): Pose {
  'worklet';
  let remainingDistance = distance % (conveyor.linkCount * CHAIN_PITCH);
  let pose = conveyor.start;
  let stepAngle = 0;
  for (const { length, curvature } of conveyor.segments) {
    const segmentDistance = Math.min(length, remainingDistance);
    pose = advancePose(pose, curvature, segmentDistance);
    if (curvature === 1 / SPROCKET_RADIUS) stepAngle += curvature * segmentDistance;
    remainingDistance -= segmentDistance;
    if (remainingDistance <= 0) break;
  }
  return { x: pose.x, y: pose.y, angle: stepAngle };
}

export function drawLoop(conveyor: Conveyor, offsetY: number): string {
  let pose = { ...conveyor.start, y: conveyor.start.y + offsetY };
  let path = `M${pose.x} ${pose.y}`;
  for (const { length, curvature } of conveyor.segments) {
    pose = advancePose(pose, curvature, length);
    const radius = Math.abs(1 / curvature);
    const command = curvature === 0 ? 'L' : `A${radius} ${radius} 0 0 ${curvature > 0 ? 1 : 0} `;
    path += `${command}${pose.x} ${pose.y}`;
  }
  return `${path}z`;
}

/**
 * Steps with the outline `profile`, their rollers, both sprockets, and the marks on a handrail that
 * runs at step speed. One cycle advances the chain by two links.
 */
export function drawConveyorFrame(
  conveyor: Conveyor,
  profile: readonly (readonly [number, number])[],
  progress: number,
): Layers {
  'worklet';
  const travel = progress * 2 * CHAIN_PITCH;
  let step = '';
  let roller = '';
  let handrailMark = '';
  for (let index = 0; index < conveyor.linkCount; index += 1) {
    const { x, y, angle } = getStepPose(conveyor, travel + index * CHAIN_PITCH);
    const cosine = Math.cos(angle);
    const sine = Math.sin(angle);
    const corners = profile.map(
      ([cornerX, cornerY]) =>
        `${x + cornerX * cosine - cornerY * sine} ${y + cornerX * sine + cornerY * cosine}`,
    );
    step += `M${corners.join('L')}z`;
    roller += drawCircle(x, y, 1.8);
    if (index % 2 === 0) handrailMark += drawCircle(x, y - HANDRAIL_HEIGHT, 1.4);
  }
  const sprockets = [conveyor.start, conveyor.end].map(({ x, y }) =>
    drawSheave(x, y + SPROCKET_RADIUS, SPROCKET_RADIUS, travel),
  );
  return mergeLayers(...sprockets, { step, roller, handrailMark });
}
