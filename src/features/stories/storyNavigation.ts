import { router } from 'expo-router';

import type { Account, Story } from '@/core/api/generated';
import { countStoryCredits } from '@/features/account/allowance';
import { openPlans } from '@/features/plans/openPlans';

/** Opens the Reader for a ready story and the progress screen for any other. */
export function openStory({ id, status }: Story): void {
  router.navigate(status === 'ready' ? `/stories/${id}` : `/stories/${id}/progress`);
}

/** Opens New Story, or Plans when `account` has no credit. */
export function openNewStory(account: Account | undefined): void {
  if (account && countStoryCredits(account) === 0) {
    openPlans('stories', '/stories/new');
  } else {
    router.navigate('/stories/new');
  }
}

/** Returns the path of New Story with the choices of `story` filled in. */
export function getRetryPath(story: Story): string {
  return `/stories/new?retryStoryId=${story.id}`;
}
