import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TalkStep } from '@/core/api/generated';
import { colors, durationsMs, radii, spacing } from '@/design-system';
import { Fade, MediaImage, Spinner, SpotPicture, Text, TextButton } from '@/ui';

import { computePictureFrame, type Size } from './pictureLayout';

const MARGIN_BLUR_RADIUS = 24;

interface StepPictureProps {
  step: TalkStep;
  /** The part of the screen above the panel. */
  area: Size;
  isVisible: boolean;
}

export function StepPicture({ step, area, isVisible }: StepPictureProps): ReactNode {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const frame = computePictureFrame(area);
  return (
    <Fade isVisible={isVisible} style={styles.layer}>
      {status === 'loading' && <Spinner color="textMuted" />}
      {status === 'loaded' && frame.width < area.width && (
        <MediaImage
          url={step.pictureUrl}
          blurRadius={MARGIN_BLUR_RADIUS}
          contentFit="fill"
          style={[styles.margins, { top: frame.top, height: frame.height }]}
        />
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
        <MediaImage
          accessible
          accessibilityLabel={step.altText}
          url={step.pictureUrl}
          transition={durationsMs.short}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={[styles.picture, frame]}
        />
      )}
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
  margins: { position: 'absolute', left: -MARGIN_BLUR_RADIUS, right: -MARGIN_BLUR_RADIUS },
  failure: { alignItems: 'center', paddingHorizontal: spacing.gutter },
});
