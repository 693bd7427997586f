import { createContext, use } from 'react';

import type { ApiClient } from '@/api/client';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

export interface AppContextValue {
  apiClient: ApiClient;
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext must be called inside an AppContext provider');
  return value;
}
