import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { SleepSound } from '@/core/api/generated';
import { colors, radii, spacing } from '@/design-system';
import { openPlans } from '@/features/plans/openPlans';
import { Icon, Text, Touchable } from '@/ui';

import { playSound } from './sleepPlayer';
import { usePlaybackStore } from './sleepStore';
import { SoundIcon } from './SoundIcon';
import { useIsSoundUnavailable, useSelectedSound } from './soundQueries';

const SKELETON_TILE_COUNT = 6;
const MIN_WIDTH_FOR_THREE_COLUMNS = 320;
const MIN_WIDTH_FOR_LARGE_LABEL = 360;

function useTileWidthStyle(): ViewStyle {
  const { width, fontScale } = useWindowDimensions();
  return { flexBasis: width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS ? '30%' : '45%' };
}

interface SoundTileProps {
  sound: SleepSound;
  isSelected: boolean;
  isLocked: boolean;
}

function SoundTile({ sound, isSelected, isLocked }: SoundTileProps): ReactNode {
  const widthStyle = useTileWidthStyle();
  const { width, fontScale } = useWindowDimensions();
  const isDownloading = usePlaybackStore((state) => state.downloadingSoundId === sound.id);
  const isUnavailable = useIsSoundUnavailable(sound) && !isLocked;
  const isDimmed = isLocked || isUnavailable;
  const restriction = isLocked ? 'locked' : 'not downloaded';
  return (
    <Touchable
      role={isLocked ? 'button' : 'radio'}
      aria-label={isDimmed ? `${sound.title}, ${restriction}` : sound.title}
      aria-checked={isLocked ? undefined : isSelected}
      aria-busy={isDownloading}
      disabled={isUnavailable}
      onPress={() => (isLocked ? openPlans('sleep') : playSound(sound))}
      style={[styles.tile, widthStyle, isSelected && styles.selected]}
    >
      <View style={isUnavailable && styles.unavailable}>
        <SoundIcon soundId={sound.id} size={56} isLoading={isDownloading} />
      </View>
      <Text
        variant="captionBold"
        fontSize={width / fontScale >= MIN_WIDTH_FOR_LARGE_LABEL ? 14 : 12.5}
        color={isDimmed ? 'nightTextMuted' : 'nightText'}
        isCentered
      >
        {sound.title}
      </Text>
      {isDimmed && (
        <View style={styles.badge}>
          <Icon
            name={isLocked ? 'lock-closed' : 'cloud-offline'}
            size={14}
            color="nightTextMuted"
          />
        </View>
      )}
    </Touchable>
  );
}

interface SoundGridProps {
  sounds: SleepSound[];
  isLocked: boolean;
}

export function SoundGrid({ sounds, isLocked }: SoundGridProps): ReactNode {
  const selectedSound = useSelectedSound(sounds);
  return (
    <View role={isLocked ? 'group' : 'radiogroup'} aria-label="Sounds" style={styles.grid}>
      {sounds.map((sound) => (
        <SoundTile
          key={sound.id}
          sound={sound}
          isSelected={!isLocked && sound === selectedSound}
          isLocked={isLocked}
        />
      ))}
    </View>
  );
}

export function SoundGridSkeleton(): ReactNode {
  const widthStyle = useTileWidthStyle();
  return (
    <View accessible role="progressbar" aria-label="Loading sounds" style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, widthStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 116,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.nightSurface,
    backgroundColor: colors.nightSurface,
  },
  selected: { borderColor: colors.accent },
  unavailable: { opacity: 0.35 },
  badge: { position: 'absolute', top: 9, right: 9 },
});
