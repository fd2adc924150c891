import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

const FONT_SIZE = 15;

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
      <InlineIcon name={icon} size={18} color={color} textFontSize={FONT_SIZE} />
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          fontSize={FONT_SIZE}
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
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
