import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { colors } from '@/design-system';
import { NightSky, useHeaderHeight } from '@/ui';

import { SCENE_BY_SOUND_ID } from './soundScenes';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 230;
const MOON_ELEVATION_RATIO = 0.6;

interface SoundSceneryProps {
  soundId: string | undefined;
  /** The distance from the bottom of the header to the horizon. */
  height: number;
}

export function SoundScenery({ soundId = '', height }: SoundSceneryProps): ReactNode {
  const { width } = useWindowDimensions();
  const horizonY = useHeaderHeight() + height;
  const sceneScale = Math.min(height / SCENE_HEIGHT, width / SCENE_WIDTH);
  const sceneX = (width - SCENE_WIDTH * sceneScale) / 2;
  return (
    <>
      <NightSky
        horizonY={horizonY}
        moonY={horizonY - height * MOON_ELEVATION_RATIO}
        moonScale={sceneScale}
      />
      <Svg aria-hidden width={width} height={horizonY} style={styles.scene}>
        <G transform={`translate(${sceneX} ${horizonY}) scale(${sceneScale})`}>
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
                transform={`translate(${x} ${y}) scale(${scale})`}
              />
            )),
          )}
        </G>
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
