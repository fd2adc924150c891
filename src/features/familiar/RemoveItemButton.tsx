import type { ReactNode } from 'react';

import { useIsOffline } from '@/core/network/connectivityStore';
import { TextButton } from '@/ui';

export function RemoveItemButton({ onPress }: { onPress: () => void }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <TextButton
      label="Remove from the list"
      icon="trash-outline"
      color="danger"
      isDisabled={isOffline}
      onPress={onPress}
    />
  );
}
