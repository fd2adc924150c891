import { Platform } from 'react-native';

import { DisplayableError } from '@/core/api/errors';

import type { BillingService } from '../types';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new DisplayableError('Plans can’t be bought in this version yet.'));
}

/** The billing service of a build that is not connected to a store's purchase flow. */
export const unavailableBilling: BillingService = {
  getTier: async () => 'none',
  getPrices: async () => null,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manageUrl: () =>
    Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
};
