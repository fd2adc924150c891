import { useState } from 'react';

import { invalidateProfiles } from '@/features/profiles/profileQueries';
import { invalidateStories } from '@/features/stories/storyQueries';

/** `isRefreshing` is true only for a sync that the parent started. */
export function usePullToRefresh(): { isRefreshing: boolean; refreshLibrary: () => Promise<void> } {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLibrary(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([invalidateStories(), invalidateProfiles()]);
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshLibrary };
}
