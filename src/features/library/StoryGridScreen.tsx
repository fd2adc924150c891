import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, RefreshControl, StyleSheet, type TextInput, View } from 'react-native';

import { useDebouncedValue } from '@/core/useDebouncedValue';
import { colors, spacing } from '@/design-system';
import { StorageErrorBanner } from '@/features/stories/StorageErrorBanner';
import { invalidateStories } from '@/features/stories/storyQueries';
import { useStoryStore } from '@/features/stories/storyStore';
import {
  Backdrop,
  ErrorBanner,
  HeaderBar,
  IconButton,
  layoutStyles,
  OfflineBanner,
  TitleRow,
  useBottomPadding,
  useHeaderHeight,
  useScrollState,
} from '@/ui';

import { DeleteStorySheet } from './DeleteStorySheet';
import { FilterChips } from './FilterChips';
import { useGridLayout } from './gridLayout';
import { GridRow, GridSkeleton } from './GridRow';
import {
  buildRows,
  filterSections,
  groupByMonth,
  type LibraryFilters,
  NO_FILTERS,
} from './libraryRows';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';
import { usePullToRefresh } from './usePullToRefresh';
import { useSearchIndexing } from './useSearchIndexing';

const LANDSCAPE_HEIGHT = 36;
const FIRST_SCREEN_ROW_COUNT = 4;

interface StoryGridScreenProps {
  /** True while more stories are expected, which makes an empty grid a skeleton. */
  isLoading: boolean;
  syncError: Error | null;
}

export function StoryGridScreen({ isLoading, syncError }: StoryGridScreenProps): ReactNode {
  const records = useStoryStore((state) => state.records);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [storyIdToDelete, setStoryIdToDelete] = useState<string | null>(null);
  const { isRefreshing, refreshLibrary } = usePullToRefresh();
  const { isScrolled, handleScroll } = useScrollState();
  const { columnCount } = useGridLayout();
  const headerHeight = useHeaderHeight();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlatList>(null);
  const searchFieldRef = useRef<TextInput>(null);

  const sections = useMemo(() => groupByMonth(records), [records]);
  const rows = useMemo(
    () => buildRows(filterSections(sections, filters), columnCount),
    [sections, filters, columnCount],
  );
  // While the parent is typing, the rows below the first screen are not rendered.
  const isTyping = useDebouncedValue(filters.query) !== filters.query;
  useSearchIndexing(records);

  const confirmDeletion = useCallback((storyId: string) => {
    Keyboard.dismiss();
    setStoryIdToDelete(storyId);
  }, []);

  function changeFilters(changes: Partial<LibraryFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function focusSearchField(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    searchFieldRef.current?.focus();
  }

  return (
    <View style={styles.screen}>
      <HeaderBar isScrolled={isScrolled}>
        <TitleRow title="Library">
          {isScrolled && (
            <IconButton aria-label="Search" icon="search" onPress={focusSearchField} />
          )}
        </TitleRow>
      </HeaderBar>
      <FlatList
        ref={listRef}
        data={isTyping ? rows.slice(0, FIRST_SCREEN_ROW_COUNT) : rows}
        // Index keys let a search update the mounted tiles instead of replacing them.
        keyExtractor={(_row, index) => String(index)}
        renderItem={({ item }) => (
          <GridRow row={item} query={filters.query} onDelete={confirmDeletion} />
        )}
        ListHeaderComponent={
          <View style={{ paddingTop: headerHeight }}>
            <Backdrop sky="morning" horizonY={headerHeight + LANDSCAPE_HEIGHT} />
            <View style={[layoutStyles.column, styles.controls]}>
              <SearchField
                ref={searchFieldRef}
                query={filters.query}
                onChange={(query) => changeFilters({ query })}
              />
              <FilterChips sections={sections} filters={filters} onChange={changeFilters} />
              <OfflineBanner />
              <ErrorBanner error={syncError} onRetry={invalidateStories} />
              <StorageErrorBanner />
            </View>
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <GridSkeleton />
          ) : (
            <NoMatches filters={filters} onClear={() => setFilters(NO_FILTERS)} />
          )
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshLibrary}
            progressViewOffset={headerHeight}
            colors={[colors.primary]}
            tintColor={colors.primary}
            style={styles.refreshControl}
          />
        }
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        maxToRenderPerBatch={3}
        windowSize={5}
        // Android would detach the search field when it is scrolled away, and it could not focus.
        removeClippedSubviews={false}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom }}
      />
      {storyIdToDelete !== null && (
        <DeleteStorySheet
          key={storyIdToDelete}
          storyId={storyIdToDelete}
          onClose={() => setStoryIdToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // On iOS the spinner would otherwise be behind the backdrop.
  refreshControl: { zIndex: 1 },
  controls: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
