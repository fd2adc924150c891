import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/errors';

import { Banner } from './Banner';
import { TextButton } from './TextButton';

interface ErrorBannerProps {
  /** Nothing is rendered while this is null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  if (!error) return null;
  return (
    <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)}>
      {onRetry && <TextButton label="Try again" icon="refresh" color="danger" onPress={onRetry} />}
    </Banner>
  );
}
