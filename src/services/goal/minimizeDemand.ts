import { demandOf } from '../requirements';
import type { Route } from '../route';
import type { Task } from '../timeSlicing';
import { appendRoute, canAppendRoute, compareChains, type Chain } from './chain';

/** Appends `routes` to `start`, postponing any that is still challenging. Undefined if one stays so. */
function buildChain(start: Chain, routes: readonly Route[]): Chain | undefined {
  let chain = start;
  while (chain.routes.length < routes.length) {
    const nextRoute = routes.find((route) => canAppendRoute(chain, route));
    if (!nextRoute) return undefined;
    chain = appendRoute(chain, nextRoute);
  }
  return chain;
}

/**
 * Replaces routes of `initialChain` with gentler `candidates` until no single replacement is valid.
 * The beam search maximises values, so its chain is harder than `goal` requires.
 */
export function* minimizeDemand(
  initialChain: Chain,
  start: Chain,
  candidates: readonly Route[],
  goal: Route,
): Task<Chain> {
  let bestChain = initialChain;
  let previousChain: Chain;

  do {
    previousChain = bestChain;
    const { routes } = previousChain;
    const unusedRoutes = candidates.filter((route) => !routes.includes(route));

    for (const replaced of routes) {
      for (const replacement of unusedRoutes) {
        const totalDemand = previousChain.totalDemand - demandOf(replaced) + demandOf(replacement);
        if (totalDemand >= bestChain.totalDemand) continue;
        yield;
        const chain = buildChain(
          start,
          routes.map((route) => (route === replaced ? replacement : route)),
        );
        if (chain && compareChains(chain, bestChain, goal) < 0) bestChain = chain;
      }
    }
  } while (bestChain !== previousChain);
  return bestChain;
}
