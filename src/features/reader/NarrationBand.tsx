import { memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Language, StoryPage } from '@/core/api/generated';
import { colors, radii, spacing } from '@/design-system';
import { Icon, Text } from '@/ui';

import { PAGE_DOTS_HEIGHT, PageDots } from './PageDots';
import type { PageLayout } from './pageLayout';
import { useReaderPalette } from './readerPreferences';
import { joinLastWords, splitNarration } from './splitNarration';

const FONT_SIZES: Record<Language, number> = { en: 21, fr: 21, hi: 23, ml: 22 };
const WORD_SPACE_RATIO = 0.36;
/** The limit of `textScale` times the system's. Above it, a long word is wider than the band. */
const MAX_COMBINED_SCALE = 2.3;

// Each list is tried in order until the text fits the band. Enlarged text is never shrunk.
const DEFAULT_ARRANGEMENTS = [
  { breakLevel: 'clause', sizeRatio: 1 },
  { breakLevel: 'sentence', sizeRatio: 0.92 },
  { breakLevel: 'word', sizeRatio: 0.9 },
  { breakLevel: 'word', sizeRatio: 0.8 },
] as const;
const ENLARGED_ARRANGEMENTS = [
  { breakLevel: 'clause', sizeRatio: 1 },
  { breakLevel: 'word', sizeRatio: 1 },
] as const;

interface NarrationBandProps {
  page: StoryPage;
  language: Language;
  layout: PageLayout;
  textScale: number;
}

/** Measures its text once. Give it a new key when `layout` or `textScale` changes. */
export const NarrationBand = memo(function NarrationBand({
  page,
  language,
  layout,
  textScale,
}: NarrationBandProps): ReactNode {
  const palette = useReaderPalette();
  const [arrangementIndex, setArrangementIndex] = useState(0);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const textRef = useRef<View>(null);
  const arrangements = layout.isTextEnlarged ? ENLARGED_ARRANGEMENTS : DEFAULT_ARRANGEMENTS;
  const { breakLevel, sizeRatio } = arrangements[arrangementIndex] ?? arrangements[0];
  const isLastArrangement = arrangementIndex === arrangements.length - 1;
  const maxTextHeight = layout.band.maxHeight - spacing.md - PAGE_DOTS_HEIGHT;
  const fontSize = FONT_SIZES[language] * layout.typeScale * textScale * sizeRatio;
  // Padding spaces the phrases: with `columnGap`, Yoga's rounding wraps rows that fit exactly.
  const paddingHorizontal = (fontSize * WORD_SPACE_RATIO) / 2;

  // Measuring before paint means that no rejected arrangement is ever seen.
  useLayoutEffect(() => {
    const textHeight = textRef.current?.getBoundingClientRect().height ?? 0;
    if (textHeight <= maxTextHeight) return;
    if (isLastArrangement) {
      setIsOverflowing(true);
    } else {
      setArrangementIndex(arrangementIndex + 1);
    }
  }, [arrangementIndex, isLastArrangement, maxTextHeight]);

  return (
    <View
      testID={`narration-band-${page.index}`}
      style={[styles.band, layout.band, { backgroundColor: colors[palette.band] }]}
    >
      <ScrollView scrollEnabled={isOverflowing} persistentScrollbar>
        {/* Phrases are items of wrapping rows, so a line ends where a phrase does. */}
        <View
          ref={textRef}
          accessible
          accessibilityLanguage={language}
          style={[styles.wrappingRow, styles.text]}
        >
          {splitNarration(page.text, breakLevel).map((phrases, groupIndex) => (
            <View key={groupIndex} style={styles.wrappingRow}>
              {phrases.map((phrase, index) => (
                <Text
                  key={index}
                  variant="narration"
                  fontSize={fontSize}
                  maxFontSizeMultiplier={MAX_COMBINED_SCALE / textScale}
                  color={palette.narration}
                  isCentered
                  style={[styles.phrase, { paddingHorizontal }]}
                >
                  {joinLastWords(phrase)}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      <PageDots pageIndex={page.index} />
      {isOverflowing && (
        <View style={styles.scrollHint}>
          <Icon name="chevron-expand" size={16} color={palette.narration} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    alignSelf: 'center',
    paddingTop: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  text: { paddingHorizontal: 10 },
  phrase: { maxWidth: '100%' },
  scrollHint: { position: 'absolute', right: spacing.lg, bottom: 6 },
});
