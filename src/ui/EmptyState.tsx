import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ImageName, spacing } from '@/design-system';

import { useIsLargeText } from './layout';
import { SpotPicture } from './SpotPicture';
import { Text } from './Text';

const MAX_PICTURE_SIZE = 230;
const PICTURE_AREA_HEIGHT_RATIO = 0.32;
const LARGE_TEXT_PICTURE_AREA_HEIGHT_RATIO = 0.22;
const MAX_TITLE_FONT_SIZE = 26;
const TITLE_WIDTH_RATIO = 0.07;

/** Returns the height of an EmptyState's picture area, at whose bottom a landscape should end. */
export function useEmptyStatePictureHeight(): number {
  const ratio = useIsLargeText() ? LARGE_TEXT_PICTURE_AREA_HEIGHT_RATIO : PICTURE_AREA_HEIGHT_RATIO;
  return Math.round(useWindowDimensions().height * ratio);
}

export interface EmptyStateProps {
  picture: ImageName;
  title: string;
  message?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  const height = useEmptyStatePictureHeight();
  const { width } = useWindowDimensions();
  const titleFontSize = Math.min(width * TITLE_WIDTH_RATIO, MAX_TITLE_FONT_SIZE);
  return (
    <View style={styles.state}>
      <View style={[styles.pictureArea, { height }]}>
        <SpotPicture name={picture} size={Math.min(height - spacing.gutter, MAX_PICTURE_SIZE)} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" fontSize={titleFontSize} isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="body" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: spacing.md },
  texts: { marginBottom: spacing.sm },
  pictureArea: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.gutter },
});
