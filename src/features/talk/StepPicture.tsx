import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TalkStep } from '@/core/api/generated';
import { colors, durationsMs, radii, sizes, spacing } from '@/design-system';
import { Backdrop, Fade, MediaImage, Spinner, SpotPicture, Text, TextButton } from '@/ui';

import { computePictureFrame, type Size } from './pictureLayout';

interface StepPictureProps {
  step: TalkStep;
  /** The part of the screen above the panel. */
  area: Size;
  isVisible: boolean;
}

export function StepPicture({ step, area, isVisible }: StepPictureProps): ReactNode {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const cardTop = useSafeAreaInsets().top + spacing.xs;
  // A page that cannot fill the width becomes a card below the status bar.
  const isFramed = computePictureFrame(area).width < area.width;
  const { left, ...frame } = computePictureFrame({
    width: area.width,
    height: isFramed ? area.height - cardTop - sizes.cardBorder : area.height,
  });
  const cardStyle = [
    styles.card,
    { top: cardTop, left: left - sizes.cardBorder, right: left - sizes.cardBorder },
  ];
  return (
    <Fade isVisible={isVisible} style={styles.layer}>
      {isFramed && status !== 'failed' && (
        <Backdrop sky="meadow" horizonY={area.height + radii.sheet} />
      )}
      {status === 'failed' ? (
        <View style={styles.failure}>
          <SpotPicture name="blocks" size={area.height / 4} />
          <Text variant="body" color="textSecondary" isCentered>
            The picture didn’t load.
          </Text>
          <TextButton label="Try again" icon="refresh" onPress={() => setStatus('loading')} />
        </View>
      ) : (
        <View style={isFramed ? cardStyle : StyleSheet.absoluteFill}>
          <MediaImage
            accessible
            accessibilityLabel={step.altText}
            url={step.pictureUrl}
            transition={durationsMs.short}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={[styles.picture, frame]}
          />
        </View>
      )}
      {status === 'loading' && <Spinner color="textMuted" />}
    </Fade>
  );
}

const styles = StyleSheet.create({
  // It extends behind the panel's rounded corners.
  layer: {
    ...StyleSheet.absoluteFill,
    bottom: -radii.sheet,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceSunken,
  },
  picture: { position: 'absolute' },
  card: {
    position: 'absolute',
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.cardBorder,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceSunken,
  },
  failure: { alignItems: 'center', paddingHorizontal: spacing.gutter },
});
