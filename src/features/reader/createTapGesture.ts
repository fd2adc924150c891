import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from './gestureMath';

const EDGE_WIDTH_RATIO = 0.2;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 36;
const DOUBLE_TAP_DELAY_MS = 250;

interface TapOptions {
  screenWidth: number;
  areEdgesActive: boolean;
  isDoubleTapEnabled: boolean;
  /** A worklet. */
  turnPage: (step: number) => void;
  /** A worklet. */
  toggleZoom: (screenPoint: Point) => void;
  onTap: () => void;
}

/** A tap on an edge turns the page at once. A tap elsewhere first waits for a second tap. */
export function createTapGesture({
  screenWidth,
  areEdgesActive,
  isDoubleTapEnabled,
  turnPage,
  toggleZoom,
  onTap,
}: TapOptions): ComposedGesture {
  function getEdgeStep(x: number): number {
    'worklet';
    const distanceToEdge = Math.min(x, screenWidth - x);
    const isOnEdge = areEdgesActive && distanceToEdge < screenWidth * EDGE_WIDTH_RATIO;
    return isOnEdge ? Math.sign(x - screenWidth / 2) : 0;
  }

  const edgeTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => turnPage(getEdgeStep(x)));

  const doubleTap = Gesture.Tap()
    .enabled(isDoubleTapEnabled)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (getEdgeStep(x) === 0) toggleZoom({ x, y });
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => {
      if (getEdgeStep(x) === 0) scheduleOnRN(onTap);
    });

  return Gesture.Simultaneous(edgeTap, Gesture.Exclusive(doubleTap, singleTap));
}
