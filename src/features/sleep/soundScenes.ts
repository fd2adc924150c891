import type { ColorName } from '@/design-system';

/** In a scene 390 wide. The y origin is the horizon, so the sky has negative values. */
type Placement = [x: number, y: number, scale: number];

interface SceneLayer {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  opacity: number;
  placements: Placement[];
}

const TREE = 'M-1.5 0v-11C-10-12-17-16-17-26c0-13 6-30 17-30s17 17 17 30c0 10-7 14-15.5 15V0z';
const DROP = 'M0-8C3-3 5 0 5 3A5 5 0 0 1-5 3C-5 0-3-3 0-8z';
const WAVE = 'M-24 0q6 6 12 0q6 6 12 0q6 6 12 0q6 6 12 0';
const HULL = 'M-24-9h48q-4 13-15 13h-18q-11 0-15-13z';
const SAILS = 'M1-56Q20-38 21-13H1zM-3-46Q-16-32-18-13H-3z';
const DISC = 'M-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0';
const CARRIAGE = 'M0-4v-15q0-4 4-4h24q4 0 4 4v9h5v3h-5v3z';
const ENGINE = 'M0-4v-22h-2v-4h20v4h-2v7h10l-2-11h10l-2 11q7 0 7 8l4 7z';
const WINDOW = 'M0 0h8v7h-8z';
const HEART = 'M0 9C-16-1-10-14 0-6C10-14 16-1 0 9z';
const NOTE = 'M2-16q2 4 9 6v5q-4-1-6.5-3V6a5.5 4.5 0 1 1-2.5-3.8z';

// prettier-ignore
const DROPS: Placement[] = [
  [28, -190, 0.8], [74, -168, 1], [40, -134, 1.1], [94, -112, 0.8], [66, -84, 0.9], [128, -66, 0.8],
  [232, -60, 0.8], [266, -52, 1], [300, -60, 0.8], [316, -180, 0.9], [360, -156, 1.1], [342, -118, 0.8],
];
// prettier-ignore
const FIREFLIES: Placement[] = [
  [30, -124, 0.8], [84, -142, 0.7], [112, -70, 0.9], [168, -34, 0.7], [272, -40, 0.9], [346, -140, 0.8],
];
// prettier-ignore
const SKY_SYMBOLS: Placement[] = [
  [44, -172, 0.9], [80, -122, 1.3], [124, -62, 0.8], [318, -182, 1.2], [352, -132, 0.85],
];

const DISTANT_TREES: SceneLayer = {
  path: TREE,
  fill: 'nightTeal',
  opacity: 0.3,
  placements: [
    [42, -42, 0.8],
    [352, -54, 0.6],
  ],
};

function createRow(xValues: number[], y: number, scale = 1): Placement[] {
  return xValues.map((x) => [x, y, scale]);
}

/** What each sound adds to the night landscape, in drawing order. */
export const SCENE_BY_SOUND_ID: Record<string, SceneLayer[]> = {
  'soft-rain': [DISTANT_TREES, { path: DROP, fill: 'nightBlue', opacity: 0.55, placements: DROPS }],
  'slow-waves': [
    { path: SAILS, fill: 'nightTextMuted', opacity: 1, placements: [[62, -42, 1]] },
    { path: HULL, fill: 'nightPeach', opacity: 1, placements: [[62, -42, 1]] },
    {
      path: WAVE,
      stroke: 'nightTeal',
      opacity: 0.7,
      placements: [...createRow([62, 346], -38), ...createRow([140, 278], -22)],
    },
  ],
  'night-garden': [
    DISTANT_TREES,
    { path: TREE, fill: 'nightGreen', opacity: 0.45, placements: createRow([78, 322], -28) },
    {
      path: DISC,
      fill: 'accent',
      opacity: 0.16,
      placements: FIREFLIES.map(([x, y, scale]) => [x, y, scale * 3.5]),
    },
    { path: DISC, fill: 'accent', opacity: 1, placements: FIREFLIES },
  ],
  'sleepy-train': [
    DISTANT_TREES,
    { path: CARRIAGE, fill: 'violet', opacity: 1, placements: createRow([26, 63], -16) },
    { path: ENGINE, fill: 'nightPeach', opacity: 1, placements: [[100, -16, 1]] },
    {
      path: WINDOW,
      fill: 'nightText',
      opacity: 0.9,
      placements: [...createRow([31, 45, 68, 82], -34), [104, -39, 1]],
    },
    {
      path: DISC,
      fill: 'nightTextMuted',
      opacity: 1,
      placements: createRow([34, 50, 71, 87, 108, 120, 132], -19, 1.4),
    },
    {
      path: DISC,
      fill: 'nightTextMuted',
      opacity: 0.3,
      placements: [
        [126, -55, 1.5],
        [113, -67, 2.2],
        [94, -79, 3],
      ],
    },
  ],
  heartbeat: [
    DISTANT_TREES,
    { path: HEART, fill: 'nightPink', opacity: 0.6, placements: SKY_SYMBOLS },
  ],
  'music-box': [
    DISTANT_TREES,
    { path: NOTE, fill: 'nightViolet', opacity: 0.65, placements: SKY_SYMBOLS },
  ],
};
