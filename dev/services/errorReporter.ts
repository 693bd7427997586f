import type { ErrorReporter } from '@/services/errorReporter';

/** Logs each error to the console instead of sending it. */
export function createFakeErrorReporter(): ErrorReporter {
  return {
    reportError(error) {
      console.warn('Reported error:', error);
    },
  };
}
