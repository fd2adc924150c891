import type { Account, Tier } from '@/core/api/generated';
import { countCharacters } from '@/core/forms/text';
import type { PaidTier } from '@/core/services/types';
import { countStoryCredits } from '@/features/account/allowance';

import { PLANS_REASONS, type PlansReason } from './openPlans';
import { PLAN_BY_TIER, type PlanFeature } from './tiers';

const MAX_TITLE_NAME_LENGTH = 8;

/** Reads the route parameter, which a link may set to anything. */
export function parseReason(parameter: string | undefined): PlansReason {
  return PLANS_REASONS.find((reason) => reason === parameter) ?? 'browse';
}

export function formatPlansTitle(reason: PlansReason, childName: string | undefined): string {
  const hasShortName = childName && countCharacters(childName) <= MAX_TITLE_NAME_LENGTH;
  return {
    browse: 'Plans',
    stories: hasShortName ? `More stories for ${childName}` : 'More stories',
    talk: 'More to talk about',
    sleep: 'Drift off together',
    pdf: 'A book to keep',
  }[reason];
}

/** Returns the sentence that says why the sheet opened. */
export function formatReason(reason: PlansReason, account: Account): string {
  if (reason === 'pdf') return 'PDFs come with the 60-story plan.';
  if (reason === 'sleep') return 'Sleep sounds come with every plan.';
  if (reason === 'talk') {
    return account.talkStartsRemaining === 0
      ? 'You’ve used your three free talk activities.'
      : 'Talk activities are unlimited on the 30-story and 60-story plans.';
  }
  if (countStoryCredits(account) > 0) return 'New picture books, every month.';
  return account.tier === 'none'
    ? 'You’ve used your three free stories.'
    : 'You’ve made all of this month’s stories.';
}

/** Returns the tier that is selected until the parent chooses one. */
export function suggestTier(reason: PlansReason, currentTier: Tier): PaidTier {
  if (reason === 'pdf') return 't60';
  if (currentTier === 'none') return 't30';
  if (reason === 'browse') return currentTier;
  return currentTier === 't15' ? 't30' : 't60';
}

/** Returns the feature that the sheet opened for, when `tier` does not include it. */
export function findMissingFeature(reason: PlansReason, tier: Tier): PlanFeature | undefined {
  if (reason === 'browse' || reason === 'stories') return undefined;
  return PLAN_BY_TIER[tier].features.includes(reason) ? undefined : reason;
}
