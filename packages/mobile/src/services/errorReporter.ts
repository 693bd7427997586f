import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface ErrorReporter {
  reportError(error: unknown): void;
}

function getStackAfterMessage({ message, stack = '' }: Error): string {
  const messageIndex = stack.indexOf(message);
  return messageIndex === -1 ? '' : stack.slice(messageIndex + message.length);
}

/**
 * Reduces an exception to its class name and stack frames, because messages and causes can quote
 * user text. The frames are parsed again without the message: Sentry would otherwise read a
 * message line such as "at floor 3 (going down)" as a frame.
 */
const exceptionScrubber: Parameters<typeof Sentry.addIntegration>[0] = {
  name: 'ExceptionScrubber',
  preprocessEvent(event, hint, client) {
    const error = hint?.originalException;
    const isError = error instanceof Error;
    const frames = isError ? client.getOptions().stackParser(getStackAfterMessage(error)) : [];
    const mechanism = event.exception?.values?.[0]?.mechanism;
    event.exception = {
      values: [
        {
          type: isError ? error.name : 'NonError',
          stacktrace: frames.length > 0 ? { frames } : undefined,
          mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        },
      ],
    };
  },
};

function pickAllowedFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: event.exception,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}

/** Also reports uncaught errors and unhandled rejections. Without a DSN, nothing is sent. */
export function createDeviceErrorReporter(
  dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN,
): ErrorReporter {
  Sentry.init({
    dsn,
    release: `hoistwise@${Constants.expoConfig?.version ?? 'unknown'}`,
    // The native SDK bypasses beforeSend and queues events on disk. Without it, Sentry uses a
    // fetch transport that drops an event when the request fails.
    enableNative: false,
    enableNativeNagger: false,
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    integrations: [exceptionScrubber],
    beforeSend: pickAllowedFields,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
