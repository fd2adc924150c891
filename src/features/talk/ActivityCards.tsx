import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TalkActivity } from '@/core/api/generated';
import { type ColorName, radii, sizes, spacing } from '@/design-system';
import { cardStyle, Icon, Skeleton, Text, Touchable } from '@/ui';

import { ActivityIcon, useActivityIconSize } from './ActivityIcon';

const ICON_FILLS: ColorName[] = ['successSoft', 'peachSoft', 'blueSoft', 'warningSoft'];
/** Below this width at the current text size, the text moves under the icon. */
const MIN_TEXT_WIDTH = 150;

export function ActivityCardsSkeleton(): ReactNode {
  const height = useActivityIconSize() + 2 * (spacing.sm + sizes.cardBorder);
  return (
    <View style={styles.list}>
      {ICON_FILLS.map((fill) => (
        <Skeleton key={fill} height={height} borderRadius={radii.card} />
      ))}
    </View>
  );
}

interface ActivityCardsProps {
  activities: TalkActivity[];
  isLocked: boolean;
  isDisabled: boolean;
  onSelect: (activity: TalkActivity) => void;
}

export function ActivityCards({
  activities,
  isLocked,
  isDisabled,
  onSelect,
}: ActivityCardsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.list}>
      {activities.map((activity, index) => (
        <Touchable
          key={activity.id}
          aria-label={`${activity.title}, ${activity.summary}${isLocked ? ' Needs a plan.' : ''}`}
          disabled={isDisabled}
          onPress={() => onSelect(activity)}
          style={[cardStyle, styles.card, isDisabled && styles.disabled]}
        >
          <ActivityIcon url={activity.pictureUrl} fill={ICON_FILLS[index % ICON_FILLS.length]!} />
          <View style={[styles.details, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <View style={styles.texts}>
              <Text variant="heading" fontSize={18} style={styles.title}>
                {activity.title}
              </Text>
              <Text variant="body" fontSize={15} color="textSecondary">
                {activity.summary}
              </Text>
            </View>
            <Icon name={isLocked ? 'lock-closed' : 'chevron-forward'} size={18} color="textMuted" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  disabled: { opacity: 0.55 },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flex: 1 },
  title: { marginBottom: -2 },
});
