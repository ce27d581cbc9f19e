import { useWords } from '../../i18n/useWords';
import type { Plan } from '../../services/goal/plan';
import type { Route } from '../../services/route';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';

/** Returns a one-line summary of `plan`. */
export function usePlanStatus(goal: Route, plan: Plan | undefined): string {
  const { t, format } = useWords();
  const summitDate = useAppSelector((state) => selectGrowth(state).firstSummits.get(goal.id));

  if (!plan) return t('goal.planning');
  if (!plan.reachesGoal) return t('goal.outOfReach');
  if (plan.steps.length > 0) return t('goal.steps', { count: plan.steps.length });
  return summitDate ? t('goal.summited', { date: format.date(summitDate) }) : t('goal.inReach');
}
