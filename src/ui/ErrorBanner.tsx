import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/errors';

import { Banner } from './Banner';
import { TextButton } from './TextButton';

interface ErrorBannerProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
  isNight?: boolean;
}

export function ErrorBanner({ error, onRetry, isNight }: ErrorBannerProps): ReactNode {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      isNight={isNight}
    >
      {onRetry && (
        <TextButton
          label="Try again"
          icon="refresh"
          color={isNight ? 'accent' : 'danger'}
          onPress={onRetry}
        />
      )}
    </Banner>
  );
}
