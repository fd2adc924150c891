import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/ui';

import { LABEL_BY_FEATURE, type PlanFeature } from './tiers';

export function FeatureList({ features }: { features: PlanFeature[] }): ReactNode {
  return features.map((feature) => (
    <View key={feature} style={styles.row}>
      <Icon name="checkmark" size={16} color="success" />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {LABEL_BY_FEATURE[feature]}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
