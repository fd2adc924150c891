import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Profile, Tier } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { useAccountQuery } from '@/features/account/accountQueries';
import { getLanguageLabel, getMoralLabel, useCatalog } from '@/features/catalog/catalogQueries';
import { MAX_ITEM_COUNT } from '@/features/familiar/itemRules';
import { openPlans } from '@/features/plans/openPlans';
import { PLAN_BY_TIER } from '@/features/plans/tiers';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { useProfiles } from '@/features/profiles/profileQueries';
import { formatProfileSummary, MAX_PROFILE_COUNT } from '@/features/profiles/profileRules';
import { ListCard, ListRow, OfflineBanner, Screen, Section, Text, TitleRow } from '@/ui';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { DefaultLanguageSheet, DefaultMoralSheet, NO_MORAL_LABEL } from './StoryDefaultSheets';

function formatPlan(tier: Tier): string {
  return tier === 'none' ? 'Free' : `${PLAN_BY_TIER[tier].storyCount} stories a month`;
}

function ProfileList(): ReactNode {
  const profiles = useProfiles();
  const catalog = useCatalog();
  const isOffline = useIsOffline();
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  return (
    <ListCard>
      {profiles.map((profile) => (
        <ListRow
          key={profile.id}
          label={profile.displayName}
          value={formatProfileSummary(profile, catalog)}
          portraitUrl={profile.portraitUrl}
          onPress={() => router.navigate(`/profiles/${profile.id}`)}
        />
      ))}
      <ListRow
        label="Add a child"
        value={isFull ? `${MAX_PROFILE_COUNT} is the limit` : undefined}
        icon="add"
        isDisabled={isFull || isOffline}
        onPress={() => router.navigate('/profiles/new')}
      />
    </ListCard>
  );
}

function StorySection({ profile }: { profile: Profile }): ReactNode {
  const catalog = useCatalog();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'language' | 'moral'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { language = profile.language, moralId } = profile.defaults;
  return (
    <Section title={`${profile.displayName}’s stories`}>
      <ListCard>
        <ListRow
          label="People and words"
          value={`${profile.items.length} of ${MAX_ITEM_COUNT}`}
          icon="chatbubble-ellipses"
          tone="success"
          onPress={() => router.navigate('/familiar')}
        />
        <ListRow
          label="Story language"
          value={getLanguageLabel(catalog, language)}
          icon="language"
          tone="violet"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          label="Usual lesson"
          value={moralId ? getMoralLabel(catalog, moralId) : NO_MORAL_LABEL}
          icon="heart"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('moral')}
        />
      </ListCard>
      {openSheet === 'language' && <DefaultLanguageSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'moral' && <DefaultMoralSheet profile={profile} onClose={closeSheet} />}
    </Section>
  );
}

function AccountSection(): ReactNode {
  const { data: account } = useAccountQuery();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <Section title="Your account" detail={account?.email}>
      <ListCard>
        <ListRow
          label="Plan"
          value={account && formatPlan(account.tier)}
          icon="sparkles"
          tone="warning"
          onPress={() => openPlans('browse')}
        />
        <ListRow
          label="Privacy"
          icon="shield-checkmark"
          tone="success"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          label="Sign out"
          icon="log-out-outline"
          tone="violet"
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          label="Delete account and data"
          icon="trash-outline"
          tone="danger"
          isDisabled={isOffline}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const profile = useActiveProfile();
  return (
    <Screen header={<TitleRow title="Settings" />}>
      <OfflineBanner detail="Connect to make changes." />
      <ProfileList />
      {profile && <StorySection profile={profile} />}
      <AccountSection />
      <Text variant="caption" color="textMuted" isCentered>
        {`Lullaleaf ${Constants.expoConfig?.version}`}
      </Text>
    </Screen>
  );
}
