import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../types';

export const phoneScreenReader: ScreenReader = {
  subscribeToState(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
