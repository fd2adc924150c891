import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AgeBand, type Pronoun } from '@/core/api/generated';
import { spacing } from '@/design-system';
import { useCatalog } from '@/features/catalog/catalogQueries';
import { FormTextField, type Option, SegmentedControl, Text } from '@/ui';

import { NAME_INPUT_PROPS } from './nameInput';
import { MAX_NAME_LENGTH, type ProfileDraft } from './profileDraft';
import { formatAgeBand } from './profileRules';
import { SpellingFields } from './SpellingFields';

const AGE_BANDS = Object.values(AgeBand).map((id) => ({ id, label: formatAgeBand(id) }));
const HINT_BY_AGE_BAND: Record<AgeBand, string> = {
  '2-3': 'A few words on each page',
  '4-5': 'Short, simple sentences',
  '6-8': 'Longer lines, richer words',
};
const PRONOUNS: Option<Pronoun>[] = [
  { id: 'she', label: 'She' },
  { id: 'he', label: 'He' },
  { id: 'name_only', label: 'Name only' },
];

interface ChoiceFieldProps {
  control: Control<ProfileDraft>;
  name: 'ageBand' | 'language' | 'pronoun';
  label: string;
  hint?: string;
  options: Option<string>[];
}

function ChoiceField({ control, name, label, hint, options }: ChoiceFieldProps): ReactNode {
  const { field } = useController({ control, name });
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="labelBold">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      <SegmentedControl
        aria-label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export function DetailsStep({ control }: { control: Control<ProfileDraft> }): ReactNode {
  const { languages } = useCatalog();
  const ageBand = useWatch({ control, name: 'ageBand' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Child’s name"
        placeholder="First name or nickname"
        characterLimit={MAX_NAME_LENGTH}
        {...NAME_INPUT_PROPS}
      />
      <SpellingFields
        control={control}
        hindiName="nameByLanguage.hi"
        malayalamName="nameByLanguage.ml"
        characterLimit={MAX_NAME_LENGTH}
      />
      <ChoiceField
        control={control}
        name="ageBand"
        label="Age"
        hint={HINT_BY_AGE_BAND[ageBand]}
        options={AGE_BANDS}
      />
      <ChoiceField control={control} name="language" label="Language" options={languages} />
      <ChoiceField
        control={control}
        name="pronoun"
        label="Pronoun"
        hint="How stories speak of your child"
        options={PRONOUNS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  hint: { flexShrink: 1 },
});
