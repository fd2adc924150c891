import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getHealth } from '@/core/api/generated';

import { useConnectivityStore, useIsOffline } from './connectivityStore';

const HEALTH_POLL_INTERVAL_MS = 3000;

/** Keeps the offline state current, and makes queries refetch on reconnection and foregrounding. */
export function useConnectivityMonitor(): void {
  const isDeviceConnected = useNetworkState().isConnected !== false;
  const isOffline = useIsOffline();

  useEffect(() => {
    useConnectivityStore.setState({ isDeviceConnected });
  }, [isDeviceConnected]);

  useEffect(() => {
    onlineManager.setOnline(!isOffline);
  }, [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, []);

  // The API client marks the server reachable when this request succeeds.
  useQuery({
    queryKey: ['health'],
    queryFn: () => getHealth().then(() => null),
    enabled: isOffline,
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
    // Initial data delays the first poll, so that a request that always fails cannot loop.
    initialData: null,
    staleTime: Infinity,
  });
}
