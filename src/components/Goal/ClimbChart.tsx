import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { totalOf } from '../../services/axes';
import type { Plan } from '../../services/goal/plan';
import { useAppSelector } from '../../store/hooks';
import { selectStanding } from '../../store/selectors';
import { brand } from '../../theme/palettes';
import { areaPath, dotPath, linePath, scaleOf } from '../Common/Drawing/geometry';

const WIDTH = 320;
const HEIGHT = 120;
const START_X = 8;
const START_Y = HEIGHT - 14;
const SUMMIT = { x: 254, y: 26 };
const LAST_STEP_Y = SUMMIT.y + 22;
const FLAG_PATH = `M${SUMMIT.x} ${SUMMIT.y}v-23l17 6l-17 6`;
const DESCENT = [
  { x: 274, y: 56 },
  { x: 286, y: 62 },
  { x: WIDTH, y: HEIGHT },
];

/** Draws `plan` as a slope: one dot per step, at a height proportional to the values after it. */
export function ClimbChart({ plan }: { plan: Plan | undefined }) {
  const currentStanding = useAppSelector(selectStanding);
  const standings = [currentStanding, ...(plan?.steps ?? []).map((step) => step.standingAfter)];
  const totals = standings.map(totalOf);

  const scaleX = scaleOf([0, totals.length], [START_X, SUMMIT.x]);
  const scaleY = scaleOf([Math.min(...totals), Math.max(...totals)], [START_Y, LAST_STEP_Y]);
  const points = totals.map((total, index) => ({ x: scaleX(index), y: scaleY(total) }));
  const outline = [{ x: 0, y: HEIGHT }, ...points, SUMMIT, ...DESCENT];

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      {plan && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={areaPath(outline, HEIGHT)} fill={brand.mint} fillOpacity={0.16} />
          <Path
            d={linePath(points)}
            fill="none"
            stroke={brand.mint}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {plan.reachesGoal && (
            <Path
              d={linePath([...points.slice(-1), SUMMIT])}
              stroke={brand.mint}
              strokeWidth={3}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
          )}
          <Path
            d={points
              .slice(1)
              .map((point) => dotPath(point, 4))
              .join('')}
            fill={brand.deep}
            stroke={brand.mint}
            strokeWidth={2.5}
          />
          <Path
            d={points
              .slice(0, 1)
              .map((point) => dotPath(point, 6))
              .join('')}
            fill={brand.onDeep}
          />
          <Path
            d={FLAG_PATH}
            fill={brand.onDeep}
            stroke={brand.onDeep}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
