import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design-system';
import { SignOutSheet } from '@/features/settings/SignOutSheet';
import { Button, IconButton, Screen, SpotPicture, TitleRow } from '@/ui';

import { DetailsStep } from './DetailsStep';
import { StepIndicator } from './StepIndicator';
import type { ProfileForm } from './useProfileForm';

const PICTURE_HEIGHT_RATIO = 0.14;

interface WelcomeStepProps {
  form: ProfileForm;
  /** A parent with no child has no screen to return to, and can sign out instead. */
  isFirstChild: boolean;
}

/** The screen of a new child's details step. */
export function WelcomeStep({ form, isFirstChild }: WelcomeStepProps): ReactNode {
  const pictureSize = Math.round(useWindowDimensions().height * PICTURE_HEIGHT_RATIO);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen
      sky="morning"
      landscapeHeight={pictureSize + spacing.xxl}
      header={
        <TitleRow title="Who’s the star?" dismissKind={isFirstChild ? 'none' : 'back'}>
          {isFirstChild && (
            <IconButton
              aria-label="Sign out"
              icon="log-out-outline"
              onPress={() => setIsSignOutOpen(true)}
            />
          )}
        </TitleRow>
      }
      footer={<Button label="Next" onPress={() => form.advanceToStep('look')} />}
    >
      <View style={styles.hero}>
        <StepIndicator step="details" />
        <SpotPicture name="dragon" size={pictureSize} />
      </View>
      <DetailsStep control={form.control} />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
});
