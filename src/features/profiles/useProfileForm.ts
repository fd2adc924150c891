import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, get, useForm } from 'react-hook-form';

import type { Profile } from '@/core/api/generated';
import { findErrorField, showFieldError } from '@/core/forms/serverErrors';
import { PersonRejectedError } from '@/features/familiar/peopleSync';

import {
  buildProfileDraft,
  FIELD_NAMES,
  getFieldStep,
  type ProfileDraft,
  profileSchema,
  type Step,
} from './profileDraft';
import { invalidateProfiles } from './profileQueries';
import { createProfileSaver } from './profileSaver';
import { type ChildLook, useChildLook } from './useChildLook';

export interface ProfileForm {
  control: Control<ProfileDraft>;
  look: ChildLook;
  step: Step;
  setStep: (step: Step) => void;
  /** Opens `step` when the form is valid, and otherwise the step of the first invalid field. */
  advanceToStep: (step: Step) => void;
  submitForm: () => void;
  isSaving: boolean;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** The last save's error, unless a field shows it. */
  saveError: Error | null;
}

/** Holds the state of the three-step form for `profile`, or for a new child. */
export function useProfileForm(profile?: Profile): ProfileForm {
  const [defaultValues] = useState(() => buildProfileDraft(profile));
  const [saveDraft] = useState(() => createProfileSaver(profile));
  const [step, setStep] = useState<Step>('details');
  const { control, formState, handleSubmit, setError } = useForm<ProfileDraft>({
    resolver: joiResolver(profileSchema),
    mode: 'onChange',
    defaultValues,
  });
  const look = useChildLook(control);

  const save = useMutation({
    mutationFn: saveDraft,
    onError: (error) => {
      // Some of the save's requests may have succeeded.
      void invalidateProfiles();
      showFieldError(error, FIELD_NAMES, setError);
      const fieldName = findErrorField(error, FIELD_NAMES);
      if (fieldName) setStep(getFieldStep(fieldName));
      if (error instanceof PersonRejectedError) setStep('people');
    },
  });

  function validateDraft(onValid: (draft: ProfileDraft) => void): void {
    void handleSubmit(onValid, (errors) => {
      const fieldName = FIELD_NAMES.find((name) => get(errors, name));
      if (fieldName) setStep(getFieldStep(fieldName));
    })();
  }

  return {
    control,
    look,
    step,
    setStep,
    advanceToStep: (nextStep) => validateDraft(() => setStep(nextStep)),
    submitForm: () => validateDraft((draft) => save.mutate(draft)),
    isSaving: save.isPending || save.isSuccess,
    isSaved: save.isSuccess,
    hasUnsavedChanges: formState.isDirty && !save.isSuccess,
    saveError: findErrorField(save.error, FIELD_NAMES) ? null : save.error,
  };
}
