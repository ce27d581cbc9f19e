import { computeValues, withSummit, type Experience } from '../experience';
import { isWithinReach, MIN_STRETCH_GAP, smallestGap } from '../fit';
import type { Values } from '../points';
import { demandOf } from '../requirements';
import type { Route } from '../route';

/** A sequence of summits, with the experience and values that it results in. */
export interface Chain {
  routes: readonly Route[];
  experience: Experience;
  values: Values;
  /** The sum of all requirements of `routes`. A lower sum is a gentler chain. */
  totalDemand: number;
}

export const createEmptyChain = (experience: Experience): Chain => ({
  routes: [],
  experience,
  values: computeValues(experience),
  totalDemand: 0,
});

export const canAppendRoute = (chain: Chain, route: Route) =>
  !chain.routes.includes(route) && isWithinReach(chain.values, route);

export function appendRoute(chain: Chain, route: Route): Chain {
  const experience = withSummit(chain.experience, route);
  return {
    routes: [...chain.routes, route],
    experience,
    values: computeValues(experience),
    totalDemand: chain.totalDemand + demandOf(route),
  };
}

/** Returns how far the weakest axis is below a stretch fit for `goal`, or 0 if it is not. */
export const computeShortfall = (chain: Chain, goal: Route) =>
  Math.max(0, MIN_STRETCH_GAP - smallestGap(chain.values, goal));

/** Orders chains from best to worst: nearest to `goal`, then shortest, then gentlest. */
export function compareChains(a: Chain, b: Chain, goal: Route): number {
  return (
    computeShortfall(a, goal) - computeShortfall(b, goal) ||
    a.routes.length - b.routes.length ||
    a.totalDemand - b.totalDemand
  );
}
