import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/design-system';
import { HeaderBar, Spinner, Text, TitleRow, useBottomPadding } from '@/ui';

/** Dark, so that opening a book in a dark room never flashes a bright screen. */
export function BookSkeleton(): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <HeaderBar isScrolled={false}>
        <TitleRow dismissKind="close" tone="night" />
      </HeaderBar>
      <View style={styles.message}>
        <Spinner color="accent" />
        <Text variant="body" color="nightTextMuted" isCentered>
          Bringing your book…
        </Text>
      </View>
      <View style={styles.band} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: spacing.md, backgroundColor: colors.nightBackground },
  message: { flex: 1, justifyContent: 'center', gap: spacing.md },
  band: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    height: 140,
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.nightSurface,
  },
});
