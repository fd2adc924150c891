const VIRAMA = '\u0D4D';

/** The spellings that Unicode normalisation keeps apart, each with the one that search uses. */
const CANONICAL_BY_VARIANT: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  // Devanagari candrabindu, which is often typed as anusvara.
  '\u0901': '\u0902',
  // Malayalam atomic chillus. Their older encoding is consonant, virama, zero width joiner.
  ൺ: `ണ${VIRAMA}`,
  [`ൻ${VIRAMA}`]: `ന${VIRAMA}`,
  ൻ: `ന${VIRAMA}`,
  ർ: `ര${VIRAMA}`,
  ൽ: `ല${VIRAMA}`,
  ൾ: `ള${VIRAMA}`,
  ൿ: `ക${VIRAMA}`,
  // Malayalam two-part vowel signs, whose first part alone is another vowel.
  '\u0D46\u0D3E': '\u0D4A',
  '\u0D47\u0D3E': '\u0D4B',
  '\u0D46\u0D57': '\u0D57',
};
const VARIANT_PATTERN = new RegExp(Object.keys(CANONICAL_BY_VARIANT).join('|'), 'g');

/** Latin accents, the Devanagari nukta, the emoji selector and invisible format characters. */
const IGNORED_PATTERN = /[\u0300-\u036F\u093C\uFE0F\u00AD\u200B-\u200F\u2060]/g;

/** Returns `text` without its differences of case, accent and encoding. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(VARIANT_PATTERN, (variant) => CANONICAL_BY_VARIANT[variant] ?? variant);
}
