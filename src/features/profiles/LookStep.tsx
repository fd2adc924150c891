import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/core/api/errors';
import { findErrorField } from '@/core/forms/serverErrors';
import { spacing } from '@/design-system';
import { AvatarComposer } from '@/features/avatar/AvatarComposer';
import type { ResolvedPreview } from '@/features/avatar/avatarQueries';
import { areAvatarsEqual } from '@/features/avatar/avatarRules';
import { Banner, TextButton, TextField } from '@/ui';

import { MAX_APPEARANCE_LENGTH, type ProfileDraft } from './profileDraft';
import type { ChildLook } from './useChildLook';

function isAppearanceError(error: unknown): boolean {
  return findErrorField(error, ['appearance']) !== undefined;
}

interface AppearanceBannerProps {
  preview: ResolvedPreview;
  isApplied: boolean;
  onApply: () => void;
}

function AppearanceBanner({ preview, isApplied, onApply }: AppearanceBannerProps): ReactNode {
  const { input, avatar, recognizedTerms } = preview;
  if (!input.appearance) return null;
  if (recognizedTerms.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="brush-outline"
        message="We can’t draw anything from this note. Try hair, skin, glasses or clothes."
      />
    );
  }
  if (!isApplied && input.avatar && !areAvatarsEqual(input.avatar, avatar)) {
    return (
      <Banner
        tone="warning"
        icon="brush-outline"
        message="Your picks differ from this note. We’ll draw your picks."
      >
        <TextButton label="Use the note instead" color="warning" icon="refresh" onPress={onApply} />
      </Banner>
    );
  }
  return (
    <Banner tone="success" icon="brush" message={`We’ll draw: ${recognizedTerms.join(', ')}`} />
  );
}

interface LookStepProps {
  control: Control<ProfileDraft>;
  look: ChildLook;
}

export function LookStep({ control, look }: LookStepProps): ReactNode {
  const avatar = useController({ control, name: 'avatar' }).field;
  const isApplied = useController({ control, name: 'isAppearanceApplied' }).field;
  const { field: appearance, fieldState } = useController({ control, name: 'appearance' });
  const { preview, error } = look.appearanceState;
  const errorMessage =
    fieldState.error?.message ?? (isAppearanceError(error) ? getErrorMessage(error) : undefined);
  return (
    <>
      <AvatarComposer
        {...look.avatarState}
        error={isAppearanceError(look.avatarState.error) ? null : look.avatarState.error}
        value={look.avatar}
        onChange={(pickedAvatar) => {
          avatar.onChange(pickedAvatar);
          isApplied.onChange(false);
        }}
      />
      <View style={styles.note}>
        <TextField
          label="Or say it in words"
          placeholder="Curly hair, round glasses"
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          characterLimit={MAX_APPEARANCE_LENGTH}
          value={appearance.value}
          errorMessage={errorMessage}
          onChangeText={(text) => {
            appearance.onChange(text);
            isApplied.onChange(true);
          }}
        />
        {preview && errorMessage === undefined && (
          <AppearanceBanner
            preview={preview}
            isApplied={isApplied.value}
            onApply={() => isApplied.onChange(true)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
});
