import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { registerAccountReset } from './accountData';

const KEY_PREFIX = 'store/';

// A route's modules load when it first renders. A store created then needs its state at once, so
// the stored values are read at start and mirrored here.
const valueByKey = new Map<string, string | null>();
const rehydrateHandlers: (() => unknown)[] = [];

const mirroredStorage: StateStorage = {
  getItem: (key) => valueByKey.get(key) ?? null,
  setItem(key, value) {
    valueByKey.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem(key) {
    valueByKey.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

registerAccountReset(() => valueByKey.clear());

/** Creates a store that AsyncStorage keeps under `name` until the account's data is erased. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => mirroredStorage),
    }),
  );
  rehydrateHandlers.push(store.persist.rehydrate);
  registerAccountReset(() => {
    store.setState(initialState, true);
  });
  return store;
}

export async function restorePersistedStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) valueByKey.set(key, value);
  rehydrateHandlers.forEach((rehydrateStore) => rehydrateStore());
}
