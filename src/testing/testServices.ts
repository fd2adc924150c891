import { unavailableBilling } from '@/core/services/phone/billing';
import { phoneMediaCache } from '@/core/services/phone/mediaCache';
import type { Services } from '@/core/services/types';

import { API_URL } from './mockApi';

/** Uses the phone's media cache, on expo-file-system's in-memory mock. */
export function createTestServices(): Services {
  let storedToken: string | null = null;
  return {
    apiUrl: API_URL,
    billing: { ...unavailableBilling },
    mediaCache: { ...phoneMediaCache },
    screenReader: { subscribeToState: () => () => undefined },
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    notifier: {
      requestPermission: jest.fn(async () => undefined),
      postNotification: jest.fn(async () => undefined),
      cancelNotification: jest.fn(async () => undefined),
      cancelAllNotifications: jest.fn(async () => undefined),
      defineBackgroundCheck: jest.fn(),
      subscribeToTaps: jest.fn(() => () => undefined),
      setBackgroundCheckEnabled: jest.fn(async () => undefined),
    },
    pdfSharer: {
      sharePdf: jest.fn(async () => undefined),
      printPdf: jest.fn(async () => undefined),
    },
  };
}
