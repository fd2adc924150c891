import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@/core/network/connectivityStore';
import { getServices } from '@/core/services/registry';
import { spacing } from '@/design-system';
import { TextButton } from '@/ui';

interface StoreLinksProps {
  canRestore: boolean;
  onRestore: () => void;
}

export function StoreLinks({ canRestore, onRestore }: StoreLinksProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <View style={styles.links}>
      <TextButton
        label="Restore purchases"
        isDisabled={isOffline || !canRestore}
        onPress={onRestore}
      />
      <TextButton
        label="Manage subscription"
        isDisabled={isOffline}
        onPress={() => openURL(getServices().billing.manageUrl())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
});
