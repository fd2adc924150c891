import type { ReactNode } from 'react';

import { colors } from '@/design-system';

import { MediaImage } from './MediaImage';

export function Portrait({ url, size }: { url: string; size: number }): ReactNode {
  return (
    <MediaImage
      url={url}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors.peachSoft,
      }}
    />
  );
}
