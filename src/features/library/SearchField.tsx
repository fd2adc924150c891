import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, textVariants } from '@/design-system';
import { Icon, IconButton } from '@/ui';
import { detectScript } from '@/ui/scriptRuns';

const LABEL = 'Search titles or words';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  ref: Ref<TextInput>;
}

export function SearchField({ query, onChange, ref }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={textVariants.title.maxFontScale}
        style={[
          styles.input,
          { fontFamily: textVariants.label.families[detectScript(query)] },
          query !== '' && styles.withClearButton,
          isFocused && styles.focused,
        ]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="textMuted" />
      </View>
      {query !== '' && (
        <IconButton
          aria-label="Clear search"
          icon="close-circle"
          color="textMuted"
          isFlat
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
    boxShadow: shadows.card,
  },
  input: {
    minHeight: 52,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: 17,
  },
  withClearButton: { paddingRight: sizes.touchTarget },
  focused: { borderColor: colors.text },
  icon: { position: 'absolute', left: 18, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
