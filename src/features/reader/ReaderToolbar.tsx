import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { goBack } from '@/core/navigation';
import { spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { openPlans } from '@/features/plans/openPlans';
import { toggleFavourite } from '@/features/stories/favourites';

import { ReaderButton } from './ReaderButton';
import { useIsBedtimeLight, useReaderPreferences } from './readerPreferences';

const MIN_WIDTH_FOR_CAPTION = 360;

interface ReaderToolbarProps {
  story: Story;
  isTextMenuOpen: boolean;
  onToggleTextMenu: () => void;
  onLock: () => void;
  /** Called for a press that leaves the toolbar on the screen. */
  onInteraction: () => void;
}

function PdfButton({ storyId }: { storyId: string }): ReactNode {
  const { data: account } = useAccountQuery();
  const { width } = useWindowDimensions();
  const path = `/stories/${storyId}/pdf`;
  const isLocked = account?.tier !== 't60';
  const hasCaption = width >= MIN_WIDTH_FOR_CAPTION;
  const lockedIcon = hasCaption ? 'lock-closed' : 'document-lock-outline';
  return (
    <ReaderButton
      aria-label={isLocked ? 'PDF, locked' : 'PDF'}
      icon={isLocked ? lockedIcon : 'share-outline'}
      caption={hasCaption ? 'PDF' : undefined}
      onPress={() => (isLocked ? openPlans('pdf', path) : router.navigate(path))}
    />
  );
}

export function ReaderToolbar({
  story,
  isTextMenuOpen,
  onToggleTextMenu,
  onLock,
  onInteraction,
}: ReaderToolbarProps): ReactNode {
  const isBedtimeLight = useIsBedtimeLight();
  return (
    <View style={styles.toolbar}>
      <ReaderButton aria-label="Close book" icon="close" onPress={goBack} />
      <View style={styles.actions}>
        <ReaderButton
          aria-label="Text size"
          aria-expanded={isTextMenuOpen}
          icon="text"
          onPress={onToggleTextMenu}
        />
        <ReaderButton
          role="switch"
          aria-label="Bedtime light"
          aria-checked={isBedtimeLight}
          icon={isBedtimeLight ? 'moon' : 'moon-outline'}
          onPressIn={onInteraction}
          onPress={() => useReaderPreferences.setState({ isBedtimeLight: !isBedtimeLight })}
        />
        <ReaderButton
          aria-label="Touch lock"
          icon="hand-left-outline"
          onPressIn={onInteraction}
          onPress={onLock}
        />
        <ReaderButton
          role="switch"
          aria-label="Favourite"
          aria-checked={story.favourite}
          icon={story.favourite ? 'heart' : 'heart-outline'}
          color={story.favourite ? 'primary' : undefined}
          onPressIn={onInteraction}
          onPress={() => toggleFavourite(story.id)}
        />
        <PdfButton storyId={story.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
    pointerEvents: 'box-none',
  },
});
