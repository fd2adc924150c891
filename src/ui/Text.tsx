import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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
}

/** Sets each script in its own bundled font, because a phone falls back to system fonts only. */
export function Text({
  children,
  variant = 'label',
  color = 'text',
  fontSize = textVariants[variant].fontSize,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { families, maxFontScale } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: families.latin,
          fontSize,
          lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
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
              fontSize: fontSize * fontSizeRatioByScript[script],
            }}
          >
            {text}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}
