import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { goHome } from '@/core/navigation';
import { colors, spacing } from '@/design-system';
import { useProfile } from '@/features/profiles/profileQueries';
import { useStoryRecord } from '@/features/stories/storyStore';
import { Button, layoutStyles, NightSky, Text, TextButton, useBottomPadding } from '@/ui';

export function GoodnightScreen(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const profile = useProfile(useStoryRecord(storyId)?.story.profileId);
  const horizonY = useWindowDimensions().height / 2;
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.scrollContent}>
      <StatusBar style="light" />
      <NightSky horizonY={horizonY} moonY={horizonY * 0.54} />
      <View
        style={[
          layoutStyles.column,
          styles.content,
          { paddingTop: horizonY + spacing.xl, paddingBottom },
        ]}
      >
        <View style={styles.greeting}>
          <Text role="heading" variant="display" color="bedtimeNarration" isCentered>
            {profile ? `Goodnight, ${profile.displayName}` : 'Goodnight'}
          </Text>
          <Text variant="body" color="nightTextMuted" isCentered>
            The book will be here tomorrow.
          </Text>
        </View>
        <Button
          label="Sleep Sounds"
          icon="musical-notes"
          variant="nightSecondary"
          onPress={() => router.navigate('/sleep')}
        />
        <TextButton label="Back to Home" color="nightTextMuted" onPress={goHome} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.nightBackground },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.sm },
  greeting: { flexGrow: 1 },
});
