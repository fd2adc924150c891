import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, layoutStyles, Section, TextButton } from '@/ui';

import type { Person } from './people';

interface FamilySuggestionsProps {
  suggestions: Person[];
  /** How many more items the profile can hold. */
  remainingCount: number;
  onAdd: (people: Person[]) => void;
  isDisabled?: boolean;
}

/** Offers the child's siblings and their people. */
export function FamilySuggestions({
  suggestions,
  remainingCount,
  onAdd,
  isDisabled = false,
}: FamilySuggestionsProps): ReactNode {
  if (suggestions.length === 0) return null;
  const canAddAll = suggestions.length > 1 && suggestions.length <= remainingCount;
  return (
    <Section
      title="From your family"
      action={
        canAddAll && (
          <TextButton label="Add all" isDisabled={isDisabled} onPress={() => onAdd(suggestions)} />
        )
      }
    >
      <View style={layoutStyles.wrapRow}>
        {suggestions.map((person) => (
          <Chip
            key={person.id}
            aria-label={`Add ${person.label}`}
            label={person.label}
            portraitUrl={person.portraitUrl}
            trailingIcon="add"
            isDisabled={isDisabled}
            onPress={() => onAdd([person])}
          />
        ))}
      </View>
    </Section>
  );
}
