import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Stores } from '@/stores/createStores';

import { useAppContext } from './useAppContext';

/** Subscribes to the part of the named store that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Selected>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selected,
): Selected {
  const store = useAppContext().stores[name] as StoreApi<ExtractState<Stores[Name]>>;
  return useStore(store, selector);
}
