import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Tier } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import type { PaidTier } from '@/core/services/types';
import { Banner, Button, ErrorBanner, OfflineBanner, Text } from '@/ui';

import type { BillingMutation, Storefront } from './billingQueries';
import { formatTierName, LABEL_BY_FEATURE, type PlanFeature } from './tiers';

interface PurchaseControlsProps {
  selectedTier: PaidTier;
  currentTier: Tier | undefined;
  missingFeature: PlanFeature | undefined;
  storefront: UseQueryResult<Storefront>;
  billing: BillingMutation;
}

function getNoticeMessage({
  missingFeature,
  storefront,
  billing,
}: PurchaseControlsProps): string | undefined {
  if (storefront.data?.priceByTier === null) {
    return 'Plans can’t be bought in this version yet. Your books are yours to keep.';
  }
  if (billing.data?.status === 'cancelled') return 'Purchase cancelled. You weren’t charged.';
  if (billing.data?.status === 'nothingToRestore') {
    return 'We found no plan to restore. Check that this phone uses the store account that bought it.';
  }
  return missingFeature && `${LABEL_BY_FEATURE[missingFeature]} aren’t in this plan.`;
}

function PurchaseNotice(props: PurchaseControlsProps): ReactNode {
  const { storefront, billing } = props;
  const isOffline = useIsOffline();
  const message = getNoticeMessage(props);
  if (billing.error) return <ErrorBanner error={billing.error} />;
  if (isOffline) return <OfflineBanner detail="Connect to change your plan." />;
  if (storefront.error) {
    return <ErrorBanner error={storefront.error} onRetry={storefront.refetch} />;
  }
  return message && <Banner tone="warning" icon="information-circle-outline" message={message} />;
}

/** The main button, below the outcome of the last attempt and above the renewal terms. */
export function PurchaseControls(props: PurchaseControlsProps): ReactNode {
  const { selectedTier, currentTier, storefront, billing } = props;
  const isOffline = useIsOffline();
  const price = storefront.data?.priceByTier?.[selectedTier];
  const isCurrent = selectedTier === currentTier;
  // The store has charged for this tier, but its receipt has not reached the server.
  const isPaid = selectedTier === storefront.data?.purchasedTier;
  const actionLabel = `${isPaid ? 'Restore' : 'Choose'} ${formatTierName(selectedTier)}`;
  const isPriceMissing = price === undefined && !storefront.isPending;
  return (
    <>
      <PurchaseNotice {...props} />
      <Button
        label={isCurrent ? 'This is your plan' : actionLabel}
        isLoading={billing.isPending || storefront.isPending}
        isDisabled={isCurrent || isOffline || isPriceMissing || currentTier === undefined}
        onPress={() =>
          billing.mutate(isPaid ? { kind: 'restore' } : { kind: 'purchase', tier: selectedTier })
        }
      />
      {!isPriceMissing && (
        <Text
          variant="caption"
          fontSize={13}
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          Renews monthly. Unused stories don’t roll over.
        </Text>
      )}
    </>
  );
}
