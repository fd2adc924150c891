import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** An action, shown at the end of the row. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
