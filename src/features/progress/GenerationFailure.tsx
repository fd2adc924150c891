import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Story } from '@/core/api/generated';
import { goHome } from '@/core/navigation';
import { useIsOffline } from '@/core/network/connectivityStore';
import { retryStory } from '@/features/stories/storyNavigation';
import { Button, MessageScreen, OfflineBanner } from '@/ui';

export function GenerationFailure({ story }: { story: Story }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <MessageScreen picture="egg" title="This one didn’t hatch" message={story.failureReason}>
      <OfflineBanner />
      <Button
        label="Try again"
        isDisabled={isOffline}
        onPress={() => retryStory(story, router.replace)}
      />
      <Button label="Back to Home" variant="secondary" onPress={goHome} />
    </MessageScreen>
  );
}
