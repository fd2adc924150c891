import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface GridProps extends ViewProps {
  columnCount: number;
  gap: number;
}

/** Lays its children out in columns of equal width. */
export function Grid({ columnCount, gap, children, ...viewProps }: GridProps): ReactNode {
  // Rounding down keeps the last column from wrapping.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View {...viewProps} style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ width, padding: gap / 2 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
