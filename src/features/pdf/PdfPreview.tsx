import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, shadows, spacing } from '@/design-system';
import { getImageSource, getPagePath } from '@/features/stories/storyFiles';
import type { StoryRecord } from '@/features/stories/storyRecord';

const A4_ASPECT_RATIO = 210 / 297;
const PAGE_HEIGHT_RATIO = 0.22;
const MAX_PAGE_HEIGHT = 200;
/** In drawing order. `side` is -1 for the left page and 1 for the right one. */
const PREVIEW_PAGES = [
  { pageIndex: 3, side: -1 },
  { pageIndex: 5, side: 1 },
  { pageIndex: 1, side: 0 },
];

interface PdfPreviewProps {
  record: StoryRecord;
  isNight: boolean;
}

/** Three of the story's pictures, as overlapping printed pages. */
export function PdfPreview({ record, isNight }: PdfPreviewProps): ReactNode {
  const height = Math.min(useWindowDimensions().height * PAGE_HEIGHT_RATIO, MAX_PAGE_HEIGHT);
  const width = height * A4_ASPECT_RATIO;
  const { story, isDownloaded } = record;
  return (
    <View aria-hidden style={[styles.preview, { height }]}>
      {PREVIEW_PAGES.map(({ pageIndex, side }) => {
        const page = story.pages?.find(({ index }) => index === pageIndex);
        if (!page) return null;
        const source = getImageSource(
          isDownloaded,
          getPagePath(story.id, pageIndex),
          page.imageUrl,
        );
        const transform = [
          { translateX: side * width * 0.68 },
          { rotate: `${side * 8}deg` },
          { scale: side === 0 ? 1 : 0.86 },
        ];
        return (
          <View key={pageIndex} style={[styles.page, { width, height, transform }]}>
            <View style={styles.printedArea}>
              <Image
                accessibilityLabel=""
                source={source}
                cachePolicy="none"
                contentPosition={{ left: '50%', top: '30%' }}
                style={styles.picture}
              />
              <View style={[styles.textLine, { width: '76%' }]} />
              <View style={[styles.textLine, { width: '52%' }]} />
            </View>
            {isNight && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', marginVertical: spacing.xs },
  page: {
    position: 'absolute',
    padding: 6,
    borderRadius: 4,
    backgroundColor: colors.field,
    boxShadow: shadows.control,
  },
  printedArea: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.band,
  },
  picture: { flex: 1, width: '100%', marginBottom: 3 },
  textLine: { height: 3, borderRadius: 2, backgroundColor: colors.fieldBorder },
  tint: { borderRadius: 4, backgroundColor: colors.bedtimeTint },
});
