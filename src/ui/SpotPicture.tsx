import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

import { type ImageName, images } from '@/design-system';

interface SpotPictureProps {
  name: ImageName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function SpotPicture({ name, size, style }: SpotPictureProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={images[name]}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
