import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { registerServices } from '@/core/services/registry';
import type { Services } from '@/core/services/types';
import { checkWatchedStories } from '@/features/notifications/backgroundCheck';

const routeContext = require.context('../app');

function App(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}

/** Starts the app with `services`. An entry point calls it once, at module scope. */
export function registerApp(services: Services): void {
  registerServices(services);
  services.notifier.defineBackgroundCheck(checkWatchedStories);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
