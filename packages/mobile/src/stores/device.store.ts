import { createStore, type StoreApi } from 'zustand/vanilla';

/** Connectivity and app state. `useDeviceMonitor` keeps it current. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({ isOnline: true, isForeground: true }));
}

/** Calls `listener` when the app returns to the foreground or reconnects, while it is online. */
export function subscribeToResume(device: StoreApi<DeviceState>, listener: () => void): () => void {
  return device.subscribe((state, previousState) => {
    const hasForegrounded = state.isForeground && !previousState.isForeground;
    if (state.isOnline && (hasForegrounded || !previousState.isOnline)) listener();
  });
}
