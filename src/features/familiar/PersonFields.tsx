import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { NAME_INPUT_PROPS } from '@/features/profiles/nameInput';
import { SpellingFields } from '@/features/profiles/SpellingFields';
import { Chip, FormTextField, ScrollRow } from '@/ui';

import { areLabelsEqual, type ItemDraft, MAX_LABEL_LENGTH, MAX_RELATION_LENGTH } from './itemRules';

const NAME_EXAMPLES_BY_RELATION: Record<string, string> = {
  Mother: 'Mummy, Amma, Maman',
  Father: 'Daddy, Achan, Papa',
  Grandmother: 'Grandma, Nani, Ammamma',
  Grandfather: 'Grandpa, Dada, Appooppan',
  Sister: 'Didi, Chechi, Anna',
  Brother: 'Bhaiya, Chettan, Leo',
  Baby: 'Vava, Baby Sam',
  Aunt: 'Auntie Jo, Mausi, Tata',
  Uncle: 'Uncle Ben, Chachu, Tonton',
  Cousin: 'Riya, Hugo',
  Friend: 'Zara, Tom',
  Teacher: 'Miss Rose',
  Dog: 'Bruno',
  Cat: 'Minou',
};

export function PersonFields({ control }: { control: Control<ItemDraft> }): ReactNode {
  const { field: relation } = useController({ control, name: 'relation' });
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="What does your child call them?"
        placeholder={`e.g. ${NAME_EXAMPLES_BY_RELATION[relation.value] ?? 'Amma, Grandpa, Leo'}`}
        characterLimit={MAX_LABEL_LENGTH}
        {...NAME_INPUT_PROPS}
      />
      <SpellingFields
        control={control}
        hindiName="labelByLanguage.hi"
        malayalamName="labelByLanguage.ml"
        characterLimit={MAX_LABEL_LENGTH}
      />
      <View style={styles.relation}>
        <FormTextField
          control={control}
          name="relation"
          label="Relation"
          placeholder="Pick one, or type your own"
          characterLimit={MAX_RELATION_LENGTH}
          enterKeyHint="done"
        />
        <ScrollRow role="radiogroup" aria-label="Common relations">
          {Object.keys(NAME_EXAMPLES_BY_RELATION).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={areLabelsEqual(name, relation.value)}
              onPress={() => relation.onChange(name)}
            />
          ))}
        </ScrollRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  relation: { gap: spacing.sm },
});
