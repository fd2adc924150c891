import type { ReactNode } from 'react';

import type { Avatar, AvatarPreview, PictureOption } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { useCatalog } from '@/features/catalog/catalogQueries';

import { toggleAccessory } from './avatarRules';
import { Grid } from './Grid';
import { PictureTile } from './PictureTile';
import { SwatchGrid } from './SwatchGrid';
import { TileGrid } from './TileGrid';

const MAX_HAIR_COLUMN_COUNT = 5;
const MAX_OUTFIT_COLUMN_COUNT = 4;
const MIN_ROW_COUNT = 2;

export interface PanelProps {
  avatar: Avatar;
  preview: AvatarPreview;
  onChange: (changes: Partial<Avatar>) => void;
}

interface PictureChoiceProps {
  'aria-label': string;
  role: 'radio' | 'checkbox';
  options: PictureOption[];
  selectedIds: (string | undefined)[];
  onPress: (id: string) => void;
}

function PictureChoice({
  'aria-label': accessibleLabel,
  role,
  options,
  selectedIds,
  onPress,
}: PictureChoiceProps): ReactNode {
  return (
    <TileGrid
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={accessibleLabel}
      maxColumnCount={Math.ceil(options.length / MIN_ROW_COUNT)}
    >
      {options.map(({ id, label, pictureUrl }) => (
        <PictureTile
          key={id}
          role={role}
          aria-label={label}
          caption={label}
          captionLineCount={2}
          pictureUrl={pictureUrl}
          isSelected={selectedIds.includes(id)}
          onPress={() => onPress(id)}
        />
      ))}
    </TileGrid>
  );
}

interface StyleChoiceProps {
  'aria-label': string;
  options: PictureOption[];
  maxColumnCount: number;
  value: string;
  onChange: (id: string) => void;
}

/** A compact choice among pictures that need no caption. A single option is not shown. */
function StyleChoice({
  'aria-label': accessibleLabel,
  options,
  maxColumnCount,
  value,
  onChange,
}: StyleChoiceProps): ReactNode {
  if (options.length < 2) return null;
  const rowCount = Math.ceil(options.length / maxColumnCount);
  return (
    <Grid
      role="radiogroup"
      aria-label={accessibleLabel}
      columnCount={Math.ceil(options.length / rowCount)}
      gap={spacing.xs}
    >
      {options.map(({ id, label, pictureUrl }) => (
        <PictureTile
          key={id}
          role="radio"
          aria-label={label}
          pictureUrl={pictureUrl}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Grid>
  );
}

export function SkinPanel({ avatar, onChange }: PanelProps): ReactNode {
  const { skinTones } = useCatalog();
  return (
    <SwatchGrid
      aria-label="Skin tone"
      options={skinTones}
      value={avatar.skinTone}
      onChange={(skinTone) => onChange({ skinTone })}
    />
  );
}

export function HairPanel({ avatar, preview, onChange }: PanelProps): ReactNode {
  const { hairColors } = useCatalog();
  return (
    <>
      <SwatchGrid
        aria-label="Hair colour"
        options={hairColors}
        value={avatar.hairColor}
        onChange={(hairColor) => onChange({ hairColor })}
      />
      <StyleChoice
        aria-label="Hair style"
        options={preview.hairStyles}
        maxColumnCount={MAX_HAIR_COLUMN_COUNT}
        value={avatar.hairStyle}
        onChange={(hairStyle) => onChange({ hairStyle })}
      />
    </>
  );
}

export function AccessoryPanel({ avatar, preview, onChange }: PanelProps): ReactNode {
  return (
    <PictureChoice
      aria-label="Glasses and other extras"
      role="checkbox"
      options={preview.accessories}
      selectedIds={avatar.accessories}
      onPress={(id) => onChange({ accessories: toggleAccessory(avatar.accessories, id) })}
    />
  );
}

export function OutfitPanel({ avatar, preview, onChange }: PanelProps): ReactNode {
  const { outfitColors } = useCatalog();
  return (
    <>
      <SwatchGrid
        aria-label="Colour of the clothes"
        options={outfitColors}
        value={avatar.outfitColor}
        onChange={(outfitColor) => onChange({ outfitColor })}
      />
      <StyleChoice
        aria-label="Outfit"
        options={preview.outfits}
        maxColumnCount={MAX_OUTFIT_COLUMN_COUNT}
        value={avatar.outfit}
        onChange={(outfit) => onChange({ outfit })}
      />
    </>
  );
}

export function AnimalPanel({ avatar, preview, onChange }: PanelProps): ReactNode {
  return (
    <PictureChoice
      aria-label="Animal"
      role="radio"
      options={preview.animals}
      selectedIds={[avatar.animal]}
      onPress={(animal) => onChange({ animal })}
    />
  );
}
