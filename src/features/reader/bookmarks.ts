import { createPersistedStore } from '@/core/session/createPersistedStore';
import { PAGE_COUNT } from '@/features/stories/storyRecord';

export const FIRST_PAGE_INDEX = 1;

const MAX_BOOKMARK_COUNT = 100;

interface Bookmark {
  storyId: string;
  pageIndex: number;
}

const useBookmarkStore = createPersistedStore<{ bookmarks: Bookmark[] }>('bookmarks', {
  bookmarks: [],
});

export function getBookmarkedPageIndex(storyId: string): number {
  const { bookmarks } = useBookmarkStore.getState();
  return bookmarks.find((bookmark) => bookmark.storyId === storyId)?.pageIndex ?? FIRST_PAGE_INDEX;
}

/** A book left on its last page counts as read, and reopens at the first. */
export function saveBookmark(storyId: string, pageIndex: number): void {
  const otherBookmarks = useBookmarkStore
    .getState()
    .bookmarks.filter((bookmark) => bookmark.storyId !== storyId);
  const isHalfRead = pageIndex > FIRST_PAGE_INDEX && pageIndex < PAGE_COUNT;
  const bookmarks = isHalfRead ? [{ storyId, pageIndex }, ...otherBookmarks] : otherBookmarks;
  useBookmarkStore.setState({ bookmarks: bookmarks.slice(0, MAX_BOOKMARK_COUNT) });
}
