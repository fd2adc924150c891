import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '@/core/forms/text';
import { colors, radii, spacing, textVariants } from '@/design-system';

import { FieldError } from './FieldError';
import { detectScript } from './scriptRuns';
import { Text } from './Text';

const COUNTER_THRESHOLD_RATIO = 0.7;

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter near this limit. Longer text is kept, and the form's schema refuses it. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  hint,
  errorMessage,
  characterLimit = Infinity,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="labelBold" style={styles.label}>
          {label}
        </Text>
        {characterCount >= characterLimit * COUNTER_THRESHOLD_RATIO && (
          <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textMuted'}>
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={textVariants.label.maxFontScale}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily: textVariants.label.families[detectScript(value)] },
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldError message={errorMessage} />
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontSize: 17,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
});
