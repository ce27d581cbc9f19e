import { useEffect, useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { planGoal, type Plan } from '../../services/goal/plan';
import type { Growth } from '../../services/growth';
import type { Route } from '../../services/route';
import { runTimeSliced } from '../../services/timeSlicing';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';

// Memoised, so that Home and the Goal screen share one search.
const requestPlan = weakMapMemoize((growth: Growth, goal: Route) =>
  runTimeSliced(planGoal(growth, goal)),
);

/** Returns the plan for `goal` and the current log, or undefined while the search is running. */
export function usePlan(goal: Route): Plan | undefined {
  const growth = useAppSelector(selectGrowth);
  const [result, setResult] = useState<{ growth: Growth; goal: Route; plan?: Plan }>();

  useEffect(() => {
    let isStale = false;
    void requestPlan(growth, goal).then((plan) => {
      if (!isStale) setResult({ growth, goal, plan });
    });
    return () => {
      isStale = true;
    };
  }, [growth, goal]);

  return result?.growth === growth && result.goal === goal ? result.plan : undefined;
}
