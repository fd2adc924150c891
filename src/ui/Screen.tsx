import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, type SkyName, spacing } from '@/design-system';

import { Backdrop } from './Backdrop';
import { HeaderBar } from './HeaderBar';
import { layoutStyles, useBottomPadding, useHeaderHeight } from './layout';
import { useFooterLayout } from './useFooterLayout';
import { useScrollState } from './useScrollState';

export interface ScreenProps {
  /** The content of the fixed header, usually a TitleRow. */
  header: ReactNode | ((isScrolled: boolean) => ReactNode);
  sky?: SkyName;
  /** How far the landscape extends below the header. */
  landscapeHeight?: number;
  /** The main action. It stays above the keyboard, or follows the content with large text. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The screen shell: landscape, header, safe areas, scrolling, keyboard and footer. */
export function Screen({
  header,
  sky = 'evening',
  landscapeHeight = 36,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const headerHeight = useHeaderHeight();
  const bottomPadding = useBottomPadding();
  const { isScrolled, handleScroll } = useScrollState();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isFooterFixed, dividerStyle, scrollViewProps } = useFooterLayout();
  const footerStyle = [layoutStyles.column, styles.footer, { paddingBottom: bottomPadding }];
  return (
    <View style={styles.screen}>
      <HeaderBar isScrolled={isScrolled}>
        {typeof header === 'function' ? header(isScrolled) : header}
      </HeaderBar>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={(isFooterFixed ? footerHeight : 0) + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop: headerHeight, paddingBottom: footer ? 0 : bottomPadding },
        ]}
      >
        <Backdrop sky={sky} horizonY={headerHeight + landscapeHeight} />
        <View style={[layoutStyles.column, styles.content, contentStyle]}>{children}</View>
        {footer && !isFooterFixed && <View style={footerStyle}>{footer}</View>}
      </KeyboardAwareScrollView>
      {footer && isFooterFixed && (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - spacing.md }}
          style={[styles.footerBar, dividerStyle]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={footerStyle}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  footerBar: { backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
