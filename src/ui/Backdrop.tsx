import { type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { colors, landscapeColors, sizes, skyGradients, type SkyName } from '@/design-system';

import { CLOUD_PATH, GROUND_PATH } from './landscapePaths';

const GROUND_HEIGHT = 14;
const OVERSCROLL_HEIGHT = 800;
const MIN_HORIZON_Y_FOR_CLOUDS = 240;

function Tree({ transform, fill }: { transform: string; fill: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0-46C13-46 19-26 18-14 17-3 9 1 0 1s-18-5-18-16c0-13 6-31 18-31z" fill={fill} />
      <Path
        d="M0 12V-24M0-8l7-8M0-14l-6-7"
        stroke={landscapeColors.trunk}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

interface BackdropProps {
  sky: SkyName;
  /** The distance from the top of the screen to where the hills meet the page background. */
  horizonY: number;
}

export function Backdrop({ sky, horizonY }: BackdropProps): ReactNode {
  const { width } = useWindowDimensions();
  const gradientId = useId();
  const [topColor, bottomColor] = skyGradients[sky];
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={[styles.overscroll, { backgroundColor: topColor }]} />
      <Svg width={width} height={horizonY + GROUND_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY} fill={`url(#${gradientId})`} />
        <G transform={`translate(0 ${horizonY})`}>
          <Circle cx={width - 90} cy={-86} r={54} fill={landscapeColors.sun} opacity={0.7} />
          {horizonY > MIN_HORIZON_Y_FOR_CLOUDS && (
            <G fill={colors.surface} opacity={0.6}>
              <Path d={CLOUD_PATH} transform="translate(-14 -140) scale(1.2)" />
              <Path d={CLOUD_PATH} transform={`translate(${width - 68} -186)`} />
            </G>
          )}
          <G transform={`scale(${width / sizes.designWidth} 1)`}>
            <Path
              d="M0-50C70-84 130-44 210-50S330-96 390-70V10H0z"
              fill={landscapeColors.farHill}
            />
            <Path
              d="M0-22C90-52 190-14 270-30S360-42 390-34V10H0z"
              fill={landscapeColors.nearHill}
            />
            <Path d={GROUND_PATH} fill={colors.background} />
          </G>
          <Tree
            transform={`translate(${width - 26} -64) scale(0.62)`}
            fill={landscapeColors.greenTree}
          />
          <Tree
            transform={`translate(${width - 48} -62) scale(0.42)`}
            fill={landscapeColors.amberTree}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
});
