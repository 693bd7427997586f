import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDailySchedule } from '@/domain/daily/schedule';

import type { StoreDependencies } from './dependencies';
import type { SettingsState } from './settings.store';
import { persistStore } from './storage/persistStore';

const MAX_REVEALED_DATE_COUNT = 120;

const dailySchema = z.object({
  /** Keyed by date, so that an item is hidden again when the rotation returns to it. */
  revealedDates: z.array(z.iso.date()),
  /** Android reports a permission that was never requested as denied. */
  hasRequestedPermission: z.boolean(),
});

export type NotificationPermission = 'unknown' | 'unrequested' | 'granted' | 'denied';

export interface DailyState extends z.infer<typeof dailySchema> {
  permission: NotificationPermission;
  hasScheduleError: boolean;
  loadDaily(): Promise<void>;
  /** Schedules now, on foreground and on a settings change. Returns a function that stops it. */
  startScheduling(): () => void;
  /** Reads the permission without prompting, then replaces the scheduled notifications. */
  rescheduleNotifications(): Promise<void>;
  /** Shows the system prompt once. Call it only in response to a user action. */
  requestPermission(): Promise<void>;
  revealAnswer(dateKey: string): void;
}

export function createDailyStore(
  { services: { notifications, errorReporter }, storage, device }: StoreDependencies,
  settings: StoreApi<SettingsState>,
): StoreApi<DailyState> {
  let lastReschedule = Promise.resolve();

  return createStore<DailyState>((set, get, store) => {
    function handleFailure(error: unknown): void {
      errorReporter.reportError(error);
      set({ hasScheduleError: true });
    }

    async function readPermission(): Promise<NotificationPermission> {
      if (await notifications.hasPermission()) return 'granted';
      return get().hasRequestedPermission ? 'denied' : 'unrequested';
    }

    async function replaceSchedule(): Promise<void> {
      const permission = await readPermission();
      // Once granted, a later revocation is a denial, even if this app never prompted.
      set(permission === 'granted' ? { permission, hasRequestedPermission: true } : { permission });
      const { dailyEnabled, dailyTime } = settings.getState();
      const isActive = dailyEnabled && permission === 'granted';
      await notifications.replaceSchedule(
        isActive ? createDailySchedule(dailyTime, new Date()) : [],
      );
      set({ hasScheduleError: false });
    }

    function rescheduleNotifications(): Promise<void> {
      // Calls are serialized, so that a slow earlier one cannot overwrite a later schedule.
      lastReschedule = lastReschedule.then(replaceSchedule).catch(handleFailure);
      return lastReschedule;
    }

    return {
      revealedDates: [],
      hasRequestedPermission: false,
      permission: 'unknown',
      hasScheduleError: false,
      loadDaily: () => persistStore(store, storage, 'daily', dailySchema),
      rescheduleNotifications,

      startScheduling() {
        const unsubscribeFromDevice = device.subscribe((state, previous) => {
          if (state.isForeground && !previous.isForeground) void rescheduleNotifications();
        });
        const unsubscribeFromSettings = settings.subscribe((state, previous) => {
          const hasChanged =
            state.dailyEnabled !== previous.dailyEnabled || state.dailyTime !== previous.dailyTime;
          if (hasChanged) void rescheduleNotifications();
        });
        void rescheduleNotifications();
        return () => {
          unsubscribeFromDevice();
          unsubscribeFromSettings();
        };
      },

      async requestPermission() {
        if (get().hasRequestedPermission) return;
        set({ hasRequestedPermission: true });
        try {
          await notifications.requestPermission();
        } catch (error) {
          errorReporter.reportError(error);
          set({ hasRequestedPermission: false });
        }
        await rescheduleNotifications();
      },

      revealAnswer(dateKey) {
        const revealedDates = [...new Set([...get().revealedDates, dateKey])];
        set({ revealedDates: revealedDates.slice(-MAX_REVEALED_DATE_COUNT) });
      },
    };
  });
}
