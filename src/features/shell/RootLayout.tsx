import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useConnectivityMonitor } from '@/core/network/useConnectivityMonitor';
import { persistOptions, queryClient } from '@/core/query/queryClient';
import { restorePersistedStores } from '@/core/session/createPersistedStore';
import { restoreSession, useSessionStore } from '@/core/session/sessionStore';
import { fontAssets } from '@/design-system';
import { iconFontAssets } from '@/ui';

import { STACK_OPTIONS } from './stackOptions';

/** Returns true once fonts and stored state have loaded. What fails to load keeps its default. */
function useIsDeviceStateLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const isQueryCacheRestoring = useIsRestoring();
  useEffect(() => {
    void Promise.allSettled([
      loadAsync({ ...fontAssets, ...iconFontAssets }),
      restoreSession(),
      restorePersistedStores(),
    ]).then(() => setIsLoaded(true));
  }, []);
  return isLoaded && !isQueryCacheRestoring;
}

function RootNavigator(): ReactNode {
  const isLoaded = useIsDeviceStateLoaded();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  useConnectivityMonitor();

  useEffect(() => {
    if (isLoaded) void hideAsync();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="dark" />
          <RootNavigator />
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
