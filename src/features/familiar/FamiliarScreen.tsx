import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type FamiliarItem, ItemKind, type Profile } from '@/core/api/generated';
import { goBack } from '@/core/navigation';
import { useIsOffline } from '@/core/network/connectivityStore';
import { PictureTile } from '@/features/avatar/PictureTile';
import { useActiveProfile } from '@/features/profiles/activeProfile';
import { useProfiles } from '@/features/profiles/profileQueries';
import { useFittingTitle } from '@/features/profiles/useFittingTitle';
import { Banner, ErrorBanner, OfflineBanner, Screen, Section, TitleRow } from '@/ui';

import { FamiliarSummary } from './FamiliarSummary';
import { FamilySuggestions } from './FamilySuggestions';
import { removeItem, saveItem } from './itemActions';
import { ItemLimitBanner } from './ItemLimitBanner';
import { MAX_ITEM_COUNT } from './itemRules';
import { listFamilySuggestions, listPeople, type Person } from './people';
import { PeopleGrid } from './PeopleGrid';
import { PersonEditor } from './PersonEditor';
import { RelationTiles } from './RelationTiles';
import { TermSection } from './TermSection';
import { TermSheet } from './TermSheet';

/** A stored item, or only the kind of a new one. */
type EditedItem = Pick<FamiliarItem, 'kind'> & Partial<FamiliarItem>;

interface ProfileItemEditorProps {
  profile: Profile;
  item: EditedItem;
  onClose: () => void;
}

function ProfileItemEditor({ profile, item, onClose }: ProfileItemEditorProps): ReactNode {
  const editorProps = {
    item,
    existingItems: profile.items,
    onSave: (savedItem: FamiliarItem): Promise<void> => saveItem(profile, savedItem),
    onRemove: (itemId: string): Promise<void> => removeItem(profile, itemId),
    onClose,
  };
  return item.kind === 'person' ? (
    <PersonEditor {...editorProps} childAvatar={profile.avatar} />
  ) : (
    <TermSheet {...editorProps} kind={item.kind} />
  );
}

interface ItemListProps {
  profile: Profile;
  onEdit: (item: EditedItem) => void;
}

function ItemList({ profile, onEdit }: ItemListProps): ReactNode {
  const title = useFittingTitle(`${profile.displayName}’s world`, 'Their world');
  const isOffline = useIsOffline();
  const people = listPeople(profile.items);
  const suggestions = listFamilySuggestions(useProfiles(), profile, people);
  const remainingCount = MAX_ITEM_COUNT - profile.items.length;
  const canAdd = remainingCount > 0 && !isOffline;
  const addition = useMutation({
    mutationFn: async (addedPeople: Person[]) => {
      for (const person of addedPeople) await saveItem(profile, person);
    },
  });
  return (
    <Screen header={<TitleRow title={title} />} sky="meadow" landscapeHeight={56}>
      <FamiliarSummary profile={profile} />
      <OfflineBanner detail="Connect to change this list." />
      {remainingCount === 0 && <ItemLimitBanner />}
      <Section title="People and pets">
        {people.length === 0 && canAdd ? (
          <RelationTiles
            childAvatar={profile.avatar}
            onSelect={(relation) => onEdit({ kind: 'person', relation })}
          />
        ) : (
          <PeopleGrid people={people} onEdit={onEdit}>
            <PictureTile
              aria-label="Add someone else"
              caption="Add"
              isDisabled={!canAdd}
              onPress={() => onEdit({ kind: 'person' })}
            />
          </PeopleGrid>
        )}
      </Section>
      <FamilySuggestions
        suggestions={suggestions}
        remainingCount={remainingCount}
        isDisabled={!canAdd || addition.isPending}
        onAdd={addition.mutate}
      />
      <ErrorBanner error={addition.error} />
      {(['word', 'place'] as const).map((kind) => (
        <TermSection
          key={kind}
          kind={kind}
          items={profile.items}
          canAdd={canAdd}
          onAdd={() => onEdit({ kind })}
          onEdit={onEdit}
        />
      ))}
      {profile.items.some(({ drawnAs }) => drawnAs) && (
        <Banner
          tone="success"
          icon="brush"
          message="A brush means we can draw it. The rest appear in the story’s words."
        />
      )}
    </Screen>
  );
}

/** With the parameter `add`, opens the form for that kind and then returns to the caller. */
export function FamiliarScreen(): ReactNode {
  const profile = useActiveProfile();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const [requestedItem] = useState(() => {
    const kind = Object.values(ItemKind).find((itemKind) => itemKind === add);
    return kind && profile?.items.length !== MAX_ITEM_COUNT ? { kind } : undefined;
  });
  const [editedItem, setEditedItem] = useState<EditedItem | undefined>(requestedItem);

  function closeEditor(): void {
    setEditedItem(undefined);
    if (requestedItem) goBack();
  }

  if (!profile) return null;
  return (
    <>
      <ItemList profile={profile} onEdit={setEditedItem} />
      {editedItem && (
        <ProfileItemEditor profile={profile} item={editedItem} onClose={closeEditor} />
      )}
    </>
  );
}
