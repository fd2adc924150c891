import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApiError } from '@/core/api/errors';
import { goBack } from '@/core/navigation';
import { useIsOffline } from '@/core/network/connectivityStore';
import { getPlansHref, isPlanLimitError } from '@/features/plans/openPlans';
import { useIsBedtimeLight } from '@/features/reader/readerPreferences';
import { getStoryTitle, type StoryRecord } from '@/features/stories/storyRecord';
import { useStoryRecord } from '@/features/stories/storyStore';
import { Button, ErrorBanner, layoutStyles, OfflineBanner, SheetPanel, Text } from '@/ui';

import { PdfPreview } from './PdfPreview';
import { usePdfActionMutation, usePdfDownloadQuery } from './pdfQueries';

/** iOS ignores a share sheet that is presented during a modal transition. Replacing Plans takes two. */
const MODAL_TRANSITION_MS = 1200;

const PALETTES = {
  day: { title: 'text', detail: 'textSecondary', share: 'primary', print: 'secondary' },
  night: {
    title: 'bedtimeNarration',
    detail: 'nightTextMuted',
    share: 'nightPrimary',
    print: 'nightSecondary',
  },
} as const;

function useIsTransitionFinished(): boolean {
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsFinished(true), MODAL_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isFinished;
}

function PdfSheet({ record }: { record: StoryRecord }): ReactNode {
  const { story } = record;
  const isNight = useIsBedtimeLight();
  const isOffline = useIsOffline();
  const download = usePdfDownloadQuery(story);
  const { mutate: runAction, ...action } = usePdfActionMutation(story);
  const isReady = useIsTransitionFinished() && download.isSuccess;
  const tone = isNight ? 'night' : 'day';
  const palette = PALETTES[tone];

  useEffect(() => {
    if (isReady) runAction('share');
  }, [isReady, runAction]);

  if (isPlanLimitError(download.error)) {
    return <Redirect href={getPlansHref('pdf', `/stories/${story.id}/pdf`)} />;
  }

  function renderFooter(): ReactNode {
    if (getApiError(download.error)?.code === 'unsupported_character') {
      return <Button label="Back to the story" variant={palette.share} onPress={goBack} />;
    }
    if (!isReady) {
      return (
        <Button
          label={download.isError ? 'Try again' : 'Preparing your book'}
          variant={download.isError ? palette.share : palette.print}
          isLoading={!download.isError}
          isDisabled={download.isError && isOffline}
          onPress={download.refetch}
        />
      );
    }
    return (
      <View style={layoutStyles.wrapRow}>
        <Button
          label="Print"
          icon="print-outline"
          variant={palette.print}
          isLoading={action.isPending && action.variables === 'print'}
          onPress={() => runAction('print')}
          style={styles.button}
        />
        <Button
          label="Share or save"
          icon="share-outline"
          variant={palette.share}
          isLoading={action.isPending && action.variables === 'share'}
          onPress={() => runAction('share')}
          style={styles.button}
        />
      </View>
    );
  }

  const footer = (
    <>
      {download.isError && isOffline ? (
        <OfflineBanner detail="Connect to make this PDF." isNight={isNight} />
      ) : (
        <ErrorBanner error={download.error ?? action.error} isNight={isNight} />
      )}
      {renderFooter()}
    </>
  );
  return (
    <SheetPanel title="PDF storybook" tone={tone} onClose={goBack} footer={footer}>
      <StatusBar style="light" />
      <PdfPreview record={record} isNight={isNight} />
      <View>
        <Text
          variant="heading"
          color={palette.title}
          accessibilityLanguage={story.language}
          isCentered
        >
          {getStoryTitle(story)}
        </Text>
        <Text variant="caption" color={palette.detail} isCentered>
          Six A4 pages, sized for a home printer
        </Text>
      </View>
    </SheetPanel>
  );
}

export function PdfScreen(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const record = useStoryRecord(storyId);
  // The Reader has a state for a story that is loading, unfinished or deleted.
  if (record?.story.status !== 'ready') return <Redirect href={`/stories/${storyId}`} />;
  return <PdfSheet record={record} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
