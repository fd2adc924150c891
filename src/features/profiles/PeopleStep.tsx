import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import type { Avatar } from '@/core/api/generated';
import { FamilySuggestions } from '@/features/familiar/FamilySuggestions';
import { ItemLimitBanner } from '@/features/familiar/ItemLimitBanner';
import { MAX_ITEM_COUNT } from '@/features/familiar/itemRules';
import { listFamilySuggestions, type Person } from '@/features/familiar/people';
import { PeopleGrid } from '@/features/familiar/PeopleGrid';
import { PersonEditor } from '@/features/familiar/PersonEditor';
import { RelationTiles } from '@/features/familiar/RelationTiles';
import { Section, Text } from '@/ui';

import type { ProfileDraft } from './profileDraft';
import { upsertById, useProfile, useProfiles } from './profileQueries';

interface PeopleStepProps {
  control: Control<ProfileDraft>;
  childAvatar: Avatar | undefined;
}

export function PeopleStep({ control, childAvatar }: PeopleStepProps): ReactNode {
  const [id, displayName] = useWatch({ control, name: ['id', 'displayName'] });
  const { value: people, onChange: setPeople } = useController({ control, name: 'people' }).field;
  const [editedPerson, setEditedPerson] = useState<Partial<Person>>();
  const suggestions = listFamilySuggestions(useProfiles(), { id, displayName }, people);
  const otherItems = useProfile(id)?.items.filter(({ kind }) => kind !== 'person') ?? [];
  const remainingCount = MAX_ITEM_COUNT - otherItems.length - people.length;
  return (
    <>
      {people.length > 0 ? (
        <Section title="In their stories">
          <PeopleGrid people={people} onEdit={setEditedPerson} />
        </Section>
      ) : (
        <Text variant="body" color="textSecondary" isCentered>
          Family, friends and pets can join the story, now or later.
        </Text>
      )}
      {remainingCount > 0 ? (
        <>
          <FamilySuggestions
            suggestions={suggestions}
            remainingCount={remainingCount}
            onAdd={(addedPeople) => setPeople([...people, ...addedPeople])}
          />
          <Section title="Add someone">
            <RelationTiles
              childAvatar={childAvatar}
              onSelect={(relation) => setEditedPerson({ relation })}
            />
          </Section>
        </>
      ) : (
        <ItemLimitBanner />
      )}
      {editedPerson && (
        <PersonEditor
          item={editedPerson}
          existingItems={people}
          childAvatar={childAvatar}
          onSave={async (person) => setPeople(upsertById(people, person))}
          onRemove={async (personId) => setPeople(people.filter((other) => other.id !== personId))}
          onClose={() => setEditedPerson(undefined)}
        />
      )}
    </>
  );
}
