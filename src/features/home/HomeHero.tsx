import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Profile } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { sizes, spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { openNewStory } from '@/features/stories/storyNavigation';
import { Button, SpotPicture, Text } from '@/ui';

import { ProfileSwitcher } from './ProfileSwitcher';

const GREETING_HEIGHT = 164;
export const HERO_HEIGHT = GREETING_HEIGHT + sizes.button;

const EVENING_HOUR = 16;

function getTimeOfDayWord(): string {
  return new Date().getHours() >= EVENING_HOUR ? 'tonight' : 'today';
}

export function HomeHero({ profile }: { profile: Profile }): ReactNode {
  const { data: account } = useAccountQuery();
  const isOffline = useIsOffline();
  const scale = Math.min(useWindowDimensions().width / sizes.designWidth, 1.05);
  const greetingLines = ['What shall we', `read ${getTimeOfDayWord()}?`];
  return (
    <View>
      <View style={styles.greetingArea}>
        <SpotPicture name="dragon" size={184 * scale} style={styles.picture} />
        <ProfileSwitcher activeProfile={profile} />
        <View accessible role="heading" aria-label={greetingLines.join(' ')}>
          {greetingLines.map((line) => (
            <Text
              key={line}
              variant="display"
              fontSize={30 * scale}
              allowFontScaling={false}
              style={styles.greetingLine}
            >
              {line}
            </Text>
          ))}
        </View>
      </View>
      <Button
        label="New story"
        icon="add"
        isDisabled={isOffline}
        onPress={() => openNewStory(account)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  greetingArea: { minHeight: GREETING_HEIGHT, gap: spacing.lg },
  greetingLine: { marginVertical: -5 },
  picture: { position: 'absolute', right: -spacing.md, bottom: -spacing.xl },
});
