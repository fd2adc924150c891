import Constants from 'expo-constants';

import { createPhoneServices } from '@/core/services/phone';
import { unavailableBilling } from '@/core/services/phone/billing';
import { registerApp } from '@/registerApp';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set LULLALEAF_API_URL when building the app');
}

registerApp({
  ...createPhoneServices(),
  apiUrl: apiUrl.replace(/\/$/, ''),
  billing: unavailableBilling,
});
