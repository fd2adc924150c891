import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStoryRefreshQuery } from '@/features/stories/storyQueries';
import { useStoryRecord } from '@/features/stories/storyStore';

import { GenerationFailure } from './GenerationFailure';
import { GenerationProgress } from './GenerationProgress';

export function ProgressScreen(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const record = useStoryRecord(storyId);
  const refresh = useStoryRefreshQuery(storyId);

  // The Reader has the states of an unknown story and of a failed download.
  const hasDownloadFailed = record?.story.status === 'ready' && refresh.isError;
  if (!record || record.isDownloaded || hasDownloadFailed)
    return <Redirect href={`/stories/${storyId}`} />;
  if (record.story.status === 'failed') return <GenerationFailure story={record.story} />;
  return <GenerationProgress story={record.story} />;
}
