import type { Account } from '@/core/api/generated';
import { formatCount } from '@/core/format';

export function countStoryCredits(account: Account): number {
  return account.freeStoriesRemaining + account.planStoriesRemaining;
}

/** Returns the balance as Home shows it: "3 free stories", "28 stories left". */
export function formatStoryCredits(account: Account): string {
  const creditCount = countStoryCredits(account);
  if (creditCount === 0) return 'No stories left';
  return account.tier === 'none'
    ? formatCount(creditCount, 'free story', 'free stories')
    : formatCount(creditCount, 'story left', 'stories left');
}

/** Says which credit the next story uses. Free stories go first. */
export function formatStoryCost({ freeStoriesRemaining, planStoriesRemaining }: Account): string {
  if (freeStoriesRemaining > 1) return `Uses 1 of your ${freeStoriesRemaining} free stories`;
  if (freeStoriesRemaining === 1) return 'Uses your last free story';
  if (planStoriesRemaining > 1)
    return `Uses 1 of the ${planStoriesRemaining} stories left this month`;
  return planStoriesRemaining === 1 ? 'Uses your last story this month' : 'No stories left';
}
