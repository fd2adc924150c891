import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SleepSound } from '@/core/api/generated';
import { colors, radii } from '@/design-system';
import { Icon, Touchable } from '@/ui';

import { pauseSound, playSound } from './sleepPlayer';
import { usePlaybackStore } from './sleepStore';
import { useIsSoundUnavailable } from './soundQueries';

export function PlayButton({ sound, size }: { sound: SleepSound; size: number }): ReactNode {
  const isActive = usePlaybackStore(
    ({ status, downloadingSoundId }) => status === 'playing' || downloadingSoundId !== null,
  );
  const isDisabled = useIsSoundUnavailable(sound) && !isActive;
  const backgroundColor = isDisabled ? colors.nightSurfaceRaised : colors.accent;
  return (
    <Touchable
      aria-label={isActive ? 'Pause' : 'Play'}
      disabled={isDisabled}
      onPress={() => (isActive ? pauseSound() : playSound(sound))}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      {/* A triangle looks centred only when it is offset towards its tip. */}
      <View style={{ marginLeft: isActive ? 0 : size / 16 }}>
        <Icon name={isActive ? 'pause' : 'play'} size={size * 0.46} color="nightBackground" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
