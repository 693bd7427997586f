import { createDeviceConfirmDialog } from './confirmDialog';
import { createDeviceExporter } from './exporter';
import { createDeviceNotifications } from './notifications';
import { createDeviceRecorder } from './recorder';
import { createDeviceSecureStorage } from './secureStorage';
import type { Services } from './services';
import { createDeviceSpeech } from './speech';
import { createDeviceTimePicker } from './timePicker';

/** The services that depend only on the phone, and not on an app store or Sentry account. */
export type DeviceServices = Omit<Services, 'billing' | 'errorReporter'>;

export function createDeviceServices(): DeviceServices {
  return {
    confirmDialog: createDeviceConfirmDialog(),
    exporter: createDeviceExporter(),
    notifications: createDeviceNotifications(),
    recorder: createDeviceRecorder(),
    secureStorage: createDeviceSecureStorage(),
    speech: createDeviceSpeech(),
    timePicker: createDeviceTimePicker(),
  };
}
