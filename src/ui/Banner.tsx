import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: 'success' | 'warning' | 'danger';
  icon: IconName;
  message: string;
  /** Uses dim colours in place of the tone's, for a night screen. */
  isNight?: boolean;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, message, isNight, children }: BannerProps): ReactNode {
  const color = isNight ? 'bedtimeNarration' : tone;
  const fill = isNight ? colors.nightSurfaceRaised : colors[`${tone}Soft`];
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          fontSize={15}
          color={color}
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
