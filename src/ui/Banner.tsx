import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: 'success' | 'warning' | 'danger';
  icon: IconName;
  message: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, message, children }: BannerProps): ReactNode {
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={tone} />
      </View>
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          fontSize={15}
          color={tone}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  icon: { paddingTop: 2 },
  content: { flex: 1, alignItems: 'flex-start' },
});
