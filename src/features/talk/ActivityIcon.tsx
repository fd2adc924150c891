import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/design-system';
import { layoutStyles, MediaImage } from '@/ui';

const MAX_ICON_SIZE = 84;
const ICON_WIDTH_RATIO = 0.22;

export function useActivityIconSize(): number {
  return Math.min(Math.round(useWindowDimensions().width * ICON_WIDTH_RATIO), MAX_ICON_SIZE);
}

export function ActivityIcon({ url, fill }: { url: string; fill: ColorName }): ReactNode {
  const size = useActivityIconSize();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <MediaImage url={url} contentFit="contain" style={layoutStyles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, borderRadius: radii.field },
});
