import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { goBack } from '@/core/navigation';
import type { PaidTier } from '@/core/services/types';
import { spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { ErrorBanner, SheetPanel, Skeleton, Text } from '@/ui';

import { Balance } from './Balance';
import { type PlanActivation, useBillingMutation, useStorefrontQuery } from './billingQueries';
import type { PlansReason } from './openPlans';
import { PlanConfirmation } from './PlanConfirmation';
import { PurchaseControls } from './PurchaseControls';
import {
  findMissingFeature,
  formatPlansTitle,
  formatReason,
  parseReason,
  suggestTier,
} from './reasons';
import { StoreLinks } from './StoreLinks';
import { TierCard } from './TierCard';
import { PAID_TIERS } from './tiers';

/** In a shorter window the store links scroll with the cards, to leave those more room. */
const MIN_HEIGHT_FOR_FIXED_LINKS = 720;
const MIN_WIDTH_FOR_NAME_IN_TITLE = 360;
/** A link can set `nextPath`, and the router would open any other address outside the app. */
const APP_PATH_PATTERN = /^\/\w/;

function AccountSummary({ reason }: { reason: PlansReason }): ReactNode {
  const { data: account, error, refetch } = useAccountQuery();
  if (!account) {
    return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Skeleton height={72} />;
  }
  return (
    <>
      <Text variant="body" color="textSecondary" style={styles.reason}>
        {formatReason(reason, account)}
      </Text>
      <Balance account={account} />
    </>
  );
}

export function PlansScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ reason?: string; nextPath?: string }>();
  const { width, height, fontScale } = useWindowDimensions();
  const profile = useActiveProfile();
  const currentTier = useAccountQuery().data?.tier;
  const storefront = useStorefrontQuery();
  const billing = useBillingMutation();
  const [chosenTier, setChosenTier] = useState<PaidTier>();
  const reason = parseReason(parameters.reason);
  const selectedTier = chosenTier ?? suggestTier(reason, currentTier ?? 'none');
  const areLinksFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_LINKS;
  const titleName =
    width / fontScale >= MIN_WIDTH_FOR_NAME_IN_TITLE ? profile?.displayName : undefined;

  function selectTier(tier: PaidTier): void {
    setChosenTier(tier);
    billing.reset();
  }

  function leavePlans({ account }: PlanActivation): void {
    const { nextPath = '' } = parameters;
    if (APP_PATH_PATTERN.test(nextPath) && !findMissingFeature(reason, account.tier)) {
      router.replace(nextPath);
    } else {
      goBack();
    }
  }

  const outcome = billing.data;
  if (outcome && 'account' in outcome) {
    return <PlanConfirmation activation={outcome} onContinue={() => leavePlans(outcome)} />;
  }

  const links = (
    <StoreLinks
      canRestore={storefront.data?.priceByTier !== null && !billing.isPending}
      onRestore={() => billing.mutate({ kind: 'restore' })}
    />
  );
  const footer = (
    <>
      <PurchaseControls
        selectedTier={selectedTier}
        currentTier={currentTier}
        missingFeature={findMissingFeature(reason, selectedTier)}
        storefront={storefront}
        billing={billing}
      />
      {areLinksFixed && links}
    </>
  );
  return (
    <SheetPanel title={formatPlansTitle(reason, titleName)} onClose={goBack} footer={footer}>
      <AccountSummary reason={reason} />
      <View role="radiogroup" aria-label="Plans" style={styles.cards}>
        {PAID_TIERS.map((tier) => (
          <TierCard
            key={tier}
            tier={tier}
            price={storefront.data?.priceByTier?.[tier]}
            isSelected={tier === selectedTier}
            isCurrent={tier === currentTier}
            isDisabled={billing.isPending}
            onPress={() => selectTier(tier)}
          />
        ))}
      </View>
      {!areLinksFixed && links}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: -spacing.sm },
  cards: { gap: spacing.md },
});
