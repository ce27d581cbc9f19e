import { ROUTES } from '../catalogue';
import { withSummit } from '../experience';
import { computeStanding, type Growth, type Standing } from '../growth';
import type { Route } from '../route';
import type { Task } from '../timeSlicing';
import { searchShortestChain } from './beamSearch';
import { computeShortfall, createEmptyChain } from './chain';
import { minimizeDemand } from './minimizeDemand';

export interface PlanStep {
  route: Route;
  standingAfter: Standing;
}

export interface Plan {
  steps: PlanStep[];
  finalStanding: Standing;
  /** If false, `steps` leads as near to the goal as the catalogue allows. */
  reachesGoal: boolean;
}

/** Plans the summits that bring `goal` to a stretch fit or better. */
export function* planGoal(growth: Growth, goal: Route): Task<Plan> {
  const candidates = ROUTES.filter(
    (route) => route !== goal && route.grade <= goal.grade && !growth.firstSummits.has(route.id),
  );
  const start = createEmptyChain(growth.experience);
  const shortestChain = yield* searchShortestChain(start, candidates, goal);
  const chain = yield* minimizeDemand(shortestChain, start, candidates, goal);

  const steps: PlanStep[] = [];
  let { experience } = start;
  for (const route of chain.routes) {
    experience = withSummit(experience, route);
    steps.push({ route, standingAfter: computeStanding(experience) });
  }
  return {
    steps,
    finalStanding: computeStanding(experience),
    reachesGoal: computeShortfall(chain, goal) === 0,
  };
}
