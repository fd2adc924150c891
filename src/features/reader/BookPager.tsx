import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { getImageSource, getPagePath } from '@/features/stories/storyFiles';
import type { StoryRecord } from '@/features/stories/storyRecord';
import { layoutStyles } from '@/ui';

import { BookPage } from './BookPage';
import { createTapGesture } from './createTapGesture';
import { computePageLayout, type PageLayout } from './pageLayout';
import { useReaderPreferences } from './readerPreferences';
import { usePageTurning } from './usePageTurning';
import { usePictureZoom } from './usePictureZoom';

const UNLOCK_PRESS_DURATION_MS = 1000;

interface BookPagerProps {
  record: StoryRecord;
  pageIndex: number;
  isLocked: boolean;
  isBandVisible: boolean;
  onPageChange: (pageIndex: number) => void;
  onFinish: () => void;
  onTap: () => void;
  onUnlock: () => void;
}

function usePageLayout(): PageLayout {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const textSize = useReaderPreferences((state) => state.textSize);
  const { bottom } = useSafeAreaInsets();
  const isTextEnlarged = textSize !== 'regular' || fontScale > 1;
  return useMemo(
    () => computePageLayout({ width, height }, bottom, isTextEnlarged),
    [width, height, bottom, isTextEnlarged],
  );
}

function isWithinOnePage(pageIndex: number, otherPageIndex: number | null): boolean {
  return otherPageIndex !== null && Math.abs(pageIndex - otherPageIndex) <= 1;
}

/** Shows the current page with its two neighbours mounted, and recognises every gesture. */
export function BookPager({
  record,
  pageIndex,
  isLocked,
  isBandVisible,
  onPageChange,
  onFinish,
  onTap,
  onUnlock,
}: BookPagerProps): ReactNode {
  const layout = usePageLayout();
  const zoom = usePictureZoom(layout);
  const turning = usePageTurning({
    initialPageIndex: pageIndex,
    zoomScale: zoom.values.scale,
    screenWidth: layout.screen.width,
    onPageChange,
    onFinish,
  });

  // A locked book cannot be unzoomed, and a zoomed one cannot turn.
  const resetZoom = useEffectEvent(zoom.resetZoom);
  useEffect(() => {
    if (isLocked) resetZoom();
  }, [isLocked]);

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      zoom.pinch.enabled(!isLocked),
      zoom.drag.enabled(zoom.isZoomed),
      turning.swipe.enabled(!zoom.isZoomed),
    ),
    Gesture.LongPress()
      .enabled(isLocked)
      .minDuration(UNLOCK_PRESS_DURATION_MS)
      .onStart(() => scheduleOnRN(onUnlock)),
    createTapGesture({
      screenWidth: layout.screen.width,
      areEdgesActive: !isLocked && !zoom.isZoomed,
      isDoubleTapEnabled: !isLocked,
      turnPage: turning.turnPage,
      toggleZoom: zoom.toggleZoom,
      onTap,
    }),
  );

  // Neighbours mount in a later render, so that they delay neither the opening nor a turn.
  const settledPageIndex = useDeferredValue<number | null>(pageIndex, null);
  const mountedPages = record.story.pages?.filter(
    ({ index }) =>
      index === pageIndex ||
      (isWithinOnePage(index, pageIndex) && isWithinOnePage(index, settledPageIndex)),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layoutStyles.fill}>
        {mountedPages?.map((page) => (
          <BookPage
            key={page.index}
            page={page}
            source={getImageSource(
              record.isDownloaded,
              getPagePath(record.story.id, page.index),
              page.imageUrl,
            )}
            language={record.story.language}
            layout={layout}
            isCurrent={page.index === pageIndex}
            isBandVisible={isBandVisible && !zoom.isZoomed}
            position={turning.position}
            zoom={zoom.values}
            onTurnPage={turning.turnPage}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
