import { useWords } from '../../i18n/useWords';
import type { ScreenProps } from '../../navigation/params';
import { getRoute } from '../../services/catalogue';
import { changeSettings } from '../../store/edits';
import { useAppSelector } from '../../store/hooks';
import { selectGoal } from '../../store/selectors';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { useSave } from '../Common/useSave';
import { PlanList } from './PlanList';

export function GoalScreen({ navigation, route: { params } }: ScreenProps<'Goal'>) {
  const { t } = useWords();
  const save = useSave();
  // `params.routeId` keeps the content visible during the exit transition after a removal.
  const goal = useAppSelector(selectGoal) ?? getRoute(params.routeId);

  async function removeGoal() {
    const isSaved = await save(changeSettings({ goalRouteId: null }));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page>
      <Header back title={t('goal.title')} />
      <PlanList goal={goal}>
        <Button kind="outline" testID="remove-goal" label={t('goal.remove')} onPress={removeGoal} />
      </PlanList>
    </Page>
  );
}
