import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Catalog, MoralId } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { colors, radii, sizes, spacing } from '@/design-system';
import { getMoralLabel, useCatalog } from '@/features/catalog/catalogQueries';
import { StoryCover } from '@/features/stories/StoryCover';
import { openStory, retryStory } from '@/features/stories/storyNavigation';
import { getStoryTitle, isStoryUnfinished, type StoryRecord } from '@/features/stories/storyRecord';
import { getStageLabel } from '@/features/stories/storyStages';
import { Chip, Icon, Text } from '@/ui';

import { formatDay } from './dates';
import { COVER_ASPECT_RATIO } from './gridLayout';
import { PlaceholderCover } from './PlaceholderCover';
import { DELETE_ACTION_WIDTH, useDeleteSwipe } from './useDeleteSwipe';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** Replaces the catalog's labels that do not fit on one line with a date. */
const SHORT_LABEL_BY_MORAL_ID: Partial<Record<MoralId, string>> = {
  feelings: 'Feelings',
  nature: 'Nature',
};

function getCaption(record: StoryRecord, catalog: Catalog, isOffline: boolean): string {
  const { story } = record;
  if (story.status === 'failed') return 'It didn’t hatch. Your credit was returned.';
  if (isStoryUnfinished(story)) return getStageLabel(story);
  if (isOffline && !record.isDownloaded) return 'Not saved on this device yet';
  const moralLabel =
    SHORT_LABEL_BY_MORAL_ID[story.moralId] ?? getMoralLabel(catalog, story.moralId);
  return `${moralLabel} · ${formatDay(story.createdAt)}`;
}

interface StoryTileProps {
  record: StoryRecord;
  width: number;
  /** The narration that a search matched. It replaces the caption. */
  excerpt?: string;
  onDelete: (storyId: string) => void;
}

export const StoryTile = memo(function StoryTile({
  record,
  width,
  excerpt,
  onDelete,
}: StoryTileProps): ReactNode {
  const { story } = record;
  const catalog = useCatalog();
  const isOffline = useIsOffline();
  const { gesture, slideStyle } = useDeleteSwipe(story.id, onDelete);
  const title = getStoryTitle(story);
  const caption = excerpt ?? getCaption(record, catalog, isOffline);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ width }}>
        <Pressable
          role="button"
          testID="story-tile"
          aria-label={`${title}. ${story.favourite ? 'Favourite. ' : ''}${caption}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(story.id)}
          onLongPress={() => onDelete(story.id)}
          onPress={() => openStory(story)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <View>
            <View aria-hidden style={styles.deletePanel}>
              <View style={styles.deleteAction}>
                <Icon name="trash-outline" size={26} color="textOnPrimary" />
                <Text variant="captionBold" color="textOnPrimary" maxFontSizeMultiplier={1.5}>
                  Delete
                </Text>
              </View>
            </View>
            <Animated.View style={slideStyle}>
              <StoryCover key={story.id} record={record} aspectRatio={COVER_ASPECT_RATIO}>
                {story.status !== 'ready' && <PlaceholderCover story={story} width={width} />}
              </StoryCover>
            </Animated.View>
          </View>
          <View style={styles.texts}>
            <Text variant="labelBold" fontSize={15} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={excerpt ? 2 : undefined}>
              {caption}
            </Text>
          </View>
        </Pressable>
        {/* A screen reader cannot reach a control inside another, so this one is a sibling. */}
        {story.status === 'failed' && (
          <Animated.View pointerEvents="box-none" style={[styles.retryOverlay, slideStyle]}>
            <Chip label="Try again" isDisabled={isOffline} onPress={() => retryStory(story)} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // Touchable fades when pressed, which would show the delete panel through the cover.
  pressed: { transform: [{ scale: 0.98 }] },
  deletePanel: {
    position: 'absolute',
    inset: sizes.cardBorder,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.danger,
  },
  deleteAction: { width: DELETE_ACTION_WIDTH - sizes.cardBorder, alignItems: 'center' },
  texts: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  retryOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
});
