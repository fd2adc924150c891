import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/design-system';

import { Icon } from './Icon';
import { MediaImage } from './MediaImage';

/** Fills its parent with a portrait, or with a face icon if `url` fails to load. */
export function PortraitImage({ url, iconSize }: { url: string; iconSize: number }): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={styles.layer}>
      <MediaImage
        url={url}
        onLoad={() => setFailedUrl(undefined)}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
      {failedUrl === url && <Icon name="happy-outline" size={iconSize} color="fieldBorder" />}
    </View>
  );
}

export function Portrait({ url, size }: { url: string; size: number }): ReactNode {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <PortraitImage url={url} iconSize={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  circle: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.peachSoft },
});
