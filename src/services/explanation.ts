import type { Axis } from './axes';
import { ROUTES } from './catalogue';
import { bonusOf, topMeanOf } from './experience';
import { isWithinReach } from './fit';
import type { Growth } from './growth';
import { POINT } from './points';
import { demandOf, needsOf } from './requirements';
import type { Route } from './route';
import { multipliersOf, SCORE_CAP } from './score';
import { predictStanding } from './whatIf';

const MAX_RAISING_ROUTE_COUNT = 3;

/** Breaks the value of `axis` into its terms. `mean + bonus` equals the value. */
export function explainAxis({ experience }: Growth, axis: Axis) {
  const topHikes = experience.top[axis].map(({ hike, route, scores }) => {
    const multipliers = multipliersOf(hike, axis);
    return {
      hike,
      route,
      requirement: needsOf(route)[axis],
      multipliers,
      score: scores[axis],
      isCapped: multipliers.length > 0 && scores[axis] === SCORE_CAP * POINT,
    };
  });

  return {
    topHikes,
    mean: topMeanOf(experience, axis),
    furtherHikeCount: experience.hikeCount - topHikes.length,
    bonus: bonusOf(experience),
  };
}

export type AxisExplanation = ReturnType<typeof explainAxis>;

/** Returns the routes that are not challenging and would raise `axis`, largest gain first. */
export function findRaisingRoutes(growth: Growth, axis: Axis): { route: Route; gain: number }[] {
  return ROUTES.filter((route) => isWithinReach(growth.current, route))
    .map((route) => ({ route, gain: predictStanding(growth, route)[axis] - growth.current[axis] }))
    .filter(({ gain }) => gain > 0)
    .sort((a, b) => b.gain - a.gain || demandOf(a.route) - demandOf(b.route))
    .slice(0, MAX_RAISING_ROUTE_COUNT);
}
