import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/core/navigation';

/** Android opens the provider's redirect as a link. Sign-in, beneath, completes the exchange. */
export function ProviderCallbackScreen(): ReactNode {
  useFocusEffect(goBack);
  return null;
}
