import type { DailyNotification } from '@/domain/daily/schedule';
import type { Notifications } from '@/services/notifications';

export interface FakeNotificationsState {
  hasPermission: boolean;
  /** The user's answer to the permission prompt. */
  shouldGrantPermission: boolean;
  permissionRequestCount: number;
  systemSettingsOpenCount: number;
  scheduled: DailyNotification[];
}

export interface FakeNotifications extends Notifications {
  state: FakeNotificationsState;
  /** A press before the app subscribes simulates a cold start. */
  pressNotification(notificationId: string): void;
}

declare global {
  /** Read and written by tests, and from the browser console. */
  var fakeNotifications: FakeNotificationsState;
}

const PERMISSION_STORAGE_KEY = 'fakeNotifications.hasPermission';
const POLL_INTERVAL_MS = 1000;

function showBanner({ title, body }: DailyNotification, onPress: () => void): void {
  const banner = document.createElement('button');
  banner.setAttribute('aria-label', `Notification: ${title}. ${body}`);
  banner.style.cssText = `position:fixed;top:8px;left:8px;right:8px;z-index:9999;padding:14px 16px;
    border:0;border-radius:18px;background:#F1F5F9;color:#0F172A;box-shadow:0 6px 24px #0007;
    font:15px/1.35 system-ui,sans-serif;text-align:left;cursor:pointer`;
  const heading = document.createElement('strong');
  heading.textContent = title;
  banner.append(heading, document.createElement('br'), body);
  banner.onclick = () => {
    banner.remove();
    onPress();
  };
  document.body.append(banner);
}

/**
 * In a browser, a notification appears at its time as a banner that can be pressed, the permission
 * survives a reload, and `?notification=<id>` in the address simulates a launch by that one.
 */
export function createFakeNotifications(): FakeNotifications {
  const isBrowser = typeof document !== 'undefined';
  const state: FakeNotificationsState = {
    hasPermission: isBrowser && localStorage.getItem(PERMISSION_STORAGE_KEY) === 'true',
    shouldGrantPermission: true,
    permissionRequestCount: 0,
    systemSettingsOpenCount: 0,
    scheduled: [],
  };
  globalThis.fakeNotifications = state;

  let pressListener: ((notificationId: string) => void) | undefined;
  let undeliveredId = isBrowser ? new URLSearchParams(location.search).get('notification') : null;

  function pressNotification(notificationId: string): void {
    undeliveredId = pressListener ? null : notificationId;
    pressListener?.(notificationId);
  }

  function deliverDueNotifications(): void {
    const due = state.scheduled.filter(({ timestamp }) => timestamp <= Date.now());
    state.scheduled = state.scheduled.filter((entry) => !due.includes(entry));
    for (const entry of due) showBanner(entry, () => pressNotification(entry.id));
  }

  // setTimeout cannot wait 30 days: its delay overflows after 24.8.
  if (isBrowser) setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    state,
    pressNotification,
    hasPermission: async () => state.hasPermission,
    async requestPermission() {
      state.permissionRequestCount += 1;
      state.hasPermission = state.shouldGrantPermission;
      if (isBrowser) localStorage.setItem(PERMISSION_STORAGE_KEY, String(state.hasPermission));
      return state.hasPermission;
    },
    async openSystemSettings() {
      state.systemSettingsOpenCount += 1;
    },
    async replaceSchedule(notifications) {
      state.scheduled = notifications;
    },
    subscribeToPress(listener) {
      pressListener = listener;
      if (undeliveredId) pressNotification(undeliveredId);
      return () => {
        pressListener = undefined;
      };
    },
  };
}
