import type { StoreApi } from 'zustand/vanilla';

/** Resolves as soon as the state of `store` satisfies `predicate`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
