import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAuthMiddleware } from '@/api/authMiddleware';
import { deleteUser, fetchUser, revokeToken, updateUser, verifyCode } from '@/api/endpoints/auth';
import { ApiError } from '@/api/errors';
import type { User } from '@/domain/entitlement';

import type { StoreDependencies } from './dependencies';
import { subscribeToResume } from './device.store';
import type { LogbookState } from './logbook.store';
import { persistStore } from './storage/persistStore';
import { createTokenStorage } from './storage/tokenStorage';

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  proActive: z.boolean(),
  proExpiresAt: z.string().nullable(),
  freeDiagnosisUsed: z.boolean(),
});

const accountSchema = z.object({
  installationId: z.string(),
  freeDiagnosisUsed: z.boolean(),
  user: userSchema.nullable(),
});

export interface AccountState extends z.infer<typeof accountSchema> {
  /** Null while `user` is set means that the server refused the token. */
  token: string | null;
  /** The refusal happened since launch, and the user has not signed in again. */
  wasTokenRefused: boolean;
  /** Restores the account, then starts loading its logbook without waiting for it. */
  loadAccount(): Promise<void>;
  /** Resolves once the account's logbook is open. Rejects with an ApiError. */
  signIn(credentials: { email: string; code: string }): Promise<void>;
  /** Works offline. The account's sessions stay on the device, hidden until it signs in again. */
  signOut(): Promise<void>;
  /** Erases the account on the server, then on the device. Rejects with an ApiError. */
  deleteAccount(): Promise<void>;
  /** Fetches the user, and sends it the device's free diagnosis flag. Rejects with an ApiError. */
  refreshUser(): Promise<void>;
  /** Like `refreshUser`, but keeps the cached user when the request cannot be made or fails. */
  tryRefreshUser(): Promise<void>;
  setUser(user: User): void;
  markFreeDiagnosisUsed(): void;
  /** Records an HTTP 402: the server sees neither Pro nor a free turn, whatever is cached. */
  markPaymentRequired(): void;
}

export function selectIsSignInExpired({ user, token }: AccountState): boolean {
  return user !== null && token === null;
}

export function createAccountStore(
  { apiClient, services, storage, device, createId }: StoreDependencies,
  logbook: StoreApi<LogbookState>,
): StoreApi<AccountState> {
  const { readToken, writeToken, removeToken } = createTokenStorage(services);
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;

  /** Ignores a stale response: a slow GET /me must not undo a purchase recorded after it began. */
  function applyUser(user: User, requestNumber: number): void {
    const state = store.getState();
    if (user.id !== state.user?.id || requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    store.setState({ user, freeDiagnosisUsed: state.freeDiagnosisUsed || user.freeDiagnosisUsed });
  }

  /** An ApiError is expected on a weak connection, and the user has nothing to do about it. */
  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) services.errorReporter.reportError(error);
  }

  function refreshUserInBackground(): void {
    void store.getState().tryRefreshUser();
  }

  function discardRefusedToken(): void {
    const { user } = store.getState();
    store.setState({ token: null, wasTokenRefused: true });
    if (user) void removeToken(user.id);
  }

  const store = createStore<AccountState>((set, get) => ({
    installationId: '',
    freeDiagnosisUsed: false,
    user: null,
    token: null,
    wasTokenRefused: false,

    loadAccount: async () => {
      await persistStore(store, storage, 'account', accountSchema);
      const { installationId, user } = get();
      const token = user && (await readToken(user.id));
      set({ installationId: installationId || createId(), token });
      void logbook.getState().openLogbook(user?.id ?? null);
      refreshUserInBackground();
    },

    signIn: async (credentials) => {
      const { user, token } = await verifyCode(apiClient, credentials);
      await writeToken(user.id, token);
      set({ user, token, wasTokenRefused: false });
      get().setUser(user);
      if (get().freeDiagnosisUsed && !user.freeDiagnosisUsed) refreshUserInBackground();
      await logbook.getState().openLogbook(user.id);
    },

    signOut: async () => {
      const { user, token } = get();
      if (!user) return;
      set({ user: null, token: null });
      if (token) revokeToken(apiClient, token).catch(reportUnexpectedError);
      await Promise.all([removeToken(user.id), logbook.getState().openLogbook(null)]);
    },

    deleteAccount: async () => {
      const { user } = get();
      if (!user) return;
      await deleteUser(apiClient);
      set({ user: null, token: null });
      await Promise.all([removeToken(user.id), logbook.getState().eraseLogbook(user.id)]);
    },

    refreshUser: async () => {
      const requestNumber = ++lastRequestNumber;
      const { freeDiagnosisUsed, user } = get();
      const request =
        freeDiagnosisUsed && !user?.freeDiagnosisUsed
          ? updateUser(apiClient, { freeDiagnosisUsed })
          : fetchUser(apiClient);
      applyUser(await request, requestNumber);
    },

    tryRefreshUser: async () => {
      const { token, refreshUser } = get();
      if (token && device.getState().isOnline) await refreshUser().catch(reportUnexpectedError);
    },

    setUser: (user) => applyUser(user, ++lastRequestNumber),

    markFreeDiagnosisUsed: () => {
      set({ freeDiagnosisUsed: true });
      if (!get().user?.freeDiagnosisUsed) refreshUserInBackground();
    },

    markPaymentRequired: () => {
      const { user, setUser, markFreeDiagnosisUsed } = get();
      if (user) setUser({ ...user, proActive: false });
      markFreeDiagnosisUsed();
    },
  }));

  apiClient.http.use(
    createAuthMiddleware(store.getState, {
      onTokenRefused: discardRefusedToken,
      onPaymentRequired: store.getState().markPaymentRequired,
    }),
  );
  subscribeToResume(device, refreshUserInBackground);
  return store;
}
