import { useState } from 'react';
import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  alignPicturePoint,
  clampOffset,
  findPicturePoint,
  MIN_ZOOMED_SCALE,
  type Point,
} from './gestureMath';
import type { PageLayout } from './pageLayout';
import { ZOOM_TIMING } from './settleAnimation';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2;

const NO_OFFSET: Point = { x: 0, y: 0 };

export type ZoomValues = Record<'scale' | 'offsetX' | 'offsetY', SharedValue<number>>;

interface PictureZoom {
  values: ZoomValues;
  isZoomed: boolean;
  resetZoom: () => void;
  toggleZoom: (screenPoint: Point) => void;
  pinch: PinchGesture;
  drag: PanGesture;
}

export function usePictureZoom(layout: PageLayout): PictureZoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinchedPoint = useSharedValue(NO_OFFSET);

  function setOffset({ x, y }: Point): void {
    'worklet';
    offsetX.set(x);
    offsetY.set(y);
  }

  function animateZoom(targetScale: number, { x, y }: Point): void {
    'worklet';
    scale.set(withTiming(targetScale, ZOOM_TIMING));
    offsetX.set(withTiming(x, ZOOM_TIMING));
    offsetY.set(withTiming(y, ZOOM_TIMING));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  function resetZoom(): void {
    'worklet';
    animateZoom(1, NO_OFFSET);
  }

  function toggleZoom(screenPoint: Point): void {
    'worklet';
    if (scale.get() >= MIN_ZOOMED_SCALE) return resetZoom();
    const picturePoint = findPicturePoint(screenPoint, NO_OFFSET, 1, layout);
    animateZoom(
      DOUBLE_TAP_SCALE,
      alignPicturePoint(picturePoint, screenPoint, DOUBLE_TAP_SCALE, layout),
    );
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      const offset = { x: offsetX.get(), y: offsetY.get() };
      pinchedPoint.set(findPicturePoint({ x: focalX, y: focalY }, offset, scale.get(), layout));
      scheduleOnRN(setIsZoomed, true);
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE));
      setOffset(
        alignPicturePoint(pinchedPoint.get(), { x: focalX, y: focalY }, scale.get(), layout),
      );
    })
    .onEnd(() => {
      if (scale.get() < MIN_ZOOMED_SCALE) resetZoom();
    });

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const offset = { x: offsetX.get() + changeX, y: offsetY.get() + changeY };
      setOffset(clampOffset(offset, scale.get(), layout));
    });

  return { values: { scale, offsetX, offsetY }, isZoomed, resetZoom, toggleZoom, pinch, drag };
}
