import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FamiliarItem, ItemKind } from '@/core/api/generated';
import { Chip, FieldError, ScrollRow, SectionHeader } from '@/ui';

import { MAX_ITEM_COUNT } from './storyDraft';

interface ItemPickerProps {
  items: FamiliarItem[];
  selectedIds: string[];
  onChange: (itemIds: string[]) => void;
  areWordsFirst: boolean;
  errorMessage?: string;
}

export function ItemPicker({
  items,
  selectedIds,
  onChange,
  areWordsFirst,
  errorMessage,
}: ItemPickerProps): ReactNode {
  const kinds: ItemKind[] = areWordsFirst
    ? ['word', 'person', 'place']
    : ['person', 'word', 'place'];
  const isWordMissing = areWordsFirst && !items.some(({ kind }) => kind === 'word');

  function renderItemChip({ id, kind, label, portraitUrl }: FamiliarItem): ReactNode {
    const isSelected = selectedIds.includes(id);
    return (
      <Chip
        key={id}
        role="checkbox"
        label={label}
        portraitUrl={portraitUrl}
        icon={kind === 'place' ? 'location-outline' : undefined}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds.length >= MAX_ITEM_COUNT}
        onPress={() =>
          onChange(
            isSelected ? selectedIds.filter((itemId) => itemId !== id) : [...selectedIds, id],
          )
        }
      />
    );
  }

  function renderAddChip(kind: ItemKind): ReactNode {
    return (
      <Chip
        key={kind}
        label={`Add a ${kind}`}
        icon="add"
        onPress={() => router.navigate(`/familiar?add=${kind}`)}
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title="Who and what is in it?"
        detail={`${selectedIds.length} of ${MAX_ITEM_COUNT}`}
      />
      <ScrollRow key={kinds[0]}>
        {isWordMissing && renderAddChip('word')}
        {kinds.flatMap((kind) => items.filter((item) => item.kind === kind)).map(renderItemChip)}
        {kinds.filter((kind) => !(isWordMissing && kind === 'word')).map(renderAddChip)}
      </ScrollRow>
      <FieldError message={errorMessage} />
    </View>
  );
}
