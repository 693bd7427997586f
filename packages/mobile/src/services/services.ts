import type { Billing } from './billing';
import type { ConfirmDialog } from './confirmDialog';
import type { ErrorReporter } from './errorReporter';
import type { Exporter } from './exporter';
import type { Notifications } from './notifications';
import type { Recorder } from './recorder';
import type { SecureStorage } from './secureStorage';
import type { Speech } from './speech';
import type { TimePicker } from './timePicker';

/** The device features that an entry point hands to the app. */
export interface Services {
  billing: Billing;
  confirmDialog: ConfirmDialog;
  errorReporter: ErrorReporter;
  exporter: Exporter;
  notifications: Notifications;
  recorder: Recorder;
  secureStorage: SecureStorage;
  speech: Speech;
  timePicker: TimePicker;
}
