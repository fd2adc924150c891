import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system';
import { FormTextField, TextButton } from '@/ui';

interface SpellingFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  hindiName: FieldPath<Values>;
  malayalamName: FieldPath<Values>;
  characterLimit: number;
}

/** The optional Hindi and Malayalam spellings of a name, collapsed while there are none. */
export function SpellingFields<Values extends FieldValues>({
  control,
  hindiName,
  malayalamName,
  characterLimit,
}: SpellingFieldsProps<Values>): ReactNode {
  const spellings = useWatch({ control, name: [hindiName, malayalamName] });
  const [isExpanded, setIsExpanded] = useState(spellings.some(Boolean));
  if (!isExpanded) {
    return (
      <TextButton
        label="Spell it in Hindi or Malayalam"
        icon="add-circle-outline"
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name={hindiName}
        label="Hindi spelling"
        hint="Optional. Used in stories in हिन्दी."
        characterLimit={characterLimit}
      />
      <FormTextField
        control={control}
        name={malayalamName}
        label="Malayalam spelling"
        hint="Optional. Used in stories in മലയാളം."
        characterLimit={characterLimit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
