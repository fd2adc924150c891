import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/design-system';
import { Card, IconButton, layoutStyles, Text, Touchable } from '@/ui';

import { PlayButton } from './PlayButton';
import { stopSound } from './sleepPlayer';
import { usePlaybackCaption, usePlaybackStore } from './sleepStore';
import { SoundIcon } from './SoundIcon';
import { useAreSoundsLocked, useSelectedSound, useSoundsQuery } from './soundQueries';

function ActiveSoundBar(): ReactNode {
  const sound = useSelectedSound(useSoundsQuery().data);
  const caption = usePlaybackCaption();
  const isLocked = useAreSoundsLocked();
  if (!sound || isLocked) return null;
  return (
    <Card style={styles.bar}>
      <Touchable
        aria-label={`${sound.title}. ${caption}. Open Sleep Sounds`}
        onPress={() => router.navigate('/sleep')}
        style={styles.summary}
      >
        <SoundIcon soundId={sound.id} size={40} />
        <View style={layoutStyles.fill}>
          <Text variant="labelBold" color="nightText" style={styles.title}>
            {sound.title}
          </Text>
          <Text variant="caption" color="nightTextMuted">
            {caption}
          </Text>
        </View>
      </Touchable>
      <PlayButton sound={sound} size={sizes.touchTarget} />
      <IconButton
        aria-label="Stop"
        icon="close"
        color="nightTextMuted"
        isFlat
        onPress={stopSound}
      />
    </Card>
  );
}

/** Shows the sound that is playing or paused. Otherwise it renders and requests nothing. */
export function NowPlayingBar(): ReactNode {
  const isStopped = usePlaybackStore((state) => state.status === 'stopped');
  return isStopped ? null : <ActiveSoundBar />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: 0,
    backgroundColor: colors.nightSurface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { marginBottom: -spacing.xs },
});
