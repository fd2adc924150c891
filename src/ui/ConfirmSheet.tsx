import type { ReactNode } from 'react';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet } from './Sheet';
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
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text variant="body" color="textSecondary">
        {message}
      </Text>
      <ErrorBanner error={error} />
    </Sheet>
  );
}
