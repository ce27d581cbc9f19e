import { useTheme } from '@react-navigation/native';
import Svg, { G, Path } from 'react-native-svg';
import { dotPath, linePath, trianglePath, type Point } from '../Common/Drawing/geometry';

interface Props {
  grid: string;
  line: readonly Point[];
  places: readonly Point[];
  start: Point;
  summit: Point;
}

export function SketchDrawing({ grid, line, places, start, summit }: Props) {
  const { colors } = useTheme();
  const trail = linePath(line);
  return (
    <Svg width="100%" height="100%">
      <Path d={grid} stroke={colors.parchmentGrid} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={trail} stroke={colors.trailCasing} strokeWidth={6} />
        <Path testID="sketch-line" d={trail} stroke={colors.trail} strokeWidth={3.5} />
      </G>
      <Path
        d={places.map((place) => dotPath(place, 3.5)).join('')}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <G stroke={colors.card} strokeWidth={2} strokeLinejoin="round">
        <Path d={dotPath(start, 7)} fill={colors.suitable} />
        <Path d={trianglePath(summit, 8)} fill={colors.primary} />
      </G>
    </Svg>
  );
}
