import type { DeviceServices } from '../types';
import { phoneMediaCache } from './mediaCache';
import { createPhoneNotifier } from './notifier';
import { phonePdfSharer } from './pdfSharer';
import { phoneScreenReader } from './screenReader';
import { phoneTokenStore } from './tokenStore';

export function createPhoneServices(): DeviceServices {
  return {
    tokenStore: phoneTokenStore,
    mediaCache: phoneMediaCache,
    notifier: createPhoneNotifier(),
    pdfSharer: phonePdfSharer,
    screenReader: phoneScreenReader,
  };
}
