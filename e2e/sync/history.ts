import fc from 'fast-check';

const HOUR_MS = 3_600_000;
const MAX_DEVICE_COUNT = 3;

const deviceIndex = fc.nat(MAX_DEVICE_COUNT - 1);

const change = fc.record({
  type: fc.constantFrom('create', 'edit', 'edit', 'edit', 'addEvidence', 'delete'),
  sessionIndex: fc.nat(2),
});

/** What happens to one request. A `delayed` one fails, then reaches the server after the next. */
const requestEvent = fc.record({
  fault: fc.constantFrom('none', 'none', 'none', 'requestLost', 'responseLost', 'delayed'),
  changeDuringRequest: fc.option(change, { freq: 2 }),
});

const step = fc.oneof(
  { weight: 10, arbitrary: fc.record({ type: fc.constant('change'), deviceIndex, change }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      deviceIndex,
      requestEvents: fc.array(requestEvent, { maxLength: 3 }),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('syncAllInParallel'), deviceIndex }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('toggleConnection'), deviceIndex }) },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('crashDuringSync'),
      deviceIndex,
      storedWriteCount: fc.nat(3),
    }),
  },
);

/** Two or three devices, one per clock offset, and what they do. */
export const historyArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(-HOUR_MS, -1_000, 0, 1_000, HOUR_MS), {
    minLength: 2,
    maxLength: MAX_DEVICE_COUNT,
  }),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type Change = ValueOf<typeof change>;
export type RequestEvent = ValueOf<typeof requestEvent>;
export type History = ValueOf<typeof historyArbitrary>;
