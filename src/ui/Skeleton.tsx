import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { colors, radii } from '@/design-system';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width, borderRadius = radii.field }: SkeletonProps): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={{ height, width, borderRadius, backgroundColor: colors.surfaceSunken }}
    />
  );
}
