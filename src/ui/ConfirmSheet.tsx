import type { ReactNode } from 'react';

import { useIsOffline } from '@/core/network/connectivityStore';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  error?: unknown;
  /** Disables the action while offline. */
  requiresConnection?: boolean;
  /**
   * Renders no modal of its own, for use inside one that confirming closes. iOS leaves the outer of
   * two modals on screen when both are dismissed at once.
   */
  isInline?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isLoading,
  error,
  requiresConnection = false,
  isInline = false,
}: ConfirmSheetProps): ReactNode {
  const isUnavailable = useIsOffline() && requiresConnection;
  const Container = isInline ? SheetPanel : Sheet;
  return (
    <Container
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="danger"
            isLoading={isLoading}
            isDisabled={isUnavailable}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text variant="body" color="textSecondary">
        {message}
      </Text>
      {isUnavailable ? (
        <OfflineBanner detail="This needs a connection." />
      ) : (
        <ErrorBanner error={error} />
      )}
    </Container>
  );
}
