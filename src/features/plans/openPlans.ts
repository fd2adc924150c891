import { HttpStatusCode } from 'axios';
import { type Href, router } from 'expo-router';

import { getErrorStatus } from '@/core/api/errors';

export const PLANS_REASONS = ['browse', 'stories', 'talk', 'sleep', 'pdf'] as const;

/** Why the Plans sheet opened. */
export type PlansReason = (typeof PLANS_REASONS)[number];

export function getPlansHref(reason: PlansReason, nextPath?: string): Href {
  return { pathname: '/plans', params: { reason, nextPath } };
}

/** Opens Plans over the current screen. After a purchase it continues to `nextPath`, if given. */
export function openPlans(reason: PlansReason, nextPath?: string): void {
  router.navigate(getPlansHref(reason, nextPath));
}

/** Returns true for the API's 402 and 403, which a screen answers by opening Plans. */
export function isPlanLimitError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === HttpStatusCode.PaymentRequired || status === HttpStatusCode.Forbidden;
}
