import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

// Notifee's own JavaScript, including its argument validation, runs over a mocked native module.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const native = NativeModules.NotifeeApiModule;
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
const testOnIos = Platform.OS === 'ios' ? test : test.skip;

function createNotification(id: string, delayMs = 60_000) {
  return { id, title: 'Daily', body: 'Where do you look?', timestamp: Date.now() + delayMs };
}

function setSystemSettings(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  native.getNotificationSettings = jest.fn(async () => ({
    authorizationStatus,
    android: { alarm },
  }));
}

function emitForegroundEvent(type: EventType, id: string) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: { id } },
  });
}

beforeEach(() => {
  const cancelNotifications = jest.fn(async () => undefined);
  Object.assign(native, {
    requestPermission: jest.fn(async () => ({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    getTriggerNotificationIds: jest.fn(async () => []),
    getInitialNotification: jest.fn(async () => null),
    openNotificationSettings: jest.fn(async () => undefined),
    cancelAllNotificationsWithIds: cancelNotifications,
    cancelTriggerNotificationsWithIds: cancelNotifications,
  });
  setSystemSettings(AuthorizationStatus.AUTHORIZED);
});

describe('permission', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, false],
    [AuthorizationStatus.DENIED, false],
    [AuthorizationStatus.AUTHORIZED, true],
    [AuthorizationStatus.PROVISIONAL, true],
  ])('reads authorization status %i as %s without prompting', async (status, expected) => {
    setSystemSettings(status);

    expect(await createDeviceNotifications().hasPermission()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test('returns the answer to the prompt', async () => {
    setSystemSettings(AuthorizationStatus.NOT_DETERMINED);

    expect(await createDeviceNotifications().requestPermission()).toBe(true);
  });

  testOnAndroid('treats a blocked channel as denied', async () => {
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await createDeviceNotifications().hasPermission()).toBe(false);
  });

  test('opens the system settings', async () => {
    await createDeviceNotifications().openSystemSettings();

    const openSettings =
      Platform.OS === 'android' ? native.openNotificationSettings : Linking.openSettings;
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('replaceSchedule', () => {
  test('creates one non-repeating trigger for each notification', async () => {
    const notifications = [createNotification('a'), createNotification('b', 120_000)];

    await createDeviceNotifications().replaceSchedule(notifications);

    expect(native.createTriggerNotification.mock.calls).toMatchObject(
      notifications.map(({ timestamp, ...content }) => [
        content,
        { timestamp, repeatFrequency: -1 },
      ]),
    );
  });

  test('skips a notification whose time has passed', async () => {
    const notifications = [createNotification('past', -1), createNotification('future')];

    await createDeviceNotifications().replaceSchedule(notifications);

    expect(native.createTriggerNotification.mock.calls).toMatchObject([[{ id: 'future' }, {}]]);
  });

  test('cancels only the pending notifications absent from the new schedule', async () => {
    native.getTriggerNotificationIds.mockResolvedValue(['stale', 'current']);

    await createDeviceNotifications().replaceSchedule([createNotification('current')]);

    expect(native.cancelTriggerNotificationsWithIds.mock.calls[0][0]).toEqual(['stale']);
  });

  testOnAndroid(
    'posts to the created channel, with a press action that opens the app',
    async () => {
      await createDeviceNotifications().replaceSchedule([createNotification('a')]);

      expect(native.createTriggerNotification.mock.calls[0][0].android).toMatchObject({
        channelId: native.createChannel.mock.calls[0][0].id,
        pressAction: { id: 'default', launchActivity: 'default' },
      });
    },
  );

  testOnAndroid.each([
    ['exact', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['inexact', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('uses an %s alarm when the alarm setting is %i', async (_name, setting, expectedType) => {
    setSystemSettings(AuthorizationStatus.AUTHORIZED, setting);

    await createDeviceNotifications().replaceSchedule([createNotification('a')]);

    expect(native.createTriggerNotification.mock.calls[0][1].alarmManager.type).toBe(expectedType);
  });
});

describe('subscribeToPress', () => {
  test('reports presses and ignores other events', () => {
    const listener = jest.fn();
    createDeviceNotifications().subscribeToPress(listener);

    emitForegroundEvent(EventType.DELIVERED, 'delivered');
    emitForegroundEvent(EventType.PRESS, 'pressed');

    expect(listener.mock.calls).toEqual([['pressed']]);
  });

  test('reports a background press once, to the first subscriber', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    const notifications = createDeviceNotifications();
    const listener = jest.fn();

    await onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType.PRESS,
      detail: { notification: { id: 'pressed' } },
    });
    notifications.subscribeToPress(listener)();
    notifications.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([['pressed']]);
  });

  testOnIos('reports a cold-start press that precedes the subscription', () => {
    const notifications = createDeviceNotifications();
    const listener = jest.fn();

    emitForegroundEvent(EventType.PRESS, 'launch');
    notifications.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([['launch']]);
    expect(native.getInitialNotification).not.toHaveBeenCalled();
  });

  testOnAndroid('reports the initial notification on a cold start', async () => {
    native.getInitialNotification.mockResolvedValue({ notification: { id: 'launch' } });

    const pressedId = new Promise((resolve) => {
      createDeviceNotifications().subscribeToPress(resolve);
    });

    expect(await pressedId).toBe('launch');
  });
});
