import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import type { Language, StoryPage } from '@/core/api/generated';
import { colors } from '@/design-system';
import { PAGE_COUNT } from '@/features/stories/storyRecord';
import { Fade } from '@/ui';

import { NarrationBand } from './NarrationBand';
import type { PageLayout } from './pageLayout';
import { TEXT_SCALES, useReaderPreferences } from './readerPreferences';
import type { ZoomValues } from './usePictureZoom';

const PAGE_ACTIONS = [
  { name: 'next', label: 'Next page' },
  { name: 'previous', label: 'Previous page' },
];

interface BookPageProps {
  page: StoryPage;
  source: ImageSource;
  language: Language;
  layout: PageLayout;
  isCurrent: boolean;
  isBandVisible: boolean;
  position: SharedValue<number>;
  zoom: ZoomValues;
  onTurnPage: (step: number) => void;
}

export function BookPage({
  page,
  source,
  language,
  layout,
  isCurrent,
  isBandVisible,
  position,
  zoom,
  onTurnPage,
}: BookPageProps): ReactNode {
  const { textSize, isBedtimeLight } = useReaderPreferences();
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { index } = page;
  const { width } = layout.screen;
  const { scale, offsetX, offsetY } = zoom;

  // A later page is drawn over an earlier one, so only the later one has to fade.
  const pageStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    return isMotionReduced
      ? { opacity: Math.min(Math.max(1 - distance, 0), 1) }
      : { transform: [{ translateX: distance * width }] };
  });
  const pictureStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      pointerEvents={isCurrent ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      <Animated.View
        accessible
        role="img"
        aria-label={`Page ${index} of ${PAGE_COUNT}. ${page.altText}`}
        accessibilityLanguage={language}
        accessibilityActions={PAGE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onTurnPage(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        style={[styles.picture, layout.picture, pictureStyle]}
      >
        <Image
          accessibilityLabel=""
          source={source}
          allowDownscaling={false}
          cachePolicy="none"
          loading="eager"
          style={styles.image}
        />
      </Animated.View>
      <Fade isVisible={isBedtimeLight} style={[StyleSheet.absoluteFill, styles.bedtimeTint]} />
      <Fade isVisible={isBandVisible} style={StyleSheet.absoluteFill}>
        <NarrationBand
          key={[textSize, fontScale, width, layout.band.maxHeight].join()}
          page={page}
          language={language}
          layout={layout}
          textScale={TEXT_SCALES[textSize]}
        />
      </Fade>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  picture: { position: 'absolute' },
  image: { flex: 1, pointerEvents: 'none' },
  bedtimeTint: { backgroundColor: colors.bedtimeTint },
});
