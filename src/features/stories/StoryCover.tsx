import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/design-system';
import { Icon } from '@/ui';

import { getCoverPath, getImageSource } from './storyFiles';
import type { StoryRecord } from './storyRecord';

interface StoryCoverProps {
  record: StoryRecord;
  /** Width divided by height. */
  aspectRatio: number;
  /** What an unfinished or failed story shows, since it has no picture. */
  children?: ReactNode;
}

/** A book cover that fills the width of its parent. */
export function StoryCover({
  record: { story, isDownloaded },
  aspectRatio,
  children,
}: StoryCoverProps): ReactNode {
  return (
    <View style={[styles.cover, { aspectRatio }]}>
      <View style={styles.picture}>
        {story.coverUrl !== undefined && (
          <Image
            accessibilityLabel=""
            source={getImageSource(isDownloaded, getCoverPath(story.id), story.coverUrl)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
        <View style={styles.spine} />
        {story.favourite && (
          <View style={styles.favouriteBadge}>
            <Icon name="heart" size={16} color="primary" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    padding: sizes.cardBorder,
    borderRadius: radii.small,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surfaceBorder,
    boxShadow: shadows.card,
  },
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.small - sizes.cardBorder,
    borderTopRightRadius: radii.card - sizes.cardBorder,
    borderBottomRightRadius: radii.card - sizes.cardBorder,
    backgroundColor: colors.surfaceSunken,
  },
  spine: { position: 'absolute', top: 0, bottom: 0, width: 7, backgroundColor: colors.coverSpine },
  favouriteBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
