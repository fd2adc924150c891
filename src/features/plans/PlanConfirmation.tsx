import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { goBack } from '@/core/navigation';
import { spacing } from '@/design-system';
import { Button, Card, SheetPanel, SpotPicture, Text } from '@/ui';

import { Balance, formatPeriodEnd } from './Balance';
import type { PlanActivation } from './billingQueries';
import { FeatureList } from './FeatureList';
import { formatTierName, isHigherTier, PLAN_BY_TIER } from './tiers';

interface PlanConfirmationProps {
  activation: PlanActivation;
  onContinue: () => void;
}

function formatMessage({ status, account, tier }: PlanActivation): string {
  if (status === 'restored') return 'Your plan is restored.';
  return isHigherTier(account.tier, tier) && account.periodEnd !== null
    ? `Your new plan starts on ${formatPeriodEnd(account.periodEnd)}. Until then, nothing changes.`
    : 'Your plan has started.';
}

export function PlanConfirmation({ activation, onContinue }: PlanConfirmationProps): ReactNode {
  const { picture, features } = PLAN_BY_TIER[activation.tier];
  const message = formatMessage(activation);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <SheetPanel
      title={activation.status === 'restored' ? 'Welcome back' : 'You’re all set'}
      onClose={goBack}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Text variant="body" color="textSecondary">
        {message}
      </Text>
      <Card style={styles.card}>
        <SpotPicture name={picture} size={104} />
        <View style={styles.details}>
          <Text variant="heading">{`${formatTierName(activation.tier)} a month`}</Text>
          <FeatureList features={features} />
        </View>
      </Card>
      <Balance account={activation.account} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  details: { maxWidth: '100%' },
});
