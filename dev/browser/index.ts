import type { DeviceServices } from '@/core/services/types';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createBrowserMediaCache } from './mediaCache';
import { browserNotifier } from './notifier';
import { browserPdfSharer } from './pdfSharer';

const TOKEN_KEY = 'sessionToken';

/** Returns stand-ins for the modules that exist only on a phone. */
export function createBrowserServices(): DeviceServices {
  // In a browser, a provider redirects to a popup that must hand its URL to the opener.
  maybeCompleteAuthSession();
  return {
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    mediaCache: createBrowserMediaCache(),
    notifier: browserNotifier,
    pdfSharer: browserPdfSharer,
    // A browser cannot detect a screen reader.
    screenReader: { subscribeToState: () => () => undefined },
  };
}
