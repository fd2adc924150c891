import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/core/format';
import { spacing } from '@/design-system';
import { layoutStyles, SectionHeader, Skeleton } from '@/ui';

import { formatMonth } from './dates';
import { COLUMN_GAP, COVER_ASPECT_RATIO, useGridLayout } from './gridLayout';
import type { LibraryRow } from './libraryRows';
import { findExcerpt } from './storySearch';
import { StoryTile } from './StoryTile';

interface GridRowProps {
  row: LibraryRow;
  query: string;
  onDelete: (storyId: string) => void;
}

export const GridRow = memo(function GridRow({ row, query, onDelete }: GridRowProps): ReactNode {
  const { coverWidth } = useGridLayout();
  if (row.kind === 'heading') {
    return (
      <View style={layoutStyles.column}>
        <SectionHeader
          title={formatMonth(row.monthIndex)}
          detail={formatCount(row.storyCount, 'story', 'stories')}
        />
      </View>
    );
  }
  return (
    <View style={[layoutStyles.column, styles.covers]}>
      {row.records.map((record, columnIndex) => (
        <StoryTile
          key={columnIndex}
          record={record}
          width={coverWidth}
          excerpt={findExcerpt(record.story, query)}
          onDelete={onDelete}
        />
      ))}
    </View>
  );
});

export function GridSkeleton(): ReactNode {
  const { columnCount, coverWidth } = useGridLayout();
  const tiles = Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={styles.skeletonTile}>
      <Skeleton width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
      <Skeleton width="85%" height={16} />
      <Skeleton width="55%" height={14} />
    </View>
  ));
  return (
    <View style={layoutStyles.column}>
      <View style={styles.skeletonHeading}>
        <Skeleton width={96} height={20} />
      </View>
      <View style={styles.covers}>{tiles}</View>
      <View style={styles.covers}>{tiles}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', gap: COLUMN_GAP, paddingTop: 2, paddingBottom: spacing.md },
  skeletonHeading: { paddingVertical: spacing.sm },
  skeletonTile: { gap: spacing.sm, paddingBottom: spacing.xs },
});
