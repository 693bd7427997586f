import type { Services } from '@/services/services';

export interface TokenStorage {
  readToken(userId: string): Promise<string | null>;
  writeToken(userId: string, token: string): Promise<void>;
  removeToken(userId: string): Promise<void>;
}

/** One key per user, so that a crash during sign-in cannot pair a logbook with another's token. */
function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

/** A keychain failure is reported and not thrown: at worst, the user has to sign in again. */
export function createTokenStorage({ secureStorage, errorReporter }: Services): TokenStorage {
  const { reportError } = errorReporter;
  return {
    readToken: (userId) =>
      secureStorage.getItem(getTokenKey(userId)).catch((error: unknown) => {
        reportError(error);
        return null;
      }),
    writeToken: (userId, token) =>
      secureStorage.setItem(getTokenKey(userId), token).catch(reportError),
    removeToken: (userId) => secureStorage.removeItem(getTokenKey(userId)).catch(reportError),
  };
}
