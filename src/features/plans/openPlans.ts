import { HttpStatusCode } from 'axios';
import { router } from 'expo-router';

import { getErrorStatus } from '@/core/api/errors';

/** Why the Plans sheet opened. */
export type PlansReason = 'browse' | 'stories' | 'talk' | 'sleep' | 'pdf';

/** Opens Plans over the current screen. After a purchase it continues to `nextPath`, if given. */
export function openPlans(reason: PlansReason, nextPath?: string): void {
  router.navigate({ pathname: '/plans', params: { reason, nextPath } });
}

/** Returns true for the API's 402 and 403, which a screen answers by opening Plans. */
export function isPlanLimitError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === HttpStatusCode.PaymentRequired || status === HttpStatusCode.Forbidden;
}
