import type { DeviceServices } from '@/services/deviceServices';

import { createFakeConfirmDialog } from './confirmDialog';
import { createFakeExporter } from './exporter';
import { createFakeNotifications } from './notifications';
import { createFakeRecorder } from './recorder';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech } from './speech';
import { createFakeTimePicker } from './timePicker';

/** Stand-ins for the device services that have no browser support. */
export function createBrowserServices(): DeviceServices {
  return {
    confirmDialog: createFakeConfirmDialog(),
    exporter: createFakeExporter(),
    notifications: createFakeNotifications(),
    recorder: createFakeRecorder(),
    secureStorage: createFakeSecureStorage(),
    speech: createFakeSpeech(),
    timePicker: createFakeTimePicker(),
  };
}
