import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/core/api/generated';
import { goHome } from '@/core/navigation';
import { colors, radii, spacing } from '@/design-system';
import { Button, Icon, layoutStyles, Sheet, Text } from '@/ui';

import { useIsBedtimeLight } from './readerPreferences';

const PALETTES = {
  day: {
    title: 'textSecondary',
    card: 'successSoft',
    prompt: 'success',
    question: 'text',
    again: 'secondary',
    goodnight: 'primary',
  },
  night: {
    title: 'nightTextMuted',
    card: 'nightSurface',
    prompt: 'nightTextMuted',
    question: 'bedtimeNarration',
    again: 'nightSecondary',
    goodnight: 'nightSecondary',
  },
} as const;

interface ClosingSheetProps {
  story: Story;
  onReadAgain: () => void;
  onClose: () => void;
}

export function ClosingSheet({ story, onReadAgain, onClose }: ClosingSheetProps): ReactNode {
  const tone = useIsBedtimeLight() ? 'night' : 'day';
  const palette = PALETTES[tone];

  function leaveBook(): void {
    onClose();
    if (tone === 'night') {
      router.replace(`/stories/${story.id}/goodnight`);
    } else {
      goHome();
    }
  }

  const footer = (
    <View style={layoutStyles.wrapRow}>
      <Button
        label="Read again"
        icon="refresh"
        variant={palette.again}
        onPress={onReadAgain}
        style={styles.button}
      />
      <Button
        label="Goodnight"

        variant={palette.goodnight}
        onPress={leaveBook}
        style={styles.button}
      />
    </View>
  );
  return (
    <Sheet title="The End" tone={tone} isOverPicture footer={footer} onClose={onClose}>
      <Text variant="body" color={palette.title} isCentered style={styles.title}>
        {story.title}
      </Text>
      <View style={[styles.card, { backgroundColor: colors[palette.card] }]}>
        <View style={styles.prompt}>
          <Icon name="chatbubbles" size={16} color={palette.prompt} />
          <Text variant="captionBold" color={palette.prompt} style={layoutStyles.fill}>
            Something to wonder about
          </Text>
        </View>
        <Text
          variant="body"
          fontSize={18}
          color={palette.question}
          accessibilityLanguage={story.language}
        >
          {story.closingQuestion ?? ''}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -spacing.sm },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.button },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { flexGrow: 1 },
});
