import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, sizes, spacing } from '@/design-system';

import { IconButton } from './IconButton';
import { useBottomPadding } from './layout';
import { Text } from './Text';
import { useFooterLayout } from './useFooterLayout';

const PALETTES = {
  day: { panel: 'background', button: 'surface', text: 'text', divider: 'divider' },
  night: {
    panel: 'bedtimeBand',
    button: 'nightSurface',
    text: 'bedtimeNarration',
    divider: 'nightSurfaceRaised',
  },
} as const;

const SLIDE_IN_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 64 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: durationsMs.medium,
  animationTimingFunction: 'ease-out' as const,
};

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  tone?: keyof typeof PALETTES;
  /** Leaves the screen behind undimmed, and centres the title like a caption. */
  isOverPicture?: boolean;
  /** The main action. It stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrim and panel of a bottom sheet. A modal route renders it directly; others use Sheet. */
export function SheetPanel({
  title,
  onClose,
  tone = 'day',
  isOverPicture = false,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const palette = PALETTES[tone];
  const { isFooterFixed, dividerStyle, scrollViewProps } = useFooterLayout(palette.divider);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        !isOverPicture && styles.scrim,
        { paddingTop: insets.top + spacing.md },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.dismissArea]}
      />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom, backgroundColor: colors[palette.panel] },
          !isMotionReduced && SLIDE_IN_ANIMATION,
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="title"
            color={palette.text}
            numberOfLines={2}
            isCentered={isOverPicture}
            style={[styles.title, isOverPicture && styles.centeredTitle]}
          >
            {title}
          </Text>
          <IconButton
            aria-label="Close"
            icon="close"
            color={palette.text}
            fill={palette.button}
            onPress={() => onClose()}
          />
        </View>
        <ScrollView
          {...scrollViewProps}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
          {!isFooterFixed && footer}
        </ScrollView>
        {isFooterFixed && footer && <View style={[styles.footer, dividerStyle]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  dismissArea: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  centeredTitle: { marginLeft: sizes.touchTarget + spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
