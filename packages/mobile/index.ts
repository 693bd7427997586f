import { registerApp } from '@/registerApp';
import { createDeviceBilling } from '@/services/billing';
import { createDeviceServices } from '@/services/deviceServices';
import { createDeviceErrorReporter } from '@/services/errorReporter';

registerApp({
  errorReporter: createDeviceErrorReporter(),
  billing: createDeviceBilling(),
  ...createDeviceServices(),
});
