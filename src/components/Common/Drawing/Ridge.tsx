import { useTheme } from '@react-navigation/native';
import { memo, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Route } from '../../../services/route';
import { sceneries, type Scenery } from '../../../theme/scenery';
import { PICTURE_HEIGHT, ridgeShapes } from './ridgeShapes';

interface Props {
  route: Route;
  /** Width over height. In a box of another shape the picture is cropped, never stretched. */
  aspect: number;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

function skyOver({ maxAltitudeM }: Route, { skies }: Scenery) {
  if (maxAltitudeM >= 2500) return skies.high;
  return maxAltitudeM >= 1000 ? skies.middle : skies.low;
}

/** A route's picture: its own height profile, under a sky that follows its altitude. */
export const Ridge = memo(function Ridge({ route, aspect, isLocked, style }: Props) {
  const time = useTheme().dark ? 'dusk' : 'day';
  const scenery = sceneries[isLocked ? (`${time}Locked` as const) : time];
  const skyId = useId();
  const [top, horizon] = skyOver(route, scenery);
  const width = Math.round(PICTURE_HEIGHT * aspect);
  const shapes = ridgeShapes(route, width);

  return (
    <View aria-hidden style={style ?? { aspectRatio: aspect }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${PICTURE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={top} />
            <Stop offset="0.8" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={PICTURE_HEIGHT} fill={`url(#${skyId})`} />
        <Circle cx={width * 0.85 - 10} cy={31} r={8} fill={scenery.sun} />
        <Path d={shapes.farRidge} fill={scenery.farRidge} />
        <Path d={shapes.ridge} fill={scenery.ridge} />
        <Path d={shapes.ground} fill={scenery.ground} />
      </Svg>
    </View>
  );
});
