import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getBundleHostname(): string | undefined {
  return Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
}

/**
 * EXPO_PUBLIC_API_URL with `localhost` replaced by the host that served the bundle, because on a
 * phone `localhost` is the phone.
 */
export function getDevApiUrl(): string | undefined {
  const hostname = getBundleHostname() ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL?.replace('//localhost:', `//${hostname}:`);
}
