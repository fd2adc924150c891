import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button, MessageScreen, Wordmark } from '@/ui';

/** Replaces RootLayout and its providers after a render error. `retry` restarts navigation. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    void hideAsync();
  }, []);
  return (
    <KeyboardProvider>
      <MessageScreen
        header={<Wordmark fontSize={21} />}
        picture="blocks"
        title="Something toppled over"
        message="Sorry about that. Your stories are safe."
      >
        <Button label="Back to Home" onPress={retry} />
      </MessageScreen>
    </KeyboardProvider>
  );
}
