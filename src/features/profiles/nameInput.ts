import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from correcting a name, or filling in the parent's own. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies TextInputProps;
