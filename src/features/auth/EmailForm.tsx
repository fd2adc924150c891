import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { requestSignInCode, type SignInCodeRequest } from '@/core/api/generated';
import { findErrorField, showFieldError } from '@/core/forms/serverErrors';
import { Button, ErrorBanner, FormTextField } from '@/ui';

const FIELD_NAMES = ['email'] as const;

const emailSchema = Joi.object<SignInCodeRequest>({
  email: Joi.string().trim().lowercase().email({ tlds: false }).required().messages({
    'string.empty': 'Enter your email address.',
    'string.email': 'That doesn’t look like an email address.',
  }),
});

export function EmailForm(): ReactNode {
  const { control, handleSubmit, setError } = useForm<SignInCodeRequest>({
    resolver: joiResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_, { email }) => router.navigate({ pathname: '/code', params: { email } }),
    onError: (error) => showFieldError(error, FIELD_NAMES, setError),
  });
  const submitForm = handleSubmit((values) => codeRequest.mutate(values));
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Your email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {!findErrorField(codeRequest.error, FIELD_NAMES) && (
        <ErrorBanner error={codeRequest.error} onRetry={submitForm} />
      )}
      <Button label="Email me a code" isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
}
