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
}

/** Returns true when the device has no network or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => !state.isDeviceConnected || !state.isServerReachable);
}
