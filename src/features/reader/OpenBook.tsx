import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/design-system';
import type { StoryRecord } from '@/features/stories/storyRecord';

import { FIRST_PAGE_INDEX, getBookmarkedPageIndex, saveBookmark } from './bookmarks';
import { BookPager } from './BookPager';
import { ClosingSheet } from './ClosingSheet';
import { ControlsOverlay } from './ControlsOverlay';
import { ReaderButton } from './ReaderButton';
import { ReaderToolbar } from './ReaderToolbar';
import { TextMenu } from './TextMenu';
import { useControlsVisibility } from './useControlsVisibility';

type ReaderMode = 'reading' | 'textMenu' | 'locked' | 'finished';

/** Keeps the screen awake and sets the status bar for as long as it is mounted. */
function ReadingSystemState({ isStatusBarVisible }: { isStatusBarVisible: boolean }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StatusBar style="light" hidden={!isStatusBarVisible} animated hideTransitionAnimation="fade" />
  );
}

export function OpenBook({ record }: { record: StoryRecord }): ReactNode {
  const { story } = record;
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<ReaderMode>('reading');
  const [pageIndex, setPageIndex] = useState(() => getBookmarkedPageIndex(story.id));
  const [rereadCount, setRereadCount] = useState(0);
  const [isBandVisible, setIsBandVisible] = useState(true);
  const controls = useControlsVisibility(mode === 'textMenu');
  // False in the first render only, which is left to the page.
  const isPageShown = useDeferredValue(true, false);

  // Android's back button shows how to unlock instead of closing a locked book.
  usePreventRemove(mode === 'locked', controls.showControls);

  function dismissControls(): void {
    if (mode === 'textMenu') setMode('reading');
    controls.hideControls();
  }

  function changePage(nextPageIndex: number): void {
    setPageIndex(nextPageIndex);
    saveBookmark(story.id, nextPageIndex);
    dismissControls();
  }

  function unlockBook(): void {
    setMode('reading');
    controls.showControls();
  }

  function restartBook(): void {
    setMode('reading');
    setPageIndex(FIRST_PAGE_INDEX);
    setRereadCount(rereadCount + 1);
  }

  return (
    <View style={styles.book}>
      {isFocused && <ReadingSystemState isStatusBarVisible={controls.isVisible} />}
      <BookPager
        key={rereadCount}
        record={record}
        pageIndex={pageIndex}
        isLocked={mode === 'locked'}
        isBandVisible={isBandVisible && mode !== 'finished'}
        onPageChange={changePage}
        onFinish={mode === 'locked' ? controls.showControls : () => setMode('finished')}
        onTap={controls.isVisible && mode !== 'locked' ? dismissControls : controls.showControls}
        onUnlock={unlockBook}
      />
      {controls.isVisible && isPageShown && (
        <ControlsOverlay>
          {mode === 'locked' ? (
            <ReaderButton
              aria-label="Press and hold to unlock"
              icon="hand-left"
              caption="Press and hold to unlock"
              onLongPress={unlockBook}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={unlockBook}
              style={styles.unlockButton}
            />
          ) : (
            <ReaderToolbar
              story={story}
              isTextMenuOpen={mode === 'textMenu'}
              onToggleTextMenu={() => setMode(mode === 'textMenu' ? 'reading' : 'textMenu')}
              onLock={() => setMode('locked')}
              onInteraction={controls.showControls}
            />
          )}
          {mode === 'textMenu' && (
            <TextMenu
              isBandVisible={isBandVisible}
              onToggleBand={() => setIsBandVisible(!isBandVisible)}
            />
          )}
        </ControlsOverlay>
      )}
      {mode === 'finished' && (
        <ClosingSheet story={story} onReadAgain={restartBook} onClose={() => setMode('reading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1, overflow: 'hidden', backgroundColor: colors.nightBackground },
  unlockButton: { alignSelf: 'center' },
});
