// The worklets compiler turns these declarations into constants, so in this directory a worklet
// must be declared before the worklets that call it.

import type { Layers, LayerName } from '../drawing';

export function mergeLayers(...parts: Layers[]): Layers {
  'worklet';
  const merged: Layers = {};
  for (const part of parts) {
    for (const layerName of Object.keys(part) as LayerName[]) {
      merged[layerName] = (merged[layerName] ?? '') + part[layerName];
    }
  }
  return merged;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  'worklet';
  let path = '';
  for (let index = 0; index < count; index += 1) path += drawItem(index);
  return path;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): string {
  'worklet';
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const arc = `a${radius} ${radius} 0 0 1 `;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc}${radius} ${radius}` +
    `v${innerHeight}${arc}${-radius} ${radius}` +
    `h${-innerWidth}${arc}${-radius} ${-radius}` +
    `v${-innerHeight}${arc}${radius} ${-radius}z`
  );
}

export function drawCircle(x: number, y: number, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 0 1 `;
  return `M${x - radius} ${y}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
}

/** `angle` is in radians, clockwise on screen. */
export function drawSpokes(x: number, y: number, radius: number, angle: number): string {
  'worklet';
  return drawRepeated(3, (index) => {
    const offsetX = radius * Math.cos(angle + (index * Math.PI) / 3);
    const offsetY = radius * Math.sin(angle + (index * Math.PI) / 3);
    return `M${x - offsetX} ${y - offsetY}L${x + offsetX} ${y + offsetY}`;
  });
}

/** `rimTravel` is the distance that the rope or chain has moved, clockwise. */
export function drawSheave(x: number, y: number, radius: number, rimTravel: number): Layers {
  'worklet';
  const innerRadius = radius * 0.7;
  return {
    wheel: drawCircle(x, y, radius - 1.5),
    detail: drawCircle(x, y, innerRadius) + drawSpokes(x, y, innerRadius, rimTravel / radius),
    accent: drawCircle(x, y, radius * 0.18),
  };
}

/** A 36 by 26 motor on feet that reach down to `baseY`. */
export function drawMotor(x: number, y: number, baseY: number): Layers {
  return {
    machine: drawRectangle(x, y, 36, 26, 4),
    detail: `M${x + 8} ${y + 6}v14m7-14v14m7-14v14M${x + 6} ${y + 26}V${baseY}M${x + 30} ${y + 26}V${baseY}`,
  };
}

/** Section hatching below a horizontal surface. */
export function drawHatching(startX: number, endX: number, y: number): string {
  return drawRepeated(Math.floor((endX - startX) / 9), (index) => {
    return `M${startX + 7 + index * 9} ${y + 1}l-6 6`;
  });
}
