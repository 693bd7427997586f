import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { sendRequest } from '@/api/client';
import type { User } from '@/domain/entitlement';

import type { StoreDependencies } from './dependencies';
import type { LogbookState } from './logbook.store';
import { persistStore } from './storage/persistStore';

const TOKEN_KEY = 'session-token';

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
  /** Restores the account, then starts loading its logbook without waiting for it. */
  loadAccount(): Promise<void>;
  /** Fetches GET /me. Rejects with an ApiError. */
  refreshUser(): Promise<void>;
  setUser(user: User): void;
  markFreeDiagnosisUsed(): void;
}

export function createAccountStore(
  { apiClient, services, storage, createId }: StoreDependencies,
  logbook: StoreApi<LogbookState>,
): StoreApi<AccountState> {
  const store = createStore<AccountState>((set, get) => ({
    installationId: '',
    freeDiagnosisUsed: false,
    user: null,
    token: null,

    loadAccount: async () => {
      await persistStore(store, storage, 'account', accountSchema);
      const { installationId, user } = get();
      const token = user && (await services.secureStorage.getItem(TOKEN_KEY));
      set({ installationId: installationId || createId(), token });
      void logbook.getState().openLogbook(user?.id ?? null);
    },
    refreshUser: async () => {
      get().setUser(await sendRequest((signal) => apiClient.http.GET('/me', { signal })));
    },
    setUser: (user) => {
      if (user.id === get().user?.id) set({ user });
    },
    markFreeDiagnosisUsed: () => set({ freeDiagnosisUsed: true }),
  }));

  apiClient.http.use({
    onRequest: ({ request }) => {
      const { installationId, token } = store.getState();
      request.headers.set('X-Installation-Id', installationId);
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
    },
  });
  return store;
}
