export interface CarState {
  /** Fractional floor index; 0 is the lowest landing. */
  floorPosition: number;
  /** 1 up, -1 down, 0 stopped at a landing. */
  direction: number;
  /** 0 closed, 1 fully open. */
  doorOpening: number;
}

/** The share of each trip spent moving; the doors cycle in the remainder. */
const TRAVEL_FRACTION = 0.6;
/** The share of a door cycle spent opening, and again closing. */
const DOOR_MOTION_FRACTION = 0.36;

function easeInOut(fraction: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, fraction)))) / 2;
}

/** The car visits the floor indexes in `stops` in order, then returns to the first. */
export function getCarState(progress: number, stops: readonly number[]): CarState {
  'worklet';
  const tripPosition = (progress % 1) * stops.length;
  const tripIndex = Math.floor(tripPosition);
  const tripProgress = tripPosition - tripIndex;
  const origin = stops[tripIndex] ?? 0;
  const destination = stops[(tripIndex + 1) % stops.length] ?? 0;
  const doorProgress = (tripProgress - TRAVEL_FRACTION) / (1 - TRAVEL_FRACTION);
  return {
    floorPosition: origin + (destination - origin) * easeInOut(tripProgress / TRAVEL_FRACTION),
    direction: tripProgress < TRAVEL_FRACTION ? Math.sign(destination - origin) : 0,
    doorOpening: easeInOut(Math.min(doorProgress, 1 - doorProgress) / DOOR_MOTION_FRACTION),
  };
}
