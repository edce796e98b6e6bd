import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { getRuntime, hasRuntime } from '@/services/runtime';

interface PersistedStoreOptions<State> {
  name: string;
  /** A `user` store is erased at sign-out. A `device` store is not. */
  scope: 'user' | 'device';
  /** Increase it, and add `migrate`, when the stored shape changes. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

const deviceStorage: StateStorage = {
  getItem: (key) => getRuntime().device.keyValueStorage.getItem(key),
  setItem: (key, value) => getRuntime().device.keyValueStorage.setItem(key, value),
  removeItem: (key) => getRuntime().device.keyValueStorage.removeItem(key),
};

const loaders: Record<'user' | 'device', (() => unknown)[]> = { user: [], device: [] };

/** A zustand store in the phone's key-value storage. Its actions are functions beside it. */
export function createPersistedStore<State extends object>({
  name,
  scope,
  version,
  initialState,
  migrate,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `${scope}.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => deviceStorage),
      // Stores are declared at import, which is usually before `<App>` supplies the storage.
      skipHydration: !hasRuntime(),
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State>) }),
    }),
  );
  loaders[scope].push(store.persist.rehydrate);
  return store;
}

/** Device stores load first, so that a user store's `migrate` can read them. */
export function loadStores(): void {
  [...loaders.device, ...loaders.user].forEach((loadStore) => loadStore());
}

export function clearUserStores(): void {
  const storage = getRuntime().device.keyValueStorage;
  for (const key of storage.getAllKeys()) {
    if (key.startsWith('user.')) storage.removeItem(key);
  }
  loaders.user.forEach((loadStore) => loadStore());
}
