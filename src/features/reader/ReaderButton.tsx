import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from '@/ui';

import { useReaderPalette } from './readerPreferences';

/** An IconButton in the colours of the current light. */
export function ReaderButton({ color, ...buttonProps }: IconButtonProps): ReactNode {
  const palette = useReaderPalette();
  return <IconButton {...buttonProps} color={color ?? palette.icon} fill={palette.control} />;
}
