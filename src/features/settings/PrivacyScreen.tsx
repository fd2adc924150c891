import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { Card, Icon, type IconName, layoutStyles, Screen, Text, TitleRow } from '@/ui';

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'book-outline',
    title: 'What we keep',
    text: 'Your email, your plan, what you tell us about each child, and their stories. For talk activities, only which one you started and when.',
  },
  {
    icon: 'eye-off-outline',
    title: 'What we never ask for',
    text: 'Photos, voice recordings, contacts or location. There are no ads, trackers or public profiles.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Where it stays',
    text: 'Stories are written and drawn on Lullaleaf’s own server. Your child’s details go to no outside AI service.',
  },
  {
    icon: 'trash-outline',
    title: 'Yours to delete',
    text: 'Delete a story, a profile or your whole account at any time, and it’s erased from our server. Signing out clears this device.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<TitleRow title="Privacy" />} sky="meadow">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <View style={styles.titleRow}>
            <Icon name={icon} color="success" />
            <Text role="heading" variant="heading" style={layoutStyles.fill}>
              {title}
            </Text>
          </View>
          <Text variant="body" fontSize={15} color="textSecondary">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
