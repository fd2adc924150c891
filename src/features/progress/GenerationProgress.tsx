import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Story } from '@/core/api/generated';
import { goHome } from '@/core/navigation';
import { spacing } from '@/design-system';
import { useProfile } from '@/features/profiles/profileQueries';
import { StoryProgressBar } from '@/features/stories/StoryProgressBar';
import { Button, Card, OfflineBanner, Screen, SpotPicture, Text, TitleRow } from '@/ui';

import { StageList } from './StageList';

/** The height of everything on the screen but the picture. */
const CONTENT_HEIGHT = 590;
const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZE = 300;

export function GenerationProgress({ story }: { story: Story }): ReactNode {
  const profile = useProfile(story.profileId);
  const { height, fontScale } = useWindowDimensions();
  const pictureSize = Math.min(
    Math.max(height - CONTENT_HEIGHT * fontScale, MIN_PICTURE_SIZE),
    MAX_PICTURE_SIZE,
  );
  return (
    <Screen
      header={<TitleRow dismissKind="close" />}
      sky="dusk"
      landscapeHeight={pictureSize + spacing.gutter}
      footer={<Button label="Back to Home" variant="secondary" onPress={goHome} />}
      contentStyle={styles.content}
    >
      <SpotPicture name="egg" size={pictureSize} style={styles.picture} />
      <Text role="heading" variant="title" fontSize={26} isCentered>
        {profile ? `Making ${profile.displayName}’s story` : 'Making your story'}
      </Text>
      <OfflineBanner detail="The story is still being made." />
      <Card style={styles.card}>
        <StoryProgressBar story={story} />
        <StageList story={story} />
      </Card>
      <Text variant="body" color="textSecondary" isCentered>
        You can leave. We’ll keep going.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  picture: { alignSelf: 'center', marginBottom: spacing.lg },
  card: { gap: spacing.md },
});
