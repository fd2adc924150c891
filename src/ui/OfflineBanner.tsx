import type { ReactNode } from 'react';

import { useIsOffline } from '@/core/network/connectivityStore';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The sentence after "You’re offline.", which says what that means on this screen. */
  detail?: string;
  isNight?: boolean;
}

export function OfflineBanner({
  detail = 'Saved stories still open.',
  isNight,
}: OfflineBannerProps): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`You’re offline. ${detail}`}
      isNight={isNight}
    />
  );
}
