import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/design-system';
import { PAGE_COUNT } from '@/features/stories/storyRecord';

import { useReaderPalette } from './readerPreferences';

export const PAGE_DOTS_HEIGHT = 24;

export function PageDots({ pageIndex }: { pageIndex: number }): ReactNode {
  const backgroundColor = colors[useReaderPalette().narration];
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: PAGE_COUNT }, (_, offset) => (
        <View
          key={offset}
          style={[styles.dot, { backgroundColor }, offset + 1 === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: PAGE_DOTS_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 7,
    paddingTop: 6,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, opacity: 0.22 },
  currentDot: { width: 18, opacity: 0.7 },
});
