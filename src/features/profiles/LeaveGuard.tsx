import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/** Asks before a button, gesture or link removes a screen that has unsaved changes. */
export function LeaveGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onClose={() => setBlockedAction(undefined)}
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
