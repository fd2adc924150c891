import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ImageName, spacing } from '@/design-system';

import { SpotPicture } from './SpotPicture';
import { Text } from './Text';

const MAX_PICTURE_SIZE = 230;
const PICTURE_AREA_HEIGHT_RATIO = 0.32;

/** Returns the height of an EmptyState's picture area, at whose bottom a landscape should end. */
export function useEmptyStatePictureHeight(): number {
  return Math.round(useWindowDimensions().height * PICTURE_AREA_HEIGHT_RATIO);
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
  return (
    <View style={styles.state}>
      <View style={[styles.pictureArea, { height }]}>
        <SpotPicture name={picture} size={Math.min(height - spacing.gutter, MAX_PICTURE_SIZE)} />
      </View>
      <View>
        <Text role="heading" variant="title" fontSize={26} isCentered>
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
  pictureArea: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.gutter },
});
