import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/design-system';
import { Icon, type IconName, Spinner } from '@/ui';

interface SoundLook {
  icon: IconName;
  color: ColorName;
}

const DEFAULT_LOOK: SoundLook = { icon: 'moon', color: 'accent' };
const LOOK_BY_SOUND_ID: Record<string, SoundLook> = {
  'soft-rain': { icon: 'rainy', color: 'nightBlue' },
  'slow-waves': { icon: 'water', color: 'nightTeal' },
  'night-garden': { icon: 'leaf', color: 'nightGreen' },
  'sleepy-train': { icon: 'train', color: 'nightPeach' },
  heartbeat: { icon: 'heart', color: 'nightPink' },
  'music-box': { icon: 'musical-notes', color: 'nightViolet' },
};

interface SoundIconProps {
  soundId: string;
  size: number;
  isLoading?: boolean;
}

export function SoundIcon({ soundId, size, isLoading = false }: SoundIconProps): ReactNode {
  const { icon, color } = LOOK_BY_SOUND_ID[soundId] ?? DEFAULT_LOOK;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors[color] }]} />
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={size / 2} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  tint: { borderRadius: radii.pill, opacity: 0.14 },
});
