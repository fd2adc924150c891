import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/design-system';
import { Fade, Icon, Portrait, Screen, TitleRow } from '@/ui';

const WINDOW_HEIGHT_RATIO_BY_SIZE = { large: 0.21, small: 0.13 };
const MAX_DIAMETER = 200;
const BORDER_WIDTH = 5;
const PROGRESS_HEIGHT = 14;

interface PortraitScreenProps {
  title: string;
  dismissKind?: 'back' | 'close';
  onDismiss: () => void;
  /** Undefined while the first preview is loading. */
  portraitUrl: string | undefined;
  portraitSize: keyof typeof WINDOW_HEIGHT_RATIO_BY_SIZE;
  /** A step indicator, shown above the portrait. */
  progress?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A form screen under a live portrait, which the header repeats once the content has scrolled. */
export function PortraitScreen({
  title,
  dismissKind,
  onDismiss,
  portraitUrl,
  portraitSize,
  progress,
  footer,
  children,
}: PortraitScreenProps): ReactNode {
  const { height } = useWindowDimensions();
  const diameter = Math.min(
    Math.round(height * WINDOW_HEIGHT_RATIO_BY_SIZE[portraitSize]),
    MAX_DIAMETER,
  );
  const frameSize = diameter + 2 * BORDER_WIDTH;
  const heroHeight = frameSize + (progress ? PROGRESS_HEIGHT : 0);
  return (
    <Screen
      sky="morning"
      landscapeHeight={heroHeight + spacing.sm}
      footer={footer}
      header={(isScrolled) => (
        <TitleRow title={title} dismissKind={dismissKind} onDismiss={onDismiss}>
          <Fade isVisible={isScrolled}>
            {portraitUrl !== undefined && <Portrait url={portraitUrl} size={sizes.touchTarget} />}
          </Fade>
        </TitleRow>
      )}
    >
      <View style={[styles.hero, { height: heroHeight }]}>
        {progress}
        <View
          accessible
          role="img"
          aria-label="Portrait"
          style={[styles.frame, { width: frameSize, height: frameSize }]}
        >
          {/* The image keeps its previous picture until the next one has loaded. */}
          {portraitUrl === undefined ? (
            <Icon name="happy-outline" size={diameter / 2} color="fieldBorder" />
          ) : (
            <Portrait url={portraitUrl} size={diameter} />
          )}
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'space-between' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.peachSoft,
    boxShadow: shadows.card,
  },
});
