import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_COUNT } from '@/features/stories/storyRecord';

import { FIRST_PAGE_INDEX } from './bookmarks';
import { getSwipeStep, MIN_ZOOMED_SCALE } from './gestureMath';
import { PAGE_TURN_TIMING } from './settleAnimation';

const SWIPE_ACTIVATION_DISTANCE = 8;

interface PageTurningOptions {
  initialPageIndex: number;
  screenWidth: number;
  zoomScale: SharedValue<number>;
  onPageChange: (pageIndex: number) => void;
  /** Called on a turn past the last page. */
  onFinish: () => void;
}

interface PageTurning {
  /** The fractional index of the page in the middle of the screen. */
  position: SharedValue<number>;
  turnPage: (step: number) => void;
  swipe: PanGesture;
}

export function usePageTurning({
  initialPageIndex,
  screenWidth,
  zoomScale,
  onPageChange,
  onFinish,
}: PageTurningOptions): PageTurning {
  const position = useSharedValue(initialPageIndex);
  const targetIndex = useSharedValue(initialPageIndex);

  function turnPage(step: number): void {
    'worklet';
    const nextIndex = targetIndex.get() + step;
    if (nextIndex > PAGE_COUNT) {
      scheduleOnRN(onFinish);
    } else if (step !== 0 && nextIndex >= FIRST_PAGE_INDEX) {
      targetIndex.set(nextIndex);
      scheduleOnRN(onPageChange, nextIndex);
    }
    position.set(withTiming(targetIndex.get(), PAGE_TURN_TIMING));
  }

  // iOS re-enables a recogniser that is disabled during a touch, so the callbacks check the zoom.
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      if (zoomScale.get() >= MIN_ZOOMED_SCALE) return;
      const minPosition = Math.max(targetIndex.get() - 1, FIRST_PAGE_INDEX);
      const maxPosition = Math.min(targetIndex.get() + 1, PAGE_COUNT);
      position.set(
        Math.min(Math.max(position.get() - changeX / screenWidth, minPosition), maxPosition),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const canTurn = isCompleted && zoomScale.get() < MIN_ZOOMED_SCALE;
      turnPage(canTurn ? getSwipeStep(translationX, velocityX) : 0);
    });

  return { position, turnPage, swipe };
}
