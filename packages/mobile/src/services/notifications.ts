import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { DailyNotification } from '@/domain/daily/schedule';

export interface Notifications {
  /** Never prompts. Android does not distinguish "not requested yet" from "denied". */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to hasPermission(). */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces every pending notification. Delivered notifications are not removed. */
  replaceSchedule(notifications: DailyNotification[]): Promise<void>;
  /** Also receives the press that launched the app, possibly twice. Returns unsubscribe. */
  subscribeToPress(listener: (notificationId: string) => void): () => void;
}

const CHANNEL_ID = 'daily';

async function isPermitted({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  // Without the exact-alarm permission, Android leaves an exact trigger unscheduled and reports no
  // error. The permission starts denied on Android 14 and later.
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function scheduleNotification(
  { id, title, body, timestamp }: DailyNotification,
  alarmType: AlarmType,
): Promise<void> {
  // Notifee throws on a past timestamp, and this one may have passed since it was computed.
  if (timestamp <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        // The drawable that plugins/withNotificationIcon.js adds.
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
  );
}

async function replaceSchedule(notifications: DailyNotification[]): Promise<void> {
  // Reusing an ID replaces that notification, so an interrupted call never empties the schedule.
  const currentIds = new Set(notifications.map(({ id }) => id));
  const staleIds = (await notifee.getTriggerNotificationIds()).filter((id) => !currentIds.has(id));
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
  if (notifications.length === 0) return;

  await notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Daily',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  const alarmType = await getAlarmType();
  await Promise.all(notifications.map((entry) => scheduleNotification(entry, alarmType)));
}

/** Call at the entry point: Notifee needs its background handler before any component mounts. */
export function createDeviceNotifications(): Notifications {
  let pressListener: ((notificationId: string) => void) | undefined;
  let undeliveredId: string | undefined;

  function deliverPress(notificationId: string | undefined): void {
    if (notificationId === undefined) return;
    undeliveredId = pressListener ? undefined : notificationId;
    pressListener?.(notificationId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) deliverPress(detail.notification?.id);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    hasPermission: async () => isPermitted(await notifee.getNotificationSettings()),
    requestPermission: async () => isPermitted(await notifee.requestPermission()),
    // Notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    replaceSchedule,
    subscribeToPress(listener) {
      pressListener = listener;
      deliverPress(undeliveredId);
      // iOS reports the launching press as a foreground event instead.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((initial) => deliverPress(initial?.notification.id));
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
}
