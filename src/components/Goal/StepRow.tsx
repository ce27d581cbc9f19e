import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import type { PlanStep } from '../../services/goal/plan';
import { OvernightAdvice } from '../Common/Route/OvernightAdvice';
import { RouteRow } from '../Common/Route/RouteRow';
import { Text } from '../Common/Text';
import { StandingLine } from '../Common/Values/StandingLine';
import { TimelineItem } from './TimelineItem';

export const StepRow = memo(function StepRow({
  step,
  stepNumber,
}: {
  step: PlanStep;
  stepNumber: number;
}) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { route, standingAfter } = step;

  return (
    <TimelineItem
      marker={
        <Text variant="tag" tone="onPrimary" allowFontScaling={false}>
          {stepNumber}
        </Text>
      }
    >
      <RouteRow
        listed
        testID={`goal-step-${route.id}`}
        route={route}
        overline={dotted(t('goal.step', { step: stepNumber }), format.duration(route.estTimeMin))}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      >
        <StandingLine standing={standingAfter} />
        <OvernightAdvice route={route} />
      </RouteRow>
    </TimelineItem>
  );
});
