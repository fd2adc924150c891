import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/design-system';
import { HeaderBar, layoutStyles, TitleRow, useBottomPadding } from '@/ui';

import type { Size } from './pictureLayout';

const MIN_REGULAR_SCREEN_HEIGHT = 700;

/** Returns true on a screen that is short for the current text size. */
export function useIsCompactScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_SCREEN_HEIGHT;
}

interface StepLayoutProps {
  headerAction?: ReactNode;
  renderPictures?: (area: Size) => ReactNode;
  /** The content of the panel. */
  children: ReactNode;
}

/** The activity screen's frame: a picture that takes the height which the panel below it leaves. */
export function StepLayout({ headerAction, renderPictures, children }: StepLayoutProps): ReactNode {
  const [pictureArea, setPictureArea] = useState<Size | null>(null);
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.screen}>
      <HeaderBar isScrolled={false}>
        <TitleRow dismissKind="close">{headerAction}</TitleRow>
      </HeaderBar>
      <View
        onLayout={(event) => setPictureArea(event.nativeEvent.layout)}
        style={layoutStyles.fill}
      >
        {pictureArea && renderPictures?.(pictureArea)}
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={[layoutStyles.column, styles.panelContent]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surfaceSunken },
  panel: {
    maxHeight: '60%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { flexShrink: 1, gap: spacing.md },
});
