import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { queryClient } from '@/core/query/queryClient';
import { getServices } from '@/core/services/registry';

const OWNER_STORAGE_KEY = 'dataOwnerAccountId';

type ResetHandler = () => void | Promise<void>;

const resetHandlers: ResetHandler[] = [];

/** Registers the function that resets a feature's in-memory state when account data is erased. */
export function registerAccountReset(handler: ResetHandler): void {
  resetHandlers.push(handler);
}

/** Erases everything that the app holds about a family, in memory and on the device. */
export async function eraseAccountData(): Promise<void> {
  await Promise.all(resetHandlers.map((resetState) => resetState()));
  queryClient.removeQueries();
  await getServices().mediaCache.deleteDirectory('');
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // The owner is erased last, so that the next sign-in repeats an interrupted erasure.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}

/** Makes `accountId` the owner of the device's data, erasing that of any other account first. */
export async function claimDeviceData(accountId: string): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_STORAGE_KEY)) === accountId) return;
  await eraseAccountData();
  await AsyncStorage.setItem(OWNER_STORAGE_KEY, accountId);
}
