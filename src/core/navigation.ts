import { router } from 'expo-router';

import { useSessionStore } from './session/sessionStore';

function getStartPath(): string {
  return useSessionStore.getState().token === null ? '/sign-in' : '/';
}

/** Returns to the previous screen, or to Home when a link opened the current one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(getStartPath());
  }
}

export function goHome(): void {
  router.dismissTo(getStartPath());
}
