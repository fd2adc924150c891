import { useNavigationState } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { goHome } from '@/core/navigation';
import { Button, MessageScreen, OfflineBanner } from '@/ui';

import { LeaveGuard } from './LeaveGuard';
import { PortraitStep } from './PortraitStep';
import { useProfiles } from './profileQueries';
import { MAX_PROFILE_COUNT } from './profileRules';
import { SaveButton } from './SaveButton';
import { StepIndicator } from './StepIndicator';
import { useProfileForm } from './useProfileForm';
import { WelcomeStep } from './WelcomeStep';

function NewProfileForm({ isFirstChild }: { isFirstChild: boolean }): ReactNode {
  const form = useProfileForm();
  const { step, isSaved } = form;
  // The navigator's guard admits Home only after it has rendered with the first profile.
  const isHomeAvailable = useNavigationState(({ routeNames }) => routeNames.includes('index'));

  useEffect(() => {
    if (isSaved && isHomeAvailable) goHome();
  }, [isSaved, isHomeAvailable]);

  const footer =
    step === 'look' ? (
      <>
        <OfflineBanner detail="The portrait will catch up." />
        <Button label="Next" onPress={() => form.advanceToStep('people')} />
      </>
    ) : (
      <SaveButton
        label="Save and start"
        isLoading={form.isSaving}
        error={form.saveError}
        onPress={form.submitForm}
      />
    );
  return (
    <>
      {step === 'details' ? (
        <WelcomeStep form={form} isFirstChild={isFirstChild} />
      ) : (
        <PortraitStep
          form={form}
          onBack={() => form.setStep(step === 'look' ? 'details' : 'look')}
          progress={<StepIndicator step={step} />}
          footer={footer}
        />
      )}
      <LeaveGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}

export function NewProfileScreen(): ReactNode {
  // The count when the screen opened: a half-finished save must not replace the form.
  const [profileCount] = useState(useProfiles().length);
  if (profileCount < MAX_PROFILE_COUNT) return <NewProfileForm isFirstChild={profileCount === 0} />;
  return (
    <MessageScreen
      picture="house"
      title="That’s a full house"
      message={`Lullaleaf holds up to ${MAX_PROFILE_COUNT} children. To add another, delete a profile in Settings.`}
    >
      <Button label="Back to Home" onPress={goHome} />
    </MessageScreen>
  );
}
