import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors, durationsMs, spacing } from '@/design-system';

const ENTERING = FadeIn.duration(durationsMs.short).reduceMotion(ReduceMotion.Never);
const EXITING = FadeOut.duration(durationsMs.long).reduceMotion(ReduceMotion.Never);

/** Holds the controls at the top of the page, over a shade that keeps the status bar legible. */
export function ControlsOverlay({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={ENTERING}
      exiting={EXITING}
      pointerEvents="box-none"
      style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}
    >
      <Svg aria-hidden width="100%" height={insets.top * 2} style={styles.shade}>
        <Defs>
          <LinearGradient id="statusBarShade" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.nightBackground} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.nightBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarShade)" />
      </Svg>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, gap: spacing.sm },
  shade: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
