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
      title="Leave without saving?"
      message="What you’ve entered here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isInline={isInline}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
