import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

import { durationsMs } from '@/design-system';

export const ZOOM_TIMING: WithTimingConfig = {
  duration: durationsMs.medium,
  easing: Easing.out(Easing.cubic),
};

// Under Reduce Motion the same animation drives a fade, so it must still run.
export const PAGE_TURN_TIMING: WithTimingConfig = {
  ...ZOOM_TIMING,
  duration: durationsMs.long,
  reduceMotion: ReduceMotion.Never,
};
