import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Stores } from '@/stores/createStores';

import { useAppContext } from './useAppContext';

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

/** Subscribes to the part of the named store that `selector` returns. */
export function useAppStore<Name extends keyof States, Selected>(
  name: Name,
  selector: (state: States[Name]) => Selected,
): Selected {
  const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useAppContext().stores;
  return useStore<StoreApi<States[Name]>, Selected>(stores[name], selector);
}
