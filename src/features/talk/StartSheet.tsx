import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TalkActivity } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { Button, layoutStyles, Sheet, Text } from '@/ui';

import { ActivityIcon } from './ActivityIcon';
import { useStoryChoice } from './storyChoice';
import { StoryPicker } from './StoryPicker';

interface StartSheetProps {
  activity: TalkActivity;
  profileId: string;
  remainingCount: number;
  onStart: () => void;
  onClose: () => void;
}

/** Asks before a free start is used, so that a tap made while browsing costs nothing. */
export function StartSheet({
  activity,
  profileId,
  remainingCount,
  onStart,
  onClose,
}: StartSheetProps): ReactNode {
  const { records, storyId, saveStoryId } = useStoryChoice(profileId);
  return (
    <Sheet
      title={activity.title}
      onClose={onClose}
      footer={
        <>
          <Button label="Start" onPress={onStart} />
          <Text variant="caption" color="textMuted" isCentered>
            {remainingCount === 1
              ? 'Uses your last free activity'
              : `Uses 1 of your ${remainingCount} free activities`}
          </Text>
        </>
      }
    >
      <View style={styles.summary}>
        <ActivityIcon url={activity.pictureUrl} fill="surface" />
        <Text variant="body" color="textSecondary" style={layoutStyles.fill}>
          {activity.summary}
        </Text>
      </View>
      {records.length > 0 && (
        <View>
          <Text variant="labelBold">Use pages from</Text>
          <StoryPicker records={records} storyId={storyId} onSelect={saveStoryId} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
