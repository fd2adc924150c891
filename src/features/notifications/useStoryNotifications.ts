import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { getServices } from '@/core/services/registry';
import { useStoryStore } from '@/features/stories/storyStore';

import {
  announceOutcomes,
  cancelReminders,
  scheduleReminders,
  useNotificationStore,
  type VisibleScreen,
} from './storyNotifications';

/** Matches the progress screen, the Reader and Goodnight. */
const STORY_PATH_PATTERN = /^\/stories\/(?!new$)([^/]+)/;
const SHEET_PATH_PATTERN = /\/(plans|pdf)$/;
/** The screens that the progress screen and the Reader close to. */
const PERMISSION_PATHS = ['/', '/library'];

function getVisibleScreen(pathname: string): VisibleScreen {
  if (AppState.currentState === 'background') return {};
  const storyId = getStoryId(pathname);
  // Plans is a sheet that can be open over the book.
  return { storyId, defersNotifications: storyId !== undefined || pathname === '/plans' };
}

function getStoryId(pathname: string): string | undefined {
  return STORY_PATH_PATTERN.exec(pathname)?.[1];
}

function usePermissionRequest(pathname: string): void {
  const isDue = useNotificationStore(
    (state) => state.hasCreatedStory && !state.hasRequestedPermission,
  );
  useEffect(() => {
    if (!isDue || !PERMISSION_PATHS.includes(pathname)) return;
    useNotificationStore.setState({ hasRequestedPermission: true });
    void getServices().notifier.requestPermission();
  }, [isDue, pathname]);
}

function useNotificationPosting(pathname: string): void {
  useEffect(() => {
    function postOutcomes(): void {
      void announceOutcomes(getVisibleScreen(pathname));
    }

    function dismissVisibleStoryNotification(): void {
      const { storyId } = getVisibleScreen(pathname);
      if (storyId !== undefined) void getServices().notifier.cancelNotification(storyId);
    }

    function handleAppStateChange(appState: AppStateStatus): void {
      postOutcomes();
      // An app that is closed from the iOS app switcher reports only "inactive".
      if (appState !== 'active') return scheduleReminders();
      cancelReminders();
      dismissVisibleStoryNotification();
    }

    postOutcomes();
    dismissVisibleStoryNotification();
    const unsubscribeFromStories = useStoryStore.subscribe(postOutcomes);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    return () => {
      unsubscribeFromStories();
      appStateSubscription.remove();
    };
  }, [pathname]);

  // A cold start reports no change of state, and a reminder of the last run may still be pending.
  useEffect(() => {
    if (AppState.currentState === 'active') cancelReminders();
  }, []);
}

function useNotificationTaps(pathname: string): void {
  const openTappedStory = useEffectEvent((storyId: string) => {
    if (storyId === getStoryId(pathname)) return;
    // iOS presents a route that is pushed over a sheet as another sheet.
    const navigate = SHEET_PATH_PATTERN.test(pathname) ? router.replace : router.navigate;
    // The progress screen shows an unfinished or failed story, and redirects for a ready one.
    navigate(`/stories/${storyId}/progress`);
  });
  useEffect(() => getServices().notifier.subscribeToTaps((id) => openTappedStory(id)), []);
}

/** Runs the notifications of a signed-in session. */
export function useStoryNotifications(): void {
  const pathname = usePathname();
  // The notifier keeps the order of calls, so an outcome is posted after the prompt is answered.
  usePermissionRequest(pathname);
  useNotificationPosting(pathname);
  useNotificationTaps(pathname);
}
