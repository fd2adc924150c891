import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/core/navigation';
import { sizes, spacing } from '@/design-system';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TitleRowProps {
  title?: string;
  dismissKind?: 'back' | 'close' | 'none';
  onDismiss?: () => void;
  tone?: 'day' | 'night';
  /** An IconButton, shown at the end of the row. */
  children?: ReactNode;
}

export function TitleRow({
  title,
  dismissKind = 'back',
  onDismiss = goBack,
  tone = 'day',
  children,
}: TitleRowProps): ReactNode {
  const color = tone === 'day' ? 'text' : 'nightText';
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {dismissKind !== 'none' && (
          <IconButton
            aria-label={dismissKind === 'back' ? 'Back' : 'Close'}
            icon={dismissKind === 'back' ? 'chevron-back' : 'close'}
            color={color}
            fill={tone === 'day' ? 'surface' : 'nightSurface'}
            onPress={() => onDismiss()}
          />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="screenTitle"
          color={color}
          isCentered
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.side}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
