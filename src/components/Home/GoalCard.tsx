import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import { getUniqueName } from '../../services/catalogue';
import type { Route } from '../../services/route';
import { Stack } from '../Common/Layout';
import { RouteRow } from '../Common/Route/RouteRow';
import { SoftText, Text } from '../Common/Text';
import { usePlan } from '../Goal/usePlan';
import { usePlanStatus } from '../Goal/usePlanStatus';

export function GoalCard({ goal }: { goal: Route }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const plan = usePlan(goal);
  const status = usePlanStatus(goal, plan);
  const nextStep = plan?.steps[0];

  return (
    <Stack gap="xs">
      <RouteRow
        testID="home-goal"
        route={goal}
        overline={t('goal.title')}
        onPress={() => navigation.navigate('Goal', { routeId: goal.id })}
      >
        <Text variant="small">{status}</Text>
        {nextStep && (
          <Text variant="small" bold tone="accent">
            {t('goal.next', { name: getUniqueName(nextStep.route, language) })}
          </Text>
        )}
      </RouteRow>
      <SoftText variant="caption">{t('common.safety.guide')}</SoftText>
    </Stack>
  );
}
