import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import type { DeviceServices } from '@/services/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { registerBillingControls } from './billingControls';
import { createFakeBilling } from './services/billing';
import { createBrowserServices } from './services/browserServices';
import { createFakeErrorReporter } from './services/errorReporter';

function createPlatformServices(): DeviceServices {
  if (Platform.OS === 'web') return createBrowserServices();
  // Loaded on demand, because the native modules behind it throw on import in a browser.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const deviceModule: typeof import('@/services/deviceServices') = require('@/services/deviceServices');
  return deviceModule.createDeviceServices();
}

const billing = createFakeBilling();
registerBillingControls(billing);

registerApp(
  { ...createPlatformServices(), billing, errorReporter: createFakeErrorReporter() },
  getDevApiUrl(),
);
