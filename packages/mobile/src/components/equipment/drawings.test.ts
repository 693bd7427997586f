import fc from 'fast-check';

import { DRAWING_HEIGHT, DRAWING_WIDTH, getLayerNames, type Layers } from './drawing';
import { getCarState } from './parts/carMotion';
import { CHAIN_PITCH, createConveyor, getStepPose } from './parts/conveyor';
import { selectDrawing } from './selectDrawing';

const DRAWINGS = [
  ['traction elevator', selectDrawing('elevator')],
  ['hydraulic elevator', selectDrawing('elevator', 'hydraulic')],
  ['freight elevator', selectDrawing('freight')],
  ['escalator', selectDrawing('escalator')],
  ['moving walk', selectDrawing('moving_walk')],
  ['LULA elevator', selectDrawing('lula')],
  ['dumbwaiter', selectDrawing('dumbwaiter')],
] as const;

const PROGRESS = fc.double({ min: 0, max: 1, noNaN: true });

/** The start point of each subpath. */
function getOrigins(path = '') {
  return [...path.matchAll(/M(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Walks the closures that the worklets compiler copies to the UI runtime. */
function findNonWorklets(value: unknown, path: string): string[] {
  if (typeof value === 'function') {
    return '__closure' in value ? findNonWorklets(value.__closure, path) : [path];
  }
  if (typeof value !== 'object' || value === null) return value === undefined ? [path] : [];
  return Object.entries(value).flatMap(([key, child]) => findNonWorklets(child, `${path}.${key}`));
}

describe.each(DRAWINGS)('%s', (_name, { drawFrame, backdrop }) => {
  // The browser and Jest have one runtime, so a violation would crash only on a phone.
  it('calls only worklets, declared before their use', () => {
    expect(findNonWorklets(drawFrame, 'drawFrame')).toEqual([]);
  });

  it('has the same layers in every frame', () => {
    fc.assert(
      fc.property(PROGRESS, (progress) => {
        expect(getLayerNames(drawFrame(progress))).toEqual(getLayerNames(drawFrame(0)));
      }),
      { seed: 1 },
    );
  });

  it('produces valid path data that starts inside the canvas', () => {
    fc.assert(
      fc.property(PROGRESS, (progress) => {
        const path = [...Object.values(backdrop), ...Object.values(drawFrame(progress))].join('');
        expect(path).toMatch(/^M[MLHVAmlhvaz\d .e-]+$/);
        expect(
          getOrigins(path).filter(
            ({ x, y }) => x < 0 || x > DRAWING_WIDTH || y < 0 || y > DRAWING_HEIGHT,
          ),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('ends its cycle where it began', () => {
    const getPositions = ({ car, step, machine, handrailMark }: Layers) =>
      getOrigins([car, step, machine, handrailMark].join(''))
        .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`)
        .sort();
    expect(getPositions(drawFrame(1 - 1e-9))).toEqual(getPositions(drawFrame(0)));
  });
});

describe('mechanics', () => {
  function getDescent(equipmentType: 'elevator' | 'freight' | 'lula', layerName: keyof Layers) {
    const [start, end] = [0, 0.1].map(
      (progress) => getOrigins(selectDrawing(equipmentType).drawFrame(progress)[layerName])[0]?.y,
    );
    return Number(end) - Number(start);
  }

  it.each(['elevator', 'freight'] as const)(
    'lowers the %s counterweight as far as the car rises',
    (equipmentType) => {
      expect(getDescent(equipmentType, 'car')).toBeLessThan(0);
      expect(getDescent(equipmentType, 'machine')).toBeCloseTo(-getDescent(equipmentType, 'car'));
    },
  );

  it('raises the LULA car twice as far as the plunger', () => {
    expect(getDescent('lula', 'car')).toBeLessThan(0);
    expect(getDescent('lula', 'car')).toBeCloseTo(2 * getDescent('lula', 'machine'));
  });

  it('opens the doors only while the car is stopped at a landing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1000 }), (frameIndex) => {
        const { doorOpening, direction, floorPosition } = getCarState(frameIndex / 1000, [0, 2, 1]);
        const isAtLanding = direction === 0 && Number.isInteger(floorPosition);
        expect(doorOpening === 0 || isAtLanding).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it('keeps escalator steps level along the carrying run', () => {
    const conveyor = createConveyor({ x: 0, y: 0 }, 34, 30);
    const linkCount = Math.floor(conveyor.runLength / CHAIN_PITCH);
    const angles = Array.from(
      { length: linkCount },
      (_, index) => getStepPose(conveyor, index * CHAIN_PITCH).angle,
    );
    expect(new Set(angles)).toEqual(new Set([0]));
  });
});
