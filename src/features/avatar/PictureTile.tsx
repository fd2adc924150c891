import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/design-system';
import { Icon, PortraitImage, Text, Touchable } from '@/ui';

const BADGE_SIZE = 22;

interface PictureTileProps {
  'aria-label': string;
  onPress: () => void;
  /** Without it, the tile shows a plus sign. */
  pictureUrl?: string;
  caption?: string;
  captionLineCount?: number;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  hasAddBadge?: boolean;
}

export function PictureTile({
  'aria-label': accessibleLabel,
  onPress,
  pictureUrl,
  caption,
  captionLineCount = 1,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  hasAddBadge = false,
}: PictureTileProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <View
        style={[
          styles.frame,
          pictureUrl === undefined && styles.emptyFrame,
          isSelected && styles.selectedFrame,
        ]}
      >
        {pictureUrl === undefined ? (
          <Icon name="add" size={30} color="primaryText" />
        ) : (
          <PortraitImage url={pictureUrl} iconSize={36} />
        )}
      </View>
      {(isSelected || hasAddBadge) && (
        <View style={styles.badge}>
          <Icon name={isSelected ? 'checkmark' : 'add'} size={15} color="textOnPrimary" />
        </View>
      )}
      {caption !== undefined && (
        <Text
          variant="captionBold"
          color={isSelected ? 'primaryText' : 'text'}
          isCentered
          numberOfLines={captionLineCount}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.peachSoft,
  },
  emptyFrame: { backgroundColor: colors.primarySoft },
  selectedFrame: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  caption: { marginTop: 2 },
});
