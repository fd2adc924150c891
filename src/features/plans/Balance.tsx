import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/core/api/generated';
import { colors, radii, spacing } from '@/design-system';
import { formatStoryCredits } from '@/features/account/allowance';
import { Icon, Text } from '@/ui';

export function formatPeriodEnd(periodEnd: string): string {
  return new Date(periodEnd).toLocaleDateString('en-GB', { day: 'numeric', month: 'long' });
}

export function Balance({ account }: { account: Account }): ReactNode {
  const { tier, periodEnd, freeStoriesRemaining, planStoriesRemaining } = account;
  return (
    <View accessible style={styles.balance}>
      <View style={styles.summary}>
        <View style={styles.credits}>
          <Icon name="sparkles" size={16} color="warning" />
          <Text variant="labelBold" color="warning" maxFontSizeMultiplier={1.7}>
            {formatStoryCredits(account)}
          </Text>
        </View>
        <Text variant="caption" color="warning">
          {periodEnd === null ? 'Free plan' : `Renews ${formatPeriodEnd(periodEnd)}`}
        </Text>
      </View>
      {tier !== 'none' && freeStoriesRemaining > 0 && (
        <Text variant="caption" color="warning">
          {`${freeStoriesRemaining} free, then ${planStoriesRemaining} from your plan`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  balance: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.warningSoft,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  credits: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
