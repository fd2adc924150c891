import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { textVariants } from '@/design-system';
import { InlineIcon, Text } from '@/ui';

import { LABEL_BY_FEATURE, type PlanFeature } from './tiers';

export function FeatureList({ features }: { features: PlanFeature[] }): ReactNode {
  return features.map((feature) => (
    <View key={feature} style={styles.row}>
      <InlineIcon
        name="checkmark"
        size={16}
        color="success"
        textFontSize={textVariants.caption.fontSize}
      />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {LABEL_BY_FEATURE[feature]}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 5 },
  label: { flexShrink: 1 },
});
