import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PaidTier } from '@/core/services/types';
import { colors, radii, spacing } from '@/design-system';
import { cardStyle, layoutStyles, SpotPicture, Text, Touchable } from '@/ui';

import { FeatureList } from './FeatureList';
import { formatTierName, LABEL_BY_FEATURE, PLAN_BY_TIER } from './tiers';

const MIN_WIDTH_FOR_LARGE_PICTURE = 360;

interface TierCardProps {
  tier: PaidTier;
  price: string | undefined;
  isSelected: boolean;
  isCurrent: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function TierCard({
  tier,
  price,
  isSelected,
  isCurrent,
  isDisabled,
  onPress,
}: TierCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { picture, features } = PLAN_BY_TIER[tier];
  const labelParts = [
    `${formatTierName(tier)} a month`,
    price,
    isCurrent && 'Your plan',
    ...features.map((feature) => LABEL_BY_FEATURE[feature]),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join('. ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[cardStyle, styles.card, isSelected && styles.selected]}
    >
      <SpotPicture
        name={picture}
        size={width / fontScale >= MIN_WIDTH_FOR_LARGE_PICTURE ? 68 : 48}
      />
      <View style={layoutStyles.fill}>
        <View style={styles.titleRow}>
          <Text variant="heading">{formatTierName(tier)}</Text>
          {price !== undefined && (
            <View style={styles.titleRow}>
              <Text variant="labelBold">{price}</Text>
              <Text variant="caption" color="textSecondary">
                / month
              </Text>
            </View>
          )}
        </View>
        <FeatureList features={features} />
      </View>
      {isCurrent && (
        <View style={styles.badge}>
          <Text
            variant="captionBold"
            fontSize={12}
            color="textOnPrimary"
            maxFontSizeMultiplier={1.3}
          >
            Your plan
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 14,
    borderWidth: 3,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  titleRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 3,
  },
  badge: {
    position: 'absolute',
    top: -11,
    right: spacing.lg,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
