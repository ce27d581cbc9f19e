import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { AXES } from '../../services/axes';
import { HIGHEST_VALUE } from '../../services/experience';
import { decidingAxis, gapsOf } from '../../services/fit';
import { formatPoints } from '../../services/points';
import { needsOf } from '../../services/requirements';
import type { Route } from '../../services/route';
import { useAppSelector } from '../../store/hooks';
import { selectStanding } from '../../store/selectors';
import { Bar } from '../Common/Bar';
import { Card, Row, Stack } from '../Common/Layout';
import { GapBadge } from '../Common/Route/Badges';
import { SoftText, Text } from '../Common/Text';
import { layout } from '../Common/style';
import { SetGoalButton } from '../Goal/SetGoalButton';
import { useStyles } from './style';

export function RequirementBars({ route }: { route: Route }) {
  const { t } = useWords();
  const styles = useStyles();
  const values = useAppSelector(selectStanding);
  const needs = needsOf(route);
  const gaps = gapsOf(values, route);

  return (
    <Card>
      {AXES.map((axis) => (
        <Stack key={axis} gap="xs">
          <Row wrap spread>
            <Text bold>{t(`terms.axis.${axis}`)}</Text>
            <Row wrap style={layout.shrink}>
              <SoftText>
                {t('detail.youAndNeeds', {
                  value: formatPoints(values[axis]),
                  need: formatPoints(needs[axis]),
                })}
              </SoftText>
              <GapBadge gap={gaps[axis]} />
            </Row>
          </Row>
          <Bar tone={axis} share={values[axis] / HIGHEST_VALUE}>
            <View style={[styles.need, { left: `${(needs[axis] / HIGHEST_VALUE) * 100}%` }]} />
          </Bar>
        </Stack>
      ))}
      <Row wrap spread style={styles.barsFooter}>
        <SoftText>
          {t('insight.decides', { axis: t(`terms.axis.${decidingAxis(values, route)}`) })}
        </SoftText>
        <SetGoalButton route={route} />
      </Row>
    </Card>
  );
}
