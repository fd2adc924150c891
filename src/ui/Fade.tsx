import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { durationsMs } from '@/design-system';

/** Fades its children in and out. While hidden they take no touches and are not announced. */
export function Fade({
  isVisible,
  style,
  ...viewProps
}: ViewProps & { isVisible: boolean }): ReactNode {
  return (
    <Animated.View
      {...viewProps}
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[
        style,
        {
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: durationsMs.short,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
