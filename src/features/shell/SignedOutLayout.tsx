import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from './stackOptions';

export function SignedOutLayout(): ReactNode {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="sign-in" />
      <Stack.Screen name="code" />
      <Stack.Screen name="provider-callback" options={{ animation: 'none' }} />
    </Stack>
  );
}
