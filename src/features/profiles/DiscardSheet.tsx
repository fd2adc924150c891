import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/ui';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
  isInline?: boolean;
}

export function DiscardSheet({ onDiscard, onClose, isInline }: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="Anything you haven’t saved will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isInline={isInline}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
