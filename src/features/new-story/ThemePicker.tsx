import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Theme } from '@/core/api/generated';
import { type ColorName, colors, type ImageName, radii, sizes, spacing } from '@/design-system';
import { Icon, SpotPicture, Text, Touchable } from '@/ui';

const MIN_TILE_WIDTH = 62;
const MAX_TILE_WIDTH_SCALE = 1.6;
const MAX_COLUMN_COUNT = 4;

const TILES: Record<Theme, { label: string; fill: ColorName; picture?: ImageName }> = {
  animals: { label: 'Animals', fill: 'successSoft', picture: 'elephant' },
  school: { label: 'School', fill: 'warningSoft', picture: 'blocks' },
  family: { label: 'Family', fill: 'peachSoft', picture: 'house' },
  trains: { label: 'Trains', fill: 'blueSoft', picture: 'train' },
  dragons: { label: 'Dragons', fill: 'primarySoft', picture: 'dragon' },
  familiar_words: { label: 'Our words', fill: 'violetSoft' },
  custom: { label: 'My idea', fill: 'surfaceSunken' },
};

function TilePicture({ theme, tileWidth }: { theme: Theme; tileWidth: number }): ReactNode {
  const { picture } = TILES[theme];
  if (picture) return <SpotPicture name={picture} size={tileWidth * 0.76} />;
  if (theme === 'custom') return <Icon name="bulb" size={tileWidth * 0.44} color="accent" />;
  return (
    <Text variant="title" color="violet" fontSize={tileWidth * 0.27} allowFontScaling={false}>
      Aअഅ
    </Text>
  );
}

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter + spacing.sm;
  const minCellWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_TILE_WIDTH_SCALE) + spacing.sm;
  const columnCount = Math.min(Math.floor(rowWidth / minCellWidth), MAX_COLUMN_COUNT);
  return Math.floor(rowWidth / columnCount - spacing.sm);
}

interface ThemePickerProps {
  value: Theme;
  onChange: (theme: Theme) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const width = useTileWidth();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {Object.values(Theme).map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={TILES[theme].label}
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={{ width }}
        >
          <View
            style={[
              styles.tile,
              { backgroundColor: colors[TILES[theme].fill] },
              theme === value && styles.selectedTile,
            ]}
          >
            <TilePicture theme={theme} tileWidth={width} />
          </View>
          {theme === value && (
            <View style={styles.checkBadge}>
              <Icon name="checkmark" size={15} color="textOnPrimary" />
            </View>
          )}
          <Text
            variant="captionBold"
            color={theme === value ? 'primaryText' : 'text'}
            isCentered
            maxFontSizeMultiplier={MAX_TILE_WIDTH_SCALE}
            style={styles.label}
          >
            {TILES[theme].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  tile: {
    aspectRatio: 1.06,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 3,
    borderColor: colors.surfaceBorder,
  },
  selectedTile: { borderColor: colors.primary },
  checkBadge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  label: { marginTop: 2, marginHorizontal: -spacing.xs },
});
