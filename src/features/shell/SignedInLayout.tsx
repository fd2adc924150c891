import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/errors';
import { useSessionRenewal } from '@/core/session/useSessionRenewal';
import { colors } from '@/design-system';
import { signOut } from '@/features/auth/sessionActions';
import { useCatalogQuery } from '@/features/catalog/catalogQueries';
import { HomeSkeleton } from '@/features/home/HomeSkeleton';
import { useStoryNotifications } from '@/features/notifications/useStoryNotifications';
import { useProfilesQuery } from '@/features/profiles/profileQueries';
import { useStorySyncQuery, useUnfinishedStoryPolling } from '@/features/stories/storyQueries';
import { Button, MessageScreen, TextButton, Wordmark } from '@/ui';

import { STACK_OPTIONS } from './stackOptions';

const NIGHT_OPTIONS = {
  navigationBarHidden: true,
  animation: 'fade',
  contentStyle: { backgroundColor: colors.nightBackground },
} as const;
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** Runs the work of a session that no screen owns, without re-rendering the navigator. */
function SessionEffects(): ReactNode {
  useSessionRenewal();
  useStorySyncQuery();
  useUnfinishedStoryPolling();
  useStoryNotifications();
  return null;
}

function SignedInNavigator(): ReactNode {
  const profiles = useProfilesQuery();
  const catalog = useCatalogQuery();
  const failedQuery = [profiles, catalog].find((query) => !query.data && query.error);

  if (failedQuery) {
    return (
      <MessageScreen
        header={<Wordmark fontSize={21} />}
        picture="house"
        title="We couldn’t load your family"
        message={getErrorMessage(failedQuery.error)}
      >
        <Button
          label="Try again"
          onPress={() => Promise.all([profiles.refetch(), catalog.refetch()])}
        />
        <TextButton label="Sign out" onPress={signOut} />
      </MessageScreen>
    );
  }
  if (!profiles.data || !catalog.data) return <HomeSkeleton />;
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={profiles.data.length > 0}>
        <Stack.Screen name="index" />
        <Stack.Screen name="stories/new" />
        <Stack.Screen name="stories/[storyId]/progress" options={{ animation: 'fade' }} />
        <Stack.Screen
          name="stories/[storyId]/index"
          options={{ ...NIGHT_OPTIONS, gestureEnabled: false, autoHideHomeIndicator: true }}
        />
        <Stack.Screen name="stories/[storyId]/goodnight" options={NIGHT_OPTIONS} />
        <Stack.Screen name="stories/[storyId]/pdf" options={SHEET_OPTIONS} />
        <Stack.Screen name="plans" options={SHEET_OPTIONS} />
        <Stack.Screen name="sleep" options={NIGHT_OPTIONS} />
        <Stack.Screen name="talk/index" />
        <Stack.Screen name="talk/[activityId]" options={{ gestureEnabled: false }} />
        <Stack.Screen name="library" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="privacy" />
        <Stack.Screen name="familiar" />
        <Stack.Screen name="profiles/[profileId]" />
      </Stack.Protected>
      <Stack.Screen name="profiles/new" />
    </Stack>
  );
}

export function SignedInLayout(): ReactNode {
  return (
    <>
      <SessionEffects />
      <SignedInNavigator />
    </>
  );
}
