import { sendRequest } from '@/core/api/client';
import { DisplayableError, getErrorStatus } from '@/core/api/errors';
import type { ReceiptInput } from '@/core/api/generated';
import { unavailableBilling } from '@/core/services/phone/billing';
import type { BillingService, PaidTier } from '@/core/services/types';
import { useSessionStore } from '@/core/session/sessionStore';
import { HttpStatusCode } from 'axios';

import type { ShowDialog } from './dialogs';

declare global {
  /** When true, the fake has no prices, like the production service. */
  var lullaleafIsStoreUnavailable: boolean | undefined;
}

const PRICE_BY_TIER: Record<PaidTier, string> = { t15: '$3.99', t30: '$6.99', t60: '$9.99' };

interface Subscription {
  tier: PaidTier;
  receipt: ReceiptInput;
}

function getAccountId(): string | null {
  return useSessionStore.getState().accountId;
}

async function requestReceipt(tier: PaidTier): Promise<ReceiptInput> {
  try {
    const data = { accountId: getAccountId(), tier };
    return await sendRequest({ method: 'POST', url: '/dev/receipts', data });
  } catch (error) {
    if (getErrorStatus(error) !== HttpStatusCode.NotFound) throw error;
    throw new DisplayableError(
      'POST /dev/receipts answers loopback clients only. See Development in docs/billing.md.',
    );
  }
}

/** Holds subscriptions in memory. In place of a payment sheet, it asks for each call's outcome. */
export function createFakeBilling(showDialog: ShowDialog): BillingService {
  const subscriptionByAccountId = new Map<string | null, Subscription>();

  async function startSubscription(tier: PaidTier): Promise<ReceiptInput> {
    const receipt = await requestReceipt(tier);
    subscriptionByAccountId.set(getAccountId(), { tier, receipt });
    return receipt;
  }

  return {
    getTier: async () => subscriptionByAccountId.get(getAccountId())?.tier ?? 'none',
    getPrices: async () => (globalThis.lullaleafIsStoreUnavailable ? null : PRICE_BY_TIER),
    manageUrl: unavailableBilling.manageUrl,

    async purchase(tier) {
      const outcome = await showDialog(
        `Choose the outcome of this ${PRICE_BY_TIER[tier]} purchase. Nothing is charged.`,
        ['Succeed', 'Fail', 'Cancel'],
      );
      if (outcome === 'Fail') throw new Error(`Simulated failure of the purchase of ${tier}`);
      if (outcome === 'Cancel') return { status: 'cancelled' };
      return { status: 'purchased', receipt: await startSubscription(tier) };
    },

    async restore() {
      const subscription = subscriptionByAccountId.get(getAccountId());
      const result = subscription ? 'the last purchase' : 'a new month of the 60-story plan';
      const outcome = await showDialog(
        `Choose the outcome of this restore. Success returns ${result}.`,
        ['Succeed', 'Fail', 'Find nothing'],
      );
      if (outcome === 'Fail') throw new Error('Simulated failure of the restore');
      if (outcome === 'Find nothing') return null;
      return subscription?.receipt ?? startSubscription('t60');
    },
  };
}
