import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/design-system';
import { StoryCover } from '@/features/stories/StoryCover';
import type { StoryRecord } from '@/features/stories/storyRecord';
import { Icon, Spinner, SpotPicture, Text, Touchable } from '@/ui';

const COVER_WIDTH = 104;
const COVER_ASPECT_RATIO = 0.8;
const MAX_COVER_SCALE = 1.6;
const NO_STORY_LABEL = 'No story, just pictures';

interface StoryPickerProps {
  records: StoryRecord[];
  /** Null selects no story. */
  storyId: string | null;
  isLoading?: boolean;
  onSelect: (storyId: string | null) => void;
}

export function StoryPicker({
  records,
  storyId,
  isLoading = false,
  onSelect,
}: StoryPickerProps): ReactNode {
  const width = COVER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_COVER_SCALE);

  function renderOption({ item: record }: { item: StoryRecord | null }): ReactElement {
    const optionId = record?.story.id ?? null;
    const label = record?.story.title ?? NO_STORY_LABEL;
    const isSelected = optionId === storyId;
    return (
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isLoading}
        onPress={() => onSelect(optionId)}
        style={[styles.option, { width }]}
      >
        {record ? (
          <StoryCover record={record} aspectRatio={COVER_ASPECT_RATIO} />
        ) : (
          <View style={styles.noStoryTile}>
            <SpotPicture name="blocks" size={width - spacing.xxl} />
          </View>
        )}
        <Text
          variant={isSelected ? 'captionBold' : 'caption'}
          color={isSelected ? 'primaryText' : 'text'}
          numberOfLines={3}
        >
          {label}
        </Text>
        {isSelected && (
          <View style={styles.selectionBadge}>
            {isLoading ? (
              <Spinner color="textOnPrimary" />
            ) : (
              <Icon name="checkmark" size={18} color="textOnPrimary" />
            )}
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Story"
      data={[...records, null]}
      keyExtractor={(record) => record?.story.id ?? NO_STORY_LABEL}
      renderItem={renderOption}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  option: { gap: 6 },
  noStoryTile: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: sizes.cardBorder,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.warningSoft,
    boxShadow: shadows.card,
  },
  selectionBadge: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.primary,
  },
});
