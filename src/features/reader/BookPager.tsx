import { type ReactNode, useEffect, useEffectEvent } from 'react';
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
  return computePageLayout(
    { width, height },
    useSafeAreaInsets().bottom,
    textSize !== 'regular' || fontScale > 1,
  );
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

  const mountedPages = record.story.pages?.filter(({ index }) => Math.abs(index - pageIndex) <= 1);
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
