import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FamiliarItem } from '@/core/api/generated';
import { Chip, layoutStyles, Section, Text, TextButton } from '@/ui';

import { TEXTS_BY_TERM_KIND, type TermKind } from './termTexts';

interface TermSectionProps {
  kind: TermKind;
  /** The profile's items of every kind. */
  items: FamiliarItem[];
  canAdd: boolean;
  onAdd: () => void;
  onEdit: (item: FamiliarItem) => void;
}

export function TermSection({ kind, items, canAdd, onAdd, onEdit }: TermSectionProps): ReactNode {
  const { title, emptyMessage } = TEXTS_BY_TERM_KIND[kind];
  const terms = items.filter((item) => item.kind === kind);
  return (
    <Section
      title={title}
      action={
        <TextButton
          label={`Add a ${kind}`}
          icon="add-circle-outline"
          isDisabled={!canAdd}
          onPress={onAdd}
        />
      }
    >
      {terms.length === 0 ? (
        <Text variant="body" color="textSecondary">
          {emptyMessage}
        </Text>
      ) : (
        <View style={layoutStyles.wrapRow}>
          {terms.map((term) => (
            <Chip
              key={term.id}
              aria-label={`Edit ${term.label}, ${term.drawnAs ? 'drawn' : 'not drawn'}`}
              label={term.label}
              icon={term.drawnAs ? 'brush' : undefined}
              onPress={() => onEdit(term)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}
