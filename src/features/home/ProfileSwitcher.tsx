import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/core/api/generated';
import { radii, sizes, spacing } from '@/design-system';
import { useCatalog } from '@/features/catalog/catalogQueries';
import { setActiveProfileId } from '@/features/profiles/activeProfile';
import { useProfiles } from '@/features/profiles/profileQueries';
import { formatProfileSummary, MAX_PROFILE_COUNT } from '@/features/profiles/profileRules';
import { Button, cardStyle, Icon, ListCard, ListRow, Portrait, Sheet, Text, Touchable } from '@/ui';

export function ProfileSwitcher({ activeProfile }: { activeProfile: Profile }): ReactNode {
  const profiles = useProfiles();
  const catalog = useCatalog();
  const [isOpen, setIsOpen] = useState(false);

  function selectProfile(profileId: string): void {
    setActiveProfileId(profileId);
    setIsOpen(false);
  }

  function addProfile(): void {
    setIsOpen(false);
    router.navigate('/profiles/new');
  }

  return (
    <>
      <Touchable
        aria-label={`${activeProfile.displayName}. Switch child`}
        onPress={() => setIsOpen(true)}
        style={[cardStyle, styles.pill]}
      >
        <Portrait url={activeProfile.portraitUrl} size={34} />
        <Text variant="labelBold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {activeProfile.displayName}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title="Who’s reading?" onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup" aria-label="Children">
            {profiles.map((profile) => (
              <ListRow
                key={profile.id}
                label={profile.displayName}
                value={formatProfileSummary(profile, catalog)}
                portraitUrl={profile.portraitUrl}
                isSelected={profile.id === activeProfile.id}
                onPress={() => selectProfile(profile.id)}
              />
            ))}
          </ListCard>
          {profiles.length < MAX_PROFILE_COUNT && (
            <Button label="Add a child" icon="add" variant="secondary" onPress={addProfile} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '60%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingLeft: 2,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
