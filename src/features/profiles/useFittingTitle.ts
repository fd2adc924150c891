import { useWindowDimensions } from 'react-native';

import { countCharacters } from '@/core/forms/text';
import { sizes, spacing, textVariants } from '@/design-system';

const AVERAGE_CHARACTER_WIDTH_EM = 0.49;
const HEADER_SIDE_WIDTH = spacing.lg + sizes.touchTarget + spacing.xs;

/** Returns `title`, or `shortTitle` when a name or the text size makes it too wide for the header. */
export function useFittingTitle(title: string, shortTitle: string): string {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, maxFontScale } = textVariants.screenTitle;
  const characterWidth = fontSize * Math.min(fontScale, maxFontScale) * AVERAGE_CHARACTER_WIDTH_EM;
  const availableWidth = Math.min(width, sizes.maxContentWidth) - 2 * HEADER_SIDE_WIDTH;
  return countCharacters(title) * characterWidth <= availableWidth ? title : shortTitle;
}
