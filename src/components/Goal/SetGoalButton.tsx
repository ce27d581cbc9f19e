import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { changeSettings } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectGoal } from '../../store/selectors';
import { Button } from '../Common/Button';
import { useSave } from '../Common/useSave';

export function SetGoalButton({ route }: { route: Route }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const save = useSave();
  const isGoal = useAppSelector(selectGoal) === route;

  async function openPlan() {
    if (isGoal || (await save(changeSettings({ goalRouteId: route.id })))) {
      navigation.navigate('Goal', { routeId: route.id });
    }
  }

  return (
    <Button
      kind="link"
      testID="set-goal"
      icon="flag"
      label={t(isGoal ? 'goal.seePlan' : 'goal.set')}
      onPress={openPlan}
    />
  );
}
