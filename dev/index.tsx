import '@expo/metro-runtime';

import { createPhoneServices } from '@/core/services/phone';
import { registerApp } from '@/registerApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser';
import { createFakeBilling } from './fakeBilling';
import { showBrowserDialog, showPhoneDialog } from './fakeBilling/dialogs';

declare global {
  /** Set by the end-to-end tests, which run the API on a port of their own. */
  var lullaleafApiUrl: string | undefined;
}

const isBrowser = Platform.OS === 'web';
// The API runs on the host that serves the bundle, so a phone on the same network reaches it.
const hostname = isBrowser
  ? window.location.hostname
  : Constants.expoConfig?.hostUri?.split(':')[0];

registerApp({
  ...(isBrowser ? createBrowserServices() : createPhoneServices()),
  apiUrl:
    globalThis.lullaleafApiUrl ?? `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`,
  billing: createFakeBilling(isBrowser ? showBrowserDialog : showPhoneDialog),
});
