import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { useWords, type Words } from '../../i18n/useWords';
import { listChallengingAxes } from '../../services/fit';
import type { Plan } from '../../services/goal/plan';
import { formatPoints } from '../../services/points';
import type { Route } from '../../services/route';
import { LiveRegion } from '../Common/LiveRegion';
import { SoftText, Text } from '../Common/Text';
import { ClimbChart } from './ClimbChart';
import { useStyles } from './style';
import { usePlanStatus } from './usePlanStatus';

function describeShortfalls(goal: Route, { finalStanding }: Plan, { t }: Words): string[] {
  return listChallengingAxes(finalStanding, goal).map(({ axis, stretchValue }) =>
    t('goal.nearest', {
      axis: t(`terms.axisInSentence.${axis}`),
      value: formatPoints(finalStanding[axis]),
      need: formatPoints(stretchValue),
    }),
  );
}

export function GoalSummary({ goal, plan }: { goal: Route; plan: Plan | undefined }) {
  const words = useWords();
  const { t, format, language } = words;
  const styles = useStyles();
  const status = usePlanStatus(goal, plan);

  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="title" tone="mint">
          {goal.mountain[language]}
        </Text>
        <SoftText tone="softOnDeep">
          {dotted(
            goal.course[language],
            format.level(goal.routeLv),
            t('terms.grade', { grade: goal.grade }),
          )}
        </SoftText>
      </View>
      <ClimbChart plan={plan} />
      <LiveRegion announcement={status}>
        <Text testID="goal-status" variant="name" tone="onDeep">
          {status}
        </Text>
        {plan &&
          describeShortfalls(goal, plan, words).map((shortfall) => (
            <SoftText key={shortfall} tone="onDeep">
              {shortfall}
            </SoftText>
          ))}
      </LiveRegion>
      <SoftText variant="caption" tone="softOnDeep">
        {t('common.safety.guide')}
      </SoftText>
    </View>
  );
}
