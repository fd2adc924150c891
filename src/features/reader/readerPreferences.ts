import { createPersistedStore } from '@/core/session/createPersistedStore';
import type { ColorName } from '@/design-system';

export const TEXT_SCALES = { regular: 1, large: 1.2, largest: 1.45 } as const;

export type TextSize = keyof typeof TEXT_SCALES;

interface ReaderPreferences {
  textSize: TextSize;
  isBedtimeLight: boolean;
}

type ReaderPalette = Record<'band' | 'narration' | 'control' | 'icon', ColorName>;

const DAY_PALETTE: ReaderPalette = {
  band: 'band',
  narration: 'narration',
  control: 'surface',
  icon: 'text',
};
const BEDTIME_PALETTE: ReaderPalette = {
  band: 'bedtimeBand',
  narration: 'bedtimeNarration',
  control: 'bedtimeBand',
  icon: 'bedtimeNarration',
};

export const useReaderPreferences = createPersistedStore<ReaderPreferences>('readerPreferences', {
  textSize: 'regular',
  isBedtimeLight: false,
});

export function useIsBedtimeLight(): boolean {
  return useReaderPreferences((state) => state.isBedtimeLight);
}

export function useReaderPalette(): ReaderPalette {
  return useIsBedtimeLight() ? BEDTIME_PALETTE : DAY_PALETTE;
}
