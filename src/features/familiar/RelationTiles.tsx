import type { ReactNode } from 'react';

import type { Avatar } from '@/core/api/generated';
import { useAvatarPreview } from '@/features/avatar/avatarQueries';
import { PictureTile } from '@/features/avatar/PictureTile';
import { TileGrid } from '@/features/avatar/TileGrid';

const RELATIONS = ['Mother', 'Father', 'Grandmother', 'Grandfather', 'Sister', 'Brother', 'Dog'];
const SHORT_CAPTION_BY_RELATION: Record<string, string> = {
  Grandmother: 'Grandma',
  Grandfather: 'Grandpa',
};

interface RelationTilesProps {
  childAvatar: Avatar | undefined;
  onSelect: (relation: string) => void;
}

function RelationTile({
  relation,
  childAvatar,
  onSelect,
}: RelationTilesProps & { relation: string }): ReactNode {
  const { preview } = useAvatarPreview({ person: { label: '', relation, childAvatar } });
  return (
    <PictureTile
      aria-label={`Add a ${relation.toLowerCase()}`}
      caption={SHORT_CAPTION_BY_RELATION[relation] ?? relation}
      pictureUrl={preview?.portraitUrl}
      hasAddBadge={preview !== undefined}
      onPress={() => onSelect(relation)}
    />
  );
}

/** Starting points for a new person, each with the default look of its relation. */
export function RelationTiles({ childAvatar, onSelect }: RelationTilesProps): ReactNode {
  return (
    <TileGrid>
      {RELATIONS.map((relation) => (
        <RelationTile
          key={relation}
          relation={relation}
          childAvatar={childAvatar}
          onSelect={onSelect}
        />
      ))}
      <PictureTile aria-label="Add someone else" caption="Other" onPress={() => onSelect('')} />
    </TileGrid>
  );
}
