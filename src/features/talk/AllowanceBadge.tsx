import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/core/format';
import { colors, radii, spacing } from '@/design-system';
import { Text } from '@/ui';

/** `remainingCount` is null when the plan has no limit. */
export function AllowanceBadge({ remainingCount }: { remainingCount: number | null }): ReactNode {
  const tone = remainingCount === null ? 'success' : 'warning';
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="captionBold" color={tone}>
        {remainingCount === null
          ? 'Unlimited'
          : formatCount(remainingCount, 'free activity', 'free activities')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
