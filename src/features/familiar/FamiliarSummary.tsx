import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { Card, layoutStyles, Portrait, Text } from '@/ui';

import { MAX_ITEM_COUNT } from './itemRules';

export function FamiliarSummary({ profile }: { profile: Profile }): ReactNode {
  return (
    <Card style={styles.card}>
      <Portrait url={profile.portraitUrl} size={64} />
      <View style={layoutStyles.fill}>
        <Text variant="labelBold">{`${profile.items.length} of ${MAX_ITEM_COUNT} added`}</Text>
        <Text variant="body" fontSize={14} color="textSecondary">
          Up to three can join a story.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
