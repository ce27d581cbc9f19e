import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import { fitOf } from '../../services/fit';
import type { Plan } from '../../services/goal/plan';
import type { Route } from '../../services/route';
import { Icon } from '../Common/Icon';
import { Row } from '../Common/Layout';
import { FitBadge } from '../Common/Route/Badges';
import { OvernightAdvice } from '../Common/Route/OvernightAdvice';
import { RouteRow } from '../Common/Route/RouteRow';
import { SoftText } from '../Common/Text';
import { TimelineItem } from './TimelineItem';

/** The last item of the timeline: `goal` with its fit after all steps of `plan`. */
export function GoalRow({ goal, plan }: { goal: Route; plan: Plan }) {
  const { t, format } = useWords();
  const navigation = useNavigation();

  return (
    <TimelineItem isLast marker={<Icon name="flag" tone="onPrimary" size={14} />}>
      <RouteRow
        testID="goal-route"
        route={goal}
        overline={dotted(t('goal.goal'), format.duration(goal.estTimeMin))}
        onPress={() => navigation.navigate('RouteDetail', { routeId: goal.id })}
      >
        <Row wrap>
          <FitBadge fit={fitOf(plan.finalStanding, goal)} />
          {plan.steps.length > 0 && <SoftText>{t('goal.afterSteps')}</SoftText>}
        </Row>
        <OvernightAdvice route={goal} />
      </RouteRow>
    </TimelineItem>
  );
}
