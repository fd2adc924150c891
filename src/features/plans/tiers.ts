import type { Tier } from '@/core/api/generated';
import type { PaidTier } from '@/core/services/types';
import type { ImageName } from '@/design-system';

export type PlanFeature = 'sleep' | 'talk' | 'pdf';

interface Plan {
  storyCount: number;
  picture: ImageName;
  features: PlanFeature[];
}

/** In ascending order. */
export const PAID_TIERS: PaidTier[] = ['t15', 't30', 't60'];

export const PLAN_BY_TIER: Record<Tier, Plan> = {
  none: { storyCount: 0, picture: 'logo', features: [] },
  t15: { storyCount: 15, picture: 'egg', features: ['sleep'] },
  t30: { storyCount: 30, picture: 'elephant', features: ['sleep', 'talk'] },
  t60: { storyCount: 60, picture: 'dragon', features: ['sleep', 'talk', 'pdf'] },
};

export const LABEL_BY_FEATURE: Record<PlanFeature, string> = {
  sleep: 'Sleep sounds',
  talk: 'Unlimited talk activities',
  pdf: 'PDF storybooks to print',
};

export function formatTierName(tier: Tier): string {
  return `${PLAN_BY_TIER[tier].storyCount} stories`;
}

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return PLAN_BY_TIER[tier].storyCount > PLAN_BY_TIER[otherTier].storyCount;
}
