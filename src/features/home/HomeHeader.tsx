import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { formatStoryCredits } from '@/features/account/allowance';
import { openPlans } from '@/features/plans/openPlans';
import { Card, Icon, IconButton, Skeleton, SpotPicture, Text, Touchable, Wordmark } from '@/ui';

const MIN_WIDTH_FOR_WORDMARK = 360;
const CREDITS_HEIGHT = 32;

function CreditsChip(): ReactNode {
  const { data: account } = useAccountQuery();
  if (!account) return <Skeleton width={124} height={CREDITS_HEIGHT} />;
  const label = formatStoryCredits(account);
  return (
    <Touchable
      aria-label={`${label}. See plans`}
      onPress={() => openPlans('browse')}
      style={styles.creditsTarget}
    >
      <View style={styles.credits}>
        <Icon name="sparkles" size={15} color="warning" />
        <Text variant="captionBold" color="warning" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function HomeHeader(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card style={styles.pill}>
      <View style={styles.brand}>
        {width / fontScale >= MIN_WIDTH_FOR_WORDMARK ? (
          <Wordmark fontSize={21} />
        ) : (
          <SpotPicture name="logo" size={30} />
        )}
      </View>
      <CreditsChip />
      <IconButton
        aria-label="Settings"
        icon="settings-outline"
        isFlat
        onPress={() => router.navigate('/settings')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderRadius: radii.pill,
  },
  brand: { flex: 1, alignItems: 'flex-start' },
  creditsTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  credits: {
    minHeight: CREDITS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSoft,
  },
});
