import type { ReactNode } from 'react';

import { PictureTile } from '@/features/avatar/PictureTile';
import { TileGrid } from '@/features/avatar/TileGrid';

import type { Person } from './people';

interface PeopleGridProps {
  people: Person[];
  onEdit: (person: Person) => void;
  /** A tile, shown after the people. */
  children?: ReactNode;
}

export function PeopleGrid({ people, onEdit, children }: PeopleGridProps): ReactNode {
  return (
    <TileGrid>
      {people.map((person) => (
        <PictureTile
          key={person.id}
          aria-label={`Edit ${person.label}`}
          caption={person.label}
          pictureUrl={person.portraitUrl}
          onPress={() => onEdit(person)}
        />
      ))}
      {children}
    </TileGrid>
  );
}
