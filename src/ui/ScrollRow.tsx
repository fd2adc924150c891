import type { ReactNode, RefAttributes } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/design-system';

/** A horizontally scrolling row that extends over the screen's gutters. */
export function ScrollRow({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & RefAttributes<ScrollView>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      style={styles.row}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
