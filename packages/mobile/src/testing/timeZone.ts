const { runInThisContext } = jest.requireActual('node:vm');

// Jest gives tests a copy of process.env. Only the real one resets Node's time zone.
const hostEnvironment: { TZ?: string } = runInThisContext('process.env');

export const TEST_TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/St_Johns',
  // Daylight saving skips midnight.
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  // Daylight saving moves the clock by 30 minutes.
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export function runInTimeZone<Result>(timeZone: string, action: () => Result): Result {
  const previousTimeZone = hostEnvironment.TZ;
  hostEnvironment.TZ = timeZone;
  try {
    return action();
  } finally {
    if (previousTimeZone === undefined) delete hostEnvironment.TZ;
    else hostEnvironment.TZ = previousTimeZone;
  }
}
