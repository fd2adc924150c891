import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design-system';
import { Button, layoutStyles, SpotPicture, Text } from '@/ui';

import type { LibraryFilters } from './libraryRows';

/** Smaller than an EmptyState's picture, so that the heading stays above the keyboard. */
const PICTURE_HEIGHT_RATIO = 0.18;

function getHint({ query, monthIndex, profileId }: LibraryFilters): string {
  if (query.trim() !== '') return 'Try another word or spelling.';
  const isOnlyFavouritesSet = monthIndex === null && profileId === null;
  return isOnlyFavouritesSet ? 'Tap the heart in a book to keep it here.' : 'Try fewer filters.';
}

interface NoMatchesProps {
  filters: LibraryFilters;
  onClear: () => void;
}

export function NoMatches({ filters, onClear }: NoMatchesProps): ReactNode {
  const pictureSize = useWindowDimensions().height * PICTURE_HEIGHT_RATIO;
  return (
    <View style={[layoutStyles.column, styles.state]}>
      <SpotPicture name="elephant" size={pictureSize} style={styles.picture} />
      <View role="status" aria-live="polite">
        <Text role="heading" variant="title" isCentered>
          Nothing matches
        </Text>
        <Text variant="body" color="textSecondary" isCentered>
          {getHint(filters)}
        </Text>
      </View>
      <Button label="Show all stories" variant="secondary" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.md, paddingTop: spacing.md },
  picture: { alignSelf: 'center' },
});
