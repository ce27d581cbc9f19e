import { useTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import type { IsoDate } from '../../services/dates';
import type { Snapshot } from '../../services/growth';
import { formatPoints } from '../../services/points';
import { LIMITED_TEXT_SCALE } from '../../theme/tokens';
import { markPath } from '../Common/Drawing/geometry';
import { useSize } from '../Common/Drawing/useSize';
import { Row } from '../Common/Layout';
import { SoftText } from '../Common/Text';
import { layout } from '../Common/style';
import { chartLayout, latestOf, type Snapshots } from './chartLayout';
import { CHART_HEIGHT, useStyles } from './style';

interface Props {
  snapshots: Snapshots;
  shown: Snapshot;
  onChoose(date: IsoDate): void;
}

const tickText = { variant: 'caption', maxFontSizeMultiplier: LIMITED_TEXT_SCALE } as const;

export function GrowthChart({ snapshots, shown, onChoose }: Props) {
  const { t, format } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const chart = useMemo(
    () => chartLayout(snapshots, { width, height: CHART_HEIGHT }),
    [snapshots, width],
  );
  const [first, last] = [snapshots[0], latestOf(snapshots)];
  const x = chart.xOf(shown.date);

  // Presses on SVG shapes are unreliable on phones, so one gesture takes the nearest date.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => onChoose(chart.nearestTo(touch.x)));

  function alignmentOf(date: IsoDate) {
    if (first === last || (date !== first.date && date !== last.date)) return styles.middleLabel;
    return date === first.date ? styles.firstLabel : styles.lastLabel;
  }

  return (
    <Row
      accessible
      role="img"
      aria-label={t('history.chart', {
        count: snapshots.length,
        from: format.date(first.date),
        to: format.date(last.date),
        firstLevel: format.level(first.level),
        lastLevel: format.level(last.level),
      })}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        {chart.ticks.map((value) => (
          <SoftText key={value} {...tickText}>
            {formatPoints(value)}
          </SoftText>
        ))}
      </View>
      <View style={layout.fill}>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View testID="chart" collapsable={false} onLayout={onLayout} style={styles.plot}>
            {size && (
              <Svg {...size}>
                <Path d={chart.levelArea} fill={colors.outline} fillOpacity={0.13} />
                <Path d={chart.grid} stroke={colors.border} />
                <Path d={chart.levelLine} fill="none" stroke={colors.outline} />
                <Path d={`M${x} 0V${chart.yOf(0)}`} stroke={colors.outline} strokeDasharray="3 4" />
                {AXES.map((axis) => (
                  <G key={axis} fill={colors[axis]}>
                    <Path
                      d={chart.lines[axis]}
                      fill="none"
                      stroke={colors[axis]}
                      strokeWidth={2.5}
                      strokeLinejoin="round"
                    />
                    <Path testID={`chart-dots-${axis}`} d={chart.dots[axis]} />
                    <Path
                      d={markPath(axis, { x, y: chart.yOf(shown[axis]) }, 5.5)}
                      stroke={colors.card}
                    />
                  </G>
                ))}
              </Svg>
            )}
          </View>
        </GestureDetector>
        <Row testID="chart-dates" gap="xs" style={styles.chart}>
          {chart.dateTicks.map((date) => (
            <SoftText key={date} {...tickText} style={alignmentOf(date)}>
              {format.date(date, chart.spansMonths ? 'monthYear' : 'dayMonth')}
            </SoftText>
          ))}
        </Row>
      </View>
    </Row>
  );
}
