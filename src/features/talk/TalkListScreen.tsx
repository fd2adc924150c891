import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Profile, TalkActivity, TalkSkill } from '@/core/api/generated';
import { useIsOffline } from '@/core/network/connectivityStore';
import { spacing } from '@/design-system';
import { useAccountQuery } from '@/features/account/accountQueries';
import { openPlans } from '@/features/plans/openPlans';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import {
  Banner,
  Icon,
  layoutStyles,
  OfflineBanner,
  Screen,
  SectionHeader,
  Text,
  TextButton,
  TitleRow,
} from '@/ui';

import { ActivityCards, ActivityCardsSkeleton } from './ActivityCards';
import { AllowanceBadge } from './AllowanceBadge';
import { ListFailure } from './Failures';
import { SkillChips } from './SkillChips';
import { SKILL_LABELS } from './skills';
import { StartSheet } from './StartSheet';
import { useTalkActivitiesQuery } from './talkQueries';

function Disclaimer(): ReactNode {
  return (
    <View style={styles.disclaimer}>
      <Icon name="information-circle-outline" color="textMuted" />
      <Text variant="caption" color="textMuted" style={layoutStyles.fill}>
        These activities support everyday talk. They don’t assess, diagnose or replace professional
        advice.
      </Text>
    </View>
  );
}

function TalkList({ profile }: { profile: Profile }): ReactNode {
  const activities = useTalkActivitiesQuery(profile.id);
  const account = useAccountQuery();
  const remainingCount = account.data?.talkStartsRemaining;
  const isOffline = useIsOffline();
  const [skill, setSkill] = useState<TalkSkill>('first_words');
  const [unconfirmedActivity, setUnconfirmedActivity] = useState<TalkActivity | null>(null);
  const isLocked = remainingCount === 0;

  function startActivity({ id }: TalkActivity): void {
    setUnconfirmedActivity(null);
    router.navigate(`/talk/${id}`);
  }

  function selectActivity(activity: TalkActivity): void {
    if (isLocked) {
      openPlans('talk', `/talk/${activity.id}`);
    } else if (typeof remainingCount === 'number') {
      setUnconfirmedActivity(activity);
    } else {
      startActivity(activity);
    }
  }

  if (!activities.data && activities.error) {
    return <ListFailure error={activities.error} onRetry={activities.refetch} />;
  }
  return (
    <Screen header={<TitleRow title="Talk Together" />} sky="meadow" contentStyle={styles.content}>
      <SkillChips selectedSkill={skill} onSelect={setSkill} />
      <OfflineBanner detail="Connect to start an activity." />
      {isLocked && !isOffline && (
        <Banner tone="warning" icon="lock-closed" message="You’ve used your free activities.">
          <TextButton
            label="See plans with no limit"
            color="warning"
            trailingIcon="chevron-forward"
            onPress={() => openPlans('talk')}
            style={styles.bannerAction}
          />
        </Banner>
      )}
      <SectionHeader title={SKILL_LABELS[skill]}>
        {remainingCount !== undefined && !isLocked && (
          <AllowanceBadge remainingCount={remainingCount} />
        )}
      </SectionHeader>
      {activities.data && !account.isPending ? (
        <ActivityCards
          activities={activities.data.filter((activity) => activity.skill === skill)}
          isLocked={isLocked}
          isDisabled={isOffline}
          onSelect={selectActivity}
        />
      ) : (
        <ActivityCardsSkeleton />
      )}
      <Disclaimer />
      {unconfirmedActivity && typeof remainingCount === 'number' && (
        <StartSheet
          activity={unconfirmedActivity}
          profileId={profile.id}
          remainingCount={remainingCount}
          onStart={() => startActivity(unconfirmedActivity)}
          onClose={() => setUnconfirmedActivity(null)}
        />
      )}
    </Screen>
  );
}

export function TalkListScreen(): ReactNode {
  const profile = useActiveProfile();
  return profile && <TalkList profile={profile} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  bannerAction: { marginVertical: -spacing.sm },
  disclaimer: { flexDirection: 'row', gap: spacing.sm },
});
