import { formatTimeOfDay } from '@/domain/timeOfDay';
import { loadTestDevice } from '@/testing/device';
import { createMemoryStorage } from '@/testing/memoryStorage';

import { createFakeNotifications } from '../../../../dev/services/notifications';

async function startDevice({ hasPermission = true, keyValueStorage = createMemoryStorage() } = {}) {
  const notifications = createFakeNotifications();
  notifications.state.hasPermission = hasPermission;
  const { stores, services } = await loadTestDevice({
    services: { notifications },
    keyValueStorage,
  });
  const stopScheduling = stores.daily.getState().startScheduling();
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...stores,
    notifications,
    services,
    stopScheduling,
    listScheduledTimes: () => [
      ...new Set(
        notifications.state.scheduled.map(({ timestamp }) => formatTimeOfDay(new Date(timestamp))),
      ),
    ],
    async returnToForeground() {
      stores.device.setState({ isForeground: false });
      stores.device.setState({ isForeground: true });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 6, 0) });
});
afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('schedules 30 notifications at 07:00 by default', async () => {
    const { notifications, listScheduledTimes } = await startDevice();

    expect(notifications.state.scheduled).toHaveLength(30);
    expect(listScheduledTimes()).toEqual(['07:00']);
  });

  test('moves the schedule forward on foreground, also offline', async () => {
    const { notifications, device, returnToForeground } = await startDevice();
    device.setState({ isOnline: false });
    jest.setSystemTime(new Date(2027, 0, 20, 8, 0));

    await returnToForeground();

    expect(notifications.state.scheduled[0]?.id).toBe('2027-01-21');
  });

  test('clears the schedule when the Daily is turned off', async () => {
    const { notifications, settings } = await startDevice();

    settings.getState().updateSettings({ dailyEnabled: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(notifications.state.scheduled).toEqual([]);
  });

  test('keeps the last time when an earlier reschedule is slow', async () => {
    const { notifications, settings, listScheduledTimes } = await startDevice();
    const { replaceSchedule } = notifications;
    jest.spyOn(notifications, 'replaceSchedule').mockImplementationOnce(async (schedule) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await replaceSchedule(schedule);
    });

    settings.getState().updateSettings({ dailyTime: '08:00' });
    await jest.advanceTimersByTimeAsync(100);
    settings.getState().updateSettings({ dailyTime: '09:30' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listScheduledTimes()).toEqual(['09:30']);
  });

  test('reports a failure and recovers on the next foreground', async () => {
    const { notifications, daily, services, returnToForeground } = await startDevice();
    const error = new Error('Alarm limit reached');
    jest.spyOn(notifications, 'replaceSchedule').mockRejectedValueOnce(error);

    await returnToForeground();
    expect(daily.getState().hasScheduleError).toBe(true);
    expect(services.errorReporter.reportError).toHaveBeenCalledWith(error);

    await returnToForeground();
    expect(daily.getState().hasScheduleError).toBe(false);
  });

  test('ignores settings changes once stopped', async () => {
    const { settings, stopScheduling, listScheduledTimes } = await startDevice();

    stopScheduling();
    settings.getState().updateSettings({ dailyTime: '08:00' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listScheduledTimes()).toEqual(['07:00']);
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { notifications, daily } = await startDevice({ hasPermission: false });

    expect(notifications.state.permissionRequestCount).toBe(0);
    expect(daily.getState().permission).toBe('unrequested');
  });

  test('is requested once for two simultaneous calls', async () => {
    const { notifications, daily } = await startDevice({ hasPermission: false });

    await Promise.all([daily.getState().requestPermission(), daily.getState().requestPermission()]);

    expect(notifications.state.permissionRequestCount).toBe(1);
    expect(notifications.state.scheduled).toHaveLength(30);
  });

  test('stays denied after a restart', async () => {
    const options = { hasPermission: false, keyValueStorage: createMemoryStorage() };
    const { notifications, daily, storage } = await startDevice(options);
    notifications.state.shouldGrantPermission = false;
    await daily.getState().requestPermission();
    await storage.getState().flushWrites();

    expect((await startDevice(options)).daily.getState().permission).toBe('denied');
  });

  test('granted in the system settings schedules on foreground', async () => {
    const { notifications, returnToForeground } = await startDevice({ hasPermission: false });

    notifications.state.hasPermission = true;
    await returnToForeground();

    expect(notifications.state.scheduled).toHaveLength(30);
  });

  test('revoked in the system settings becomes denied on foreground', async () => {
    const { notifications, daily, returnToForeground } = await startDevice();

    notifications.state.hasPermission = false;
    await returnToForeground();

    expect(daily.getState().permission).toBe('denied');
  });
});

test('remembers a revealed answer after a restart', async () => {
  const options = { keyValueStorage: createMemoryStorage() };
  const { daily, storage } = await startDevice(options);

  daily.getState().revealAnswer('2027-01-10');
  await storage.getState().flushWrites();

  expect((await startDevice(options)).daily.getState().revealedDates).toEqual(['2027-01-10']);
});
