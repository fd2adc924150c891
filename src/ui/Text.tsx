import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import {
  type ColorName,
  colors,
  fontSizeRatioByScript,
  LINE_HEIGHT_RATIO,
  type TextVariant,
  textVariants,
} from '@/design-system';

import { splitScriptRuns } from './scriptRuns';

interface TextProps extends NativeTextProps {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  fontSize?: number;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Sets each script in its own bundled font, because a phone falls back to system fonts only. */
export function Text({
  children,
  variant = 'label',
  color = 'text',
  fontSize = textVariants[variant].fontSize,
  isCentered = false,
  allowFontScaling = true,
  maxFontSizeMultiplier = textVariants[variant].maxFontScale,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { families } = textVariants[variant];
  // The system scale is applied here, because Android scales the size and line height unequally.
  const { fontScale } = useWindowDimensions();
  const scaledSize = fontSize * (allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1);
  return (
    <NativeText
      allowFontScaling={false}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: families.latin,
          fontSize: scaledSize,
          lineHeight: Math.ceil(scaledSize * LINE_HEIGHT_RATIO),
          textAlign: isCentered ? 'center' : 'left',
        },
        style,
      ]}
    >
      {splitScriptRuns(children).map(({ script, text }, index) =>
        script === 'latin' ? (
          text
        ) : (
          <NativeText
            key={index}
            style={{
              fontFamily: families[script],
              fontSize: scaledSize * fontSizeRatioByScript[script],
            }}
          >
            {text}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}
