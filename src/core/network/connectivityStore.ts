import { create } from 'zustand';

interface ConnectivityState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function setIsServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
  // An answer proves a connection, and Android does not report every return of one.
  if (isServerReachable) useConnectivityStore.setState({ isDeviceConnected: true });
}

/** Returns true when the device has no network or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.isDeviceConnected || !state.isServerReachable);
}
