import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/design-system';

export const DELETE_ACTION_WIDTH = 84;

const ACTIVATION_DISTANCE = 12;
const COMPLETION_DISTANCE = 44;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.05;
const RETURN_TIMING = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

interface DeleteSwipe {
  gesture: PanGesture;
  slideStyle: AnimatedStyle<ViewStyle>;
}

/** Tracks a leftward swipe. Other directions are left to scrolling and to the back gesture. */
export function useDeleteSwipe(storyId: string, onDelete: (storyId: string) => void): DeleteSwipe {
  const offsetX = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          offsetX.set(Math.min(Math.max(translationX, -DELETE_ACTION_WIDTH), 0));
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = -(translationX + velocityX * PROJECTION_SECONDS);
          if (isCompleted && distance >= COMPLETION_DISTANCE) scheduleOnRN(onDelete, storyId);
          offsetX.set(withTiming(0, RETURN_TIMING));
        }),
    [offsetX, onDelete, storyId],
  );
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return { gesture, slideStyle };
}
