import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, colors, shadows, sizes, spacing } from '@/design-system';

import { Fade } from './Fade';
import { layoutStyles } from './layout';

interface HeaderBarProps {
  /** True while content is scrolled under the bar, which makes the bar opaque. */
  isScrolled: boolean;
  fill?: ColorName;
  children: ReactNode;
}

export function HeaderBar({
  isScrolled,
  fill = 'background',
  children,
}: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Fade
        isVisible={isScrolled}
        style={[StyleSheet.absoluteFill, styles.surface, { backgroundColor: colors[fill] }]}
      />
      <View style={[layoutStyles.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  surface: { boxShadow: shadows.card },
  content: { height: sizes.header, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
