import { createStore, type StoreApi } from 'zustand/vanilla';

/** `useDeviceMonitor` keeps connectivity and the app state current. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Speech is being recorded or transcribed, so its field is not ready to submit. */
  isDictating: boolean;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    isDictating: false,
  }));
}

/** Calls `listener` when the app returns to the foreground or reconnects, while it is online. */
export function subscribeToResume(device: StoreApi<DeviceState>, listener: () => void): () => void {
  return device.subscribe((state, previousState) => {
    const hasForegrounded = state.isForeground && !previousState.isForeground;
    if (state.isOnline && (hasForegrounded || !previousState.isOnline)) listener();
  });
}
