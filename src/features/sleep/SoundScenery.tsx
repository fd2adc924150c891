import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/design-system';
import { NightSky, useHeaderHeight } from '@/ui';

import { SCENE_BY_SOUND_ID } from './soundScenes';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 230;
const MOON_ELEVATION_RATIO = 0.6;
/** The hills are equally high on every screen, so only what is above them is spread vertically. */
const HILL_HEIGHT = 56;

interface SoundSceneryProps {
  soundId: string | undefined;
  /** The distance from the bottom of the header to the horizon. */
  height: number;
}

export function SoundScenery({ soundId = '', height }: SoundSceneryProps): ReactNode {
  const { width } = useWindowDimensions();
  const horizonY = useHeaderHeight() + height;
  const skyRatio = (height - HILL_HEIGHT) / (SCENE_HEIGHT - HILL_HEIGHT);

  // Each shape keeps its distance from the nearer edge, so that groups stay together.
  function convertX(x: number): number {
    return x < SCENE_WIDTH / 2 ? x : x + width - SCENE_WIDTH;
  }

  function convertY(y: number): number {
    const skyY = Math.min(y + HILL_HEIGHT, 0);
    return horizonY + y + skyY * (skyRatio - 1);
  }

  return (
    <>
      <NightSky
        horizonY={horizonY}
        moonY={horizonY - height * MOON_ELEVATION_RATIO}
        moonScale={Math.min(height / SCENE_HEIGHT, width / SCENE_WIDTH)}
      />
      <Svg aria-hidden width={width} height={horizonY} style={styles.scene}>
        {SCENE_BY_SOUND_ID[soundId]?.map(({ path, fill, stroke, opacity, placements }) =>
          placements.map(([x, y, scale]) => (
            <Path
              key={`${x},${y}`}
              d={path}
              fill={fill ? colors[fill] : 'none'}
              stroke={stroke ? colors[stroke] : 'none'}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
              opacity={opacity}
              transform={`translate(${convertX(x)} ${convertY(y)}) scale(${scale})`}
            />
          )),
        )}
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
