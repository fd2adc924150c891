import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '@/design-system';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

export const DEFAULT_ICON_SIZE = 20;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = DEFAULT_ICON_SIZE, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
