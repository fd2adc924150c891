import type { ReactNode } from 'react';

import { useIsOffline } from '@/core/network/connectivityStore';
import { Button, ErrorBanner, OfflineBanner } from '@/ui';

interface SaveButtonProps {
  label?: string;
  onPress: () => void;
  isLoading: boolean;
  /** The last save's error, unless a field shows it. */
  error: unknown;
}

/** A form's main button, with the reason why saving failed or is unavailable. */
export function SaveButton({
  label = 'Save',
  onPress,
  isLoading,
  error,
}: SaveButtonProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      {error ? <ErrorBanner error={error} /> : <OfflineBanner detail="Connect to save." />}
      <Button
        label={error ? 'Try again' : label}
        isLoading={isLoading}
        isDisabled={isOffline && !error}
        onPress={onPress}
      />
    </>
  );
}
