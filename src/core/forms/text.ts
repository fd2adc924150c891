import Joi from 'joi';

const CONTROL_CHARACTER = /\p{Cc}/u;

/** Applies the API's text normalisation: NFC, trimmed, each whitespace run as one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points after normalisation, as the API does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/**
 * Returns the schema of a text field of at most `characterLimit` code points, which converts the
 * value to its normalised form. The field is required when `emptyMessage` is given.
 */
export function createTextSchema(characterLimit: number, emptyMessage?: string): Joi.StringSchema {
  const schema = Joi.string()
    .trim()
    .custom((value: string, helpers) => {
      const text = normalizeText(value);
      if (CONTROL_CHARACTER.test(text)) {
        return helpers.message({ custom: 'There’s a hidden character in here. Please retype it.' });
      }
      if (countCharacters(text) > characterLimit) {
        return helpers.message({ custom: `Please keep this to ${characterLimit} characters.` });
      }
      return text;
    });
  return emptyMessage === undefined
    ? schema.allow('')
    : schema.required().messages({ 'string.empty': emptyMessage });
}
