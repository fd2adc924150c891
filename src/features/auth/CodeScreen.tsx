import { useMutation } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApiError } from '@/core/api/errors';
import { requestSignInCode, verifySignInCode } from '@/core/api/generated';
import { spacing } from '@/design-system';
import {
  Banner,
  Button,
  ErrorBanner,
  FieldError,
  Screen,
  SpotPicture,
  Text,
  TextButton,
  TitleRow,
} from '@/ui';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { startSession } from './sessionActions';

const PICTURE_SIZE = 132;

export function CodeScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      verifySignInCode({ email, code: enteredCode }).then(startSession),
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode({ email }),
    onSuccess: () => changeCode(''),
  });
  const refusalMessage = getApiError(verification.error)?.message;

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen
      header={<TitleRow title="Check your email" />}
      landscapeHeight={PICTURE_SIZE + spacing.lg}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <SpotPicture name="house" size={PICTURE_SIZE} style={styles.picture} />
      <View>
        <Text variant="body" color="textSecondary" isCentered>
          We sent a six-digit code to
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.3} isCentered>
          {email}
        </Text>
      </View>
      <View style={styles.field}>
        <CodeInput code={code} onChangeCode={changeCode} isInvalid={refusalMessage !== undefined} />
        <FieldError message={refusalMessage} />
        <Text variant="caption" color="textMuted" isCentered>
          It works once, for ten minutes.
        </Text>
      </View>
      {refusalMessage === undefined && (
        <ErrorBanner error={verification.error} onRetry={() => verification.mutate(code)} />
      )}
      <TextButton label="Send a new code" isLoading={resend.isPending} onPress={resend.mutate} />
      {resend.isSuccess && (
        <Banner tone="success" icon="mail-outline" message="A new code is on its way." />
      )}
      <ErrorBanner error={resend.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', marginBottom: spacing.lg },
  field: { gap: spacing.sm },
});
