import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '@/design-system';

import { Card } from './Card';

/** A card of ListRow children with dividers between them. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card {...viewProps} style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
