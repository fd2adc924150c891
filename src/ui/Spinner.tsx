import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/design-system';

export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
