import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DisplayableError, getApiError } from '@/core/api/errors';
import { type Account, type ReceiptInput, submitReceipt, type Tier } from '@/core/api/generated';
import { queryClient } from '@/core/query/queryClient';
import { getServices } from '@/core/services/registry';
import type { PaidTier } from '@/core/services/types';
import { ACCOUNT_QUERY_KEY } from '@/features/account/accountQueries';

const STOREFRONT_QUERY_KEY = ['storefront'];

export interface Storefront {
  /** Null when purchases are unavailable. */
  priceByTier: Record<PaidTier, string> | null;
  purchasedTier: Tier;
}

export type BillingRequest = { kind: 'purchase'; tier: PaidTier } | { kind: 'restore' };

export interface PlanActivation {
  status: 'purchased' | 'restored';
  account: Account;
  /** Lower than `account.tier` after a downgrade, which starts when the current period ends. */
  tier: Tier;
}

type BillingOutcome = PlanActivation | { status: 'cancelled' | 'nothingToRestore' };

export type BillingMutation = UseMutationResult<BillingOutcome, Error, BillingRequest>;

/** Returns a rejection handler that gives `message` to an error that has none for the parent. */
function createErrorMapper(message: string): (error: unknown) => never {
  return (error) => {
    if (error instanceof DisplayableError || getApiError(error)) throw error;
    throw new DisplayableError(message, { cause: error });
  };
}

const rethrowStoreError = createErrorMapper('We couldn’t reach the store. Please try again.');
const rethrowPurchaseError = createErrorMapper(
  'The purchase didn’t go through. Check your payment details and try again.',
);
const rethrowReceiptError = createErrorMapper(
  'Your purchase is safe, but we couldn’t start your plan yet. Restore it in a moment.',
);

async function fetchStorefront(): Promise<Storefront> {
  const { billing } = getServices();
  const [priceByTier, purchasedTier] = await Promise.all([billing.getPrices(), billing.getTier()]);
  return { priceByTier, purchasedTier };
}

async function redeemReceipt(receipt: ReceiptInput): Promise<Account> {
  const account = await submitReceipt(receipt).catch(rethrowReceiptError);
  // Closing the store's payment sheet starts a refetch, whose response may predate the purchase.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
  return account;
}

async function purchaseTier(tier: PaidTier): Promise<BillingOutcome> {
  const result = await getServices().billing.purchase(tier).catch(rethrowPurchaseError);
  if (result.status === 'cancelled') return result;
  return { status: 'purchased', account: await redeemReceipt(result.receipt), tier };
}

async function restorePurchase(): Promise<BillingOutcome> {
  const receipt = await getServices().billing.restore().catch(rethrowStoreError);
  if (receipt === null) return { status: 'nothingToRestore' };
  const account = await redeemReceipt(receipt);
  return { status: 'restored', account, tier: account.tier };
}

export function useStorefrontQuery(): UseQueryResult<Storefront> {
  return useQuery({
    queryKey: STOREFRONT_QUERY_KEY,
    queryFn: () => fetchStorefront().catch(rethrowStoreError),
  });
}

/** One mutation for purchase and restore, so that only the latest outcome is shown. */
export function useBillingMutation(): BillingMutation {
  return useMutation({
    mutationFn: (request) =>
      request.kind === 'purchase' ? purchaseTier(request.tier) : restorePurchase(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: STOREFRONT_QUERY_KEY }),
  });
}
