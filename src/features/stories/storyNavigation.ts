import { router } from 'expo-router';

import type { Account, Story } from '@/core/api/generated';
import { countStoryCredits } from '@/features/account/allowance';
import { openPlans } from '@/features/plans/openPlans';
import { setActiveProfileId } from '@/features/profiles/activeProfile';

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

/** Opens New Story for the child of a failed `story`, with its choices filled in. */
export function retryStory(story: Story, navigate: (path: string) => void = router.navigate): void {
  setActiveProfileId(story.profileId);
  navigate(`/stories/new?retryStoryId=${story.id}`);
}
