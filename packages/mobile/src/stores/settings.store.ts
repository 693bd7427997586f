import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from './dependencies';
import { persistStore } from './storage/persistStore';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

const settingsSchema = z.object({
  dailyEnabled: z.boolean(),
  dailyTime: z.iso.time({ precision: -1 }),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  appearance: z.enum(['system', 'light', 'dark']),
  /** Whether text and audio may be sent to the AI service. */
  aiConsent: z.enum(['unasked', 'granted', 'declined']),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore({ storage }: StoreDependencies): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, _get, store) => ({
    dailyEnabled: true,
    dailyTime: '07:00',
    speechRate: 1,
    appearance: 'system',
    aiConsent: 'unasked',
    loadSettings: () => persistStore(store, storage, 'settings', settingsSchema),
    updateSettings: (changes) => set(changes),
  }));
}
