import type { ReactNode } from 'react';

import { ErrorBanner } from '@/ui';

import { invalidateStories } from './storyQueries';
import { useStoryStore } from './storyStore';

export function StorageErrorBanner(): ReactNode {
  const storageError = useStoryStore((state) => state.storageError);
  return <ErrorBanner error={storageError} onRetry={invalidateStories} />;
}
