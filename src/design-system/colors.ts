export const colors = {
  background: '#FBF2E4',
  surface: '#FFFAF2',
  surfaceBorder: '#FFFFFF',
  surfaceSunken: '#F1E4D2',
  field: '#FFFFFF',
  fieldBorder: '#D9C5AE',
  divider: '#EADBC8',
  scrim: 'rgba(40, 32, 52, 0.55)',

  text: '#35324A',
  textSecondary: '#6B4C45',
  textMuted: '#80645A',
  textOnPrimary: '#FFFFFF',

  primary: '#C9405F',
  primaryText: '#A82F4C',
  primarySoft: '#FCE4E4',
  success: '#2B735D',
  successSoft: '#E1F0E5',
  warning: '#7A4E0C',
  warningSoft: '#FCEBC2',
  danger: '#B3362C',
  dangerSoft: '#FBE3DC',
  accent: '#F0B23F',
  violet: '#5F4FA2',
  violetSoft: '#E7E0F5',
  blueSoft: '#D9E7F1',
  peachSoft: '#FBDFC8',

  band: '#F8EFDF',
  narration: '#3E302C',
  bedtimeBand: '#2A2536',
  bedtimeNarration: '#EBD5B3',
  bedtimeTint: 'rgba(66, 24, 18, 0.48)',
  coverSpine: 'rgba(53, 50, 74, 0.12)',

  nightBackground: '#1F2140',
  nightSurface: '#2C2F58',
  nightSurfaceRaised: '#3E4270',
  nightText: '#F6ECDC',
  nightTextMuted: '#B9B6D8',
  nightBlue: '#9DB8EA',
  nightTeal: '#86CCC6',
  nightGreen: '#ABCF98',
  nightPeach: '#EBA98A',
  nightPink: '#F09DB2',
  nightViolet: '#C9B4F0',
} as const;

export type ColorName = keyof typeof colors;

/** The top and bottom stop of each backdrop's sky gradient. */
export const skyGradients = {
  evening: ['#F8D5B4', '#FCEBCB'],
  morning: ['#CFE3E6', '#EEF0DC'],
  dusk: ['#DAD1EC', '#FAE0D2'],
  meadow: ['#D5E8D6', '#F3F0D4'],
} as const;

export type SkyName = keyof typeof skyGradients;

export const landscapeColors = {
  sun: '#FCE7A8',
  farHill: '#CFDDB4',
  nearHill: '#AECB9C',
  greenTree: '#A9C79A',
  amberTree: '#E9B77B',
  trunk: '#8B9470',
  moon: '#F5DFAE',
  moonCheek: '#F1C193',
  moonFace: '#8A6A40',
  nightCloud: '#565A96',
} as const;
