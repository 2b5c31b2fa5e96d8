import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/key-values';

export type StoredState<State> = StoreApi<State> & {
  /** Resolves once the stored values have replaced the defaults. */
  loaded: Promise<void>;
};

/** A small state that outlives the app, under one key. Damaged values give way to the defaults. */
export function storedState<State extends object>(
  keyValues: KeyValueStore,
  key: string,
  defaults: State,
): StoredState<State> {
  let onLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (onLoaded = resolve));
  const store = createStore<State>()(
    persist(() => defaults, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => keyValues),
      onRehydrateStorage: () => () => onLoaded(),
    }),
  );
  return Object.assign(store, { loaded });
}
