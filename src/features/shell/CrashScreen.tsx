import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useTransition } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/core/query/queryClient';
import { Button, MessageScreen, Wordmark } from '@/ui';

/** Replaces RootLayout and its providers after a render error. `retry` restarts navigation. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [isRestarting, startTransition] = useTransition();
  useEffect(() => {
    void hideAsync();
  }, []);

  // Cached data may have caused the error. It is refetched, not cleared, for offline starts.
  async function restartApp(): Promise<void> {
    await queryClient.refetchQueries({ predicate: (query) => query.meta?.isPersisted === true });
    await retry();
  }

  return (
    <KeyboardProvider>
      <MessageScreen
        header={<Wordmark fontSize={21} />}
        picture="blocks"
        title="Something toppled over"
        message="Sorry about that. Your stories are safe."
      >
        <Button
          label="Back to Home"
          isLoading={isRestarting}
          onPress={() => startTransition(restartApp)}
        />
      </MessageScreen>
    </KeyboardProvider>
  );
}
