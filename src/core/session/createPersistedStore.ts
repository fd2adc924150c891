import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { registerAccountReset } from './accountData';

const restoreHandlers: (() => void | Promise<void>)[] = [];

/** Creates a store that AsyncStorage keeps under `name` until the account's data is erased. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  restoreHandlers.push(store.persist.rehydrate);
  registerAccountReset(() => {
    store.setState(initialState, true);
  });
  return store;
}

export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreHandlers.map((restoreStore) => restoreStore()));
}
