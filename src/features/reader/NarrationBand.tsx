import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Language, StoryPage } from '@/core/api/generated';
import { colors, radii, spacing } from '@/design-system';
import { Text } from '@/ui';

import { PAGE_DOTS_HEIGHT, PageDots } from './PageDots';
import type { PageLayout } from './pageLayout';
import { useReaderPalette } from './readerPreferences';
import { splitSentences } from './sentences';

const FONT_SIZES: Record<Language, number> = { en: 21, fr: 21, hi: 23, ml: 22 };
const WORD_SPACE_RATIO = 0.36;

/** Tried in order until the text fits the band. Enlarged text uses only those of full size. */
const TEXT_ARRANGEMENTS = [
  { breaksAtSentences: true, sizeRatio: 1 },
  { breaksAtSentences: true, sizeRatio: 0.92 },
  { breaksAtSentences: false, sizeRatio: 1 },
  { breaksAtSentences: false, sizeRatio: 0.9 },
  { breaksAtSentences: false, sizeRatio: 0.8 },
] as const;

interface NarrationBandProps {
  page: StoryPage;
  language: Language;
  layout: PageLayout;
  textScale: number;
}

/** Measures its text once. Give it a new key when `layout` or `textScale` changes. */
export function NarrationBand({
  page,
  language,
  layout,
  textScale,
}: NarrationBandProps): ReactNode {
  const palette = useReaderPalette();
  const [arrangementIndex, setArrangementIndex] = useState(0);
  const [fitResult, setFitResult] = useState<'measuring' | 'fits' | 'overflows'>('measuring');
  const arrangements = TEXT_ARRANGEMENTS.filter(
    ({ sizeRatio }) => sizeRatio === 1 || !layout.isTextEnlarged,
  );
  const { breaksAtSentences, sizeRatio } = arrangements[arrangementIndex] ?? TEXT_ARRANGEMENTS[0];
  const fontSize = FONT_SIZES[language] * layout.typeScale * textScale * sizeRatio;

  function checkFit({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height <= layout.band.maxHeight - spacing.md - PAGE_DOTS_HEIGHT) {
      setFitResult('fits');
    } else if (arrangementIndex === arrangements.length - 1) {
      setFitResult('overflows');
    } else {
      setArrangementIndex(arrangementIndex + 1);
    }
  }

  return (
    <View
      testID={`narration-band-${page.index}`}
      style={[
        styles.band,
        layout.band,
        { backgroundColor: colors[palette.band], opacity: fitResult === 'measuring' ? 0 : 1 },
      ]}
    >
      <ScrollView scrollEnabled={fitResult === 'overflows'} persistentScrollbar>
        {/* Each sentence is an item of a wrapping row, so a line ends where a sentence does. */}
        <View
          key={arrangementIndex}
          accessible
          accessibilityLanguage={language}
          onLayout={checkFit}
          style={[styles.sentences, { columnGap: fontSize * WORD_SPACE_RATIO }]}
        >
          {(breaksAtSentences ? splitSentences(page.text) : [page.text]).map((sentence, index) => (
            <Text
              key={index}
              variant="narration"
              fontSize={fontSize}
              color={palette.narration}
              isCentered
              style={styles.sentence}
            >
              {sentence}
            </Text>
          ))}
        </View>
      </ScrollView>
      <PageDots pageIndex={page.index} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    alignSelf: 'center',
    paddingTop: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  sentences: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: 14,
  },
  sentence: { maxWidth: '100%' },
});
