import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';

import { SectionHeader } from './SectionHeader';

interface SectionProps {
  title: string;
  detail?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail}>
        {action}
      </SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
