import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Profile } from '@/core/api/generated';
import { goBack } from '@/core/navigation';
import { useIsOffline } from '@/core/network/connectivityStore';
import { PortraitScreen } from '@/features/avatar/PortraitScreen';
import { ListCard, ListRow, TextButton } from '@/ui';

import { DeleteProfileSheet } from './DeleteProfileSheet';
import { DetailsStep } from './DetailsStep';
import { LeaveGuard } from './LeaveGuard';
import { PortraitStep } from './PortraitStep';
import { useProfile, useProfiles } from './profileQueries';
import { SaveButton } from './SaveButton';
import { useFittingTitle } from './useFittingTitle';
import { useProfileForm } from './useProfileForm';

function useLeaveScreen(shouldLeave: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (shouldLeave) goBack();
    }, [shouldLeave]),
  );
}

function EditProfileForm({ profile }: { profile: Profile }): ReactNode {
  const form = useProfileForm(profile);
  const people = useWatch({ control: form.control, name: 'people' });
  const title = useFittingTitle(`About ${profile.displayName}`, 'Your child');
  const isOffline = useIsOffline();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useLeaveScreen(form.isSaved);

  const footer = (
    <SaveButton isLoading={form.isSaving} error={form.saveError} onPress={form.submitForm} />
  );
  return (
    <>
      {form.step === 'details' ? (
        <PortraitScreen
          title={title}
          onDismiss={goBack}
          portraitUrl={form.look.avatarState.preview?.portraitUrl ?? profile.portraitUrl}
          portraitSize="small"
          footer={footer}
        >
          <ListCard>
            <ListRow label="Look" icon="color-palette" onPress={() => form.setStep('look')} />
            <ListRow
              label="People and pets"
              value={String(people.length)}
              icon="people"
              tone="success"
              onPress={() => form.setStep('people')}
            />
          </ListCard>
          <DetailsStep control={form.control} />
          <TextButton
            label="Delete this profile"
            icon="trash-outline"
            color="danger"
            isDisabled={isOffline}
            onPress={() => setIsDeleteOpen(true)}
          />
        </PortraitScreen>
      ) : (
        <PortraitStep form={form} onBack={() => form.setStep('details')} footer={footer} />
      )}
      {isDeleteOpen && (
        <DeleteProfileSheet profile={profile} onClose={() => setIsDeleteOpen(false)} />
      )}
      <LeaveGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}

export function EditProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useProfile(profileId);
  const hasProfiles = useProfiles().length > 0;
  // After the last profile is deleted, the navigator's guard opens Onboarding instead.
  useLeaveScreen(!profile && hasProfiles);
  return profile ? <EditProfileForm key={profile.id} profile={profile} /> : null;
}
