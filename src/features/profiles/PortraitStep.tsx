import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { normalizeText } from '@/core/forms/text';
import { PortraitScreen } from '@/features/avatar/PortraitScreen';

import { LookStep } from './LookStep';
import { PeopleStep } from './PeopleStep';
import { useFittingTitle } from './useFittingTitle';
import type { ProfileForm } from './useProfileForm';

function useAndroidBackButton(onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

interface PortraitStepProps {
  form: ProfileForm;
  onBack: () => void;
  progress?: ReactNode;
  footer: ReactNode;
}

/** The screen of the look step or the people step. */
export function PortraitStep({ form, onBack, progress, footer }: PortraitStepProps): ReactNode {
  const { control, look, step } = form;
  const { preview } = look.avatarState;
  const name = normalizeText(useWatch({ control, name: 'displayName' }));
  const lookTitle = useFittingTitle(`How does ${name} look?`, 'Their look');
  const peopleTitle = useFittingTitle(`Who does ${name} love?`, 'Their people');
  useAndroidBackButton(onBack);
  return (
    <PortraitScreen
      key={step}
      title={step === 'look' ? lookTitle : peopleTitle}
      onDismiss={onBack}
      portraitUrl={preview?.portraitUrl}
      portraitSize={step === 'look' ? 'large' : 'small'}
      progress={progress}
      footer={footer}
    >
      {step === 'look' ? (
        <LookStep control={control} look={look} />
      ) : (
        <PeopleStep control={control} childAvatar={preview?.avatar} />
      )}
    </PortraitScreen>
  );
}
