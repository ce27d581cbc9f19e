import { useTheme } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWords } from '../../../i18n/useWords';
import { AXES, type Axis } from '../../../services/axes';
import { HIGHEST_VALUE } from '../../../services/experience';
import type { Values } from '../../../services/points';
import { valuesInWords } from '../Values/valuesInWords';
import { linePath, markPath } from './geometry';

const RADIUS = 100;
const VIEW_BOX = { x: -93, y: -108, width: 186, height: 165 };
const RINGS = [0.25, 0.5, 0.75, 1];

function corner(axis: Axis, share: number) {
  const angle = (AXES.indexOf(axis) / AXES.length) * 2 * Math.PI;
  return { x: Math.sin(angle) * RADIUS * share, y: -Math.cos(angle) * RADIUS * share };
}

const triangle = (shareOf: (axis: Axis) => number) =>
  `${linePath(AXES.map((axis) => corner(axis, shareOf(axis))))}Z`;

interface Props {
  values: Values;
  /** In mint, for a deep teal ground. */
  onDeep?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Radar({ values, onDeep, style }: Props) {
  const { t } = useWords();
  const { colors } = useTheme();
  const shareOf = (axis: Axis) => values[axis] / HIGHEST_VALUE;
  const color = onDeep ? colors.mint : colors.accent;

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.radar', { values: valuesInWords(t, values) })}
      style={[{ aspectRatio: VIEW_BOX.width / VIEW_BOX.height }, style]}
    >
      <Svg width="100%" height="100%" viewBox={Object.values(VIEW_BOX).join(' ')}>
        <Path
          d={RINGS.map((ring) => triangle(() => ring)).join('')}
          fill="none"
          stroke={onDeep ? colors.lineOnDeep : colors.border}
          strokeWidth={1.2}
        />
        <Path
          d={triangle(shareOf)}
          fill={color}
          fillOpacity={0.25}
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {AXES.map((axis) => (
          <Path
            key={axis}
            d={markPath(axis, corner(axis, shareOf(axis)), 4.5)}
            fill={onDeep ? color : colors[axis]}
          />
        ))}
      </Svg>
    </View>
  );
}
