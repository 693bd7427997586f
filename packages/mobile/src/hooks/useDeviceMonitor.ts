import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from './useAppContext';

/** Copies connectivity and the app state into the device store. */
export function useDeviceMonitor(): void {
  const { device } = useAppContext().stores;
  const { isConnected, isInternetReachable } = useNetworkState();
  // Either value is undefined until the platform knows it, which must not block requests.
  const isOnline = isConnected !== false && isInternetReachable !== false;

  useEffect(() => device.setState({ isOnline }), [device, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      device.setState({ isForeground: status !== 'background' }),
    );
    return () => subscription.remove();
  }, [device]);
}
