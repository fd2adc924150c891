import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/design-system';

/** The paper card's style, for a card that is itself a control. */
export const { cardStyle } = StyleSheet.create({
  cardStyle: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.cardBorder,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[cardStyle, style]} />;
}
