import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { getMediaKey, resolveMediaUrl } from '@/core/api/media';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A signed media URL from the API. */
  url: string;
}

/** Shows a server image, cached by its key so that it outlives the URL's signature. */
export function MediaImage({ url, ...imageProps }: MediaImageProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      cachePolicy="memory-disk"
      {...imageProps}
      source={{ uri: resolveMediaUrl(url), cacheKey: getMediaKey(url) }}
    />
  );
}
