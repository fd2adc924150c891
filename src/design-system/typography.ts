import { Baloo2_500Medium } from '@expo-google-fonts/baloo-2/500Medium';
import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import { Mali_500Medium } from '@expo-google-fonts/mali/500Medium';
import { NotoSansMalayalam_500Medium } from '@expo-google-fonts/noto-sans-malayalam/500Medium';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';

// One family name per weight: on Android, `fontWeight` on a loaded font selects the system font.
export const fontAssets = {
  Baloo2_500Medium,
  Baloo2_700Bold,
  Mali_500Medium,
  NotoSansMalayalam_500Medium,
  NotoSansMalayalam_700Bold,
};

export type Script = 'latin' | 'devanagari' | 'malayalam';

type FontFamilyByScript = Record<Script, keyof typeof fontAssets>;

const bold: FontFamilyByScript = {
  latin: 'Baloo2_700Bold',
  devanagari: 'Baloo2_700Bold',
  malayalam: 'NotoSansMalayalam_700Bold',
};
const medium: FontFamilyByScript = {
  latin: 'Baloo2_500Medium',
  devanagari: 'Baloo2_500Medium',
  malayalam: 'NotoSansMalayalam_500Medium',
};
const handwritten: FontFamilyByScript = { ...medium, latin: 'Mali_500Medium' };

/** Baloo 2's own line height. A phone clips glyphs at any smaller ratio. */
export const LINE_HEIGHT_RATIO = 1.6;

/** Noto Sans Malayalam looks larger than Baloo 2 and Mali at an equal font size. */
export const fontSizeRatioByScript: Record<Script, number> = {
  latin: 1,
  devanagari: 1,
  malayalam: 0.9,
};

export const textVariants = {
  display: { fontSize: 30, maxFontScale: 1.3, families: bold },
  title: { fontSize: 24, maxFontScale: 1.5, families: bold },
  screenTitle: { fontSize: 21, maxFontScale: 1.3, families: bold },
  heading: { fontSize: 19, maxFontScale: 1.7, families: bold },
  labelBold: { fontSize: 16, maxFontScale: 2, families: bold },
  label: { fontSize: 16, maxFontScale: 2, families: medium },
  captionBold: { fontSize: 14, maxFontScale: 2, families: bold },
  caption: { fontSize: 14, maxFontScale: 2, families: medium },
  body: { fontSize: 16, maxFontScale: 2, families: handwritten },
  narration: { fontSize: 21, maxFontScale: 2, families: handwritten },
} as const;

export type TextVariant = keyof typeof textVariants;
