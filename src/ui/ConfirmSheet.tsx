import type { ReactNode } from 'react';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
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
  isInline = false,
}: ConfirmSheetProps): ReactNode {
  const Container = isInline ? SheetPanel : Sheet;
  return (
    <Container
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
    </Container>
  );
}
