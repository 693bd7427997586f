import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { createApiClient } from '@/api/client';
import { AppContext } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app with the services of an entry point. */
export function registerApp(
  services: Services,
  apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL,
): void {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API');
  void SplashScreen.preventAutoHideAsync();

  // Expo's fetch streams response bodies; React Native's buffers them.
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch: (request) => fetch(request) });
  const stores = createStores({
    apiClient,
    services,
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
  });
  const contextValue = { apiClient, services, stores };

  registerRootComponent(() => (
    <AppContext value={contextValue}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  ));
}
