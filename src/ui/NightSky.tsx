import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { colors, landscapeColors, sizes } from '@/design-system';

import { CLOUD_PATH, GROUND_PATH } from './landscapePaths';

const STAR_COUNT = 34;
const MOON_RADIUS = 56;
const HALO_RADII = [104, 80];

// Multiples of two irrational numbers spread evenly without forming a grid.
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  xRatio: (index * index * 0.7549 + 0.1) % 1,
  yRatio: (index * 0.618 + 0.05) % 1,
  radius: 0.7 + (index % 3) * 0.45,
  opacity: 0.25 + (index % 4) * 0.12,
}));

function SleepingMoon({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      {HALO_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill={landscapeColors.moon} opacity={0.06} />
      ))}
      <Circle r={MOON_RADIUS} fill={landscapeColors.moon} />
      <Circle cx={-31} cy={15} r={7} fill={landscapeColors.moonCheek} />
      <Circle cx={31} cy={15} r={7} fill={landscapeColors.moonCheek} />
      <Path
        d="M-28-1q10 11 20 0M8-1q10 11 20 0M-7 20q7 7 14 0"
        stroke={landscapeColors.moonFace}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d={CLOUD_PATH}
        transform="translate(2 29) scale(1.85)"
        fill={landscapeColors.nightCloud}
      />
    </G>
  );
}

interface NightSkyProps {
  /** The distance from the top of the screen to where the hills meet the page background. */
  horizonY: number;
  moonY: number;
  moonScale?: number;
}

export function NightSky({ horizonY, moonY, moonScale = 1 }: NightSkyProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Svg aria-hidden width={width} height={horizonY + 14} style={styles.sky}>
      {STARS.map(({ xRatio, yRatio, radius, opacity }, index) => (
        <Circle
          key={index}
          cx={xRatio * width}
          cy={yRatio * horizonY}
          r={radius}
          fill={colors.nightText}
          opacity={opacity}
        />
      ))}
      <SleepingMoon transform={`translate(${width / 2} ${moonY}) scale(${moonScale})`} />
      <G transform={`translate(0 ${horizonY}) scale(${width / sizes.designWidth} 1)`}>
        <Path d="M0-34C70-66 130-28 210-34S330-72 390-50V10H0z" fill={colors.nightSurface} />
        <Path d={GROUND_PATH} fill={colors.nightBackground} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
