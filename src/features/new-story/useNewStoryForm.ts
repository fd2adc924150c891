import { joiResolver } from '@hookform/resolvers/joi';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { type Control, type FieldErrors, useForm, useWatch } from 'react-hook-form';

import type { Profile, StoryPreview } from '@/core/api/generated';
import { findErrorField, showFieldError } from '@/core/forms/serverErrors';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { isPlanLimitError, openPlans } from '@/features/plans/openPlans';

import { useDraftRequests } from './newStoryQueries';
import { convertDraftToInput, createDraftSchema, type StoryDraft } from './storyDraft';

const ERROR_FIELD_NAMES = ['customTheme', 'settingNote', 'itemIds'] as const;

interface NewStoryForm {
  control: Control<StoryDraft>;
  draft: StoryDraft;
  fieldErrors: FieldErrors<StoryDraft>;
  /** The latest preview. While `isPreviewCurrent` is false, it describes earlier choices. */
  preview: StoryPreview | undefined;
  isPreviewCurrent: boolean;
  isSubmitting: boolean;
  /** A failure that neither a field nor Plans shows. */
  submitError: unknown;
  updateDraft: (changes: Partial<StoryDraft>) => void;
  submitForm: () => void;
}

export function useNewStoryForm(
  profile: Profile,
  initialDraft: StoryDraft,
  isMoralPreset: boolean,
): NewStoryForm {
  const { control, formState, handleSubmit, setError, setValue, setValues, trigger } =
    useForm<StoryDraft>({
      resolver: joiResolver(createDraftSchema(profile.items)),
      defaultValues: initialDraft,
    });
  const draft = { ...initialDraft, ...useWatch({ control }) };
  const [isMoralChosen, setIsMoralChosen] = useState(isMoralPreset);
  const { preview, creation } = useDraftRequests(
    convertDraftToInput({
      ...draft,
      customTheme: useDebouncedValue(draft.customTheme),
      settingNote: useDebouncedValue(draft.settingNote),
    }),
  );

  // Until the parent chooses a moral, it follows the preview to a plot that the child has not read.
  useEffect(() => {
    if (isMoralChosen || !preview.data) return;
    const { isRepeat, moralId, suggestedMoralId = moralId } = preview.data;
    setValue('moralId', isRepeat ? suggestedMoralId : moralId);
  }, [isMoralChosen, preview.data, setValue]);

  function updateDraft(changes: Partial<StoryDraft>): void {
    if (changes.moralId) setIsMoralChosen(true);
    setValues(changes);
    if (formState.isSubmitted) void trigger();
  }

  const submitForm = handleSubmit((values) =>
    creation.mutate(convertDraftToInput(values), {
      onSuccess: (story) => story && router.replace(`/stories/${story.id}/progress`),
      onError: (error) =>
        isPlanLimitError(error)
          ? openPlans('stories')
          : showFieldError(error, ERROR_FIELD_NAMES, setError),
    }),
  );

  const isErrorShownElsewhere =
    isPlanLimitError(creation.error) || findErrorField(creation.error, ERROR_FIELD_NAMES);
  return {
    control,
    draft,
    fieldErrors: formState.errors,
    preview: preview.data,
    isPreviewCurrent: !preview.isPlaceholderData,
    isSubmitting: creation.isPending,
    submitError: isErrorShownElsewhere ? null : creation.error,
    updateDraft,
    submitForm,
  };
}
