import { AXES, totalOf } from '../axes';
import { bonusOf } from '../experience';
import type { Route } from '../route';
import type { Task } from '../timeSlicing';
import { appendRoute, canAppendRoute, compareChains, computeShortfall, type Chain } from './chain';

// From an empty log, a width of 1,500 finds no shorter chain for any goal.
const BEAM_WIDTH = 30;

/** Chains with equal keys have equal values after any further summits. */
function createStateKey({ experience }: Chain): string {
  const topScores = AXES.map((axis) => experience.top[axis].map((hike) => hike.scores[axis]));
  return `${bonusOf(experience)} ${topScores.join(' ')}`;
}

/** Extends each chain of `beam` by one route, and keeps the gentlest chain for each state. */
function* expandBeam(
  beam: readonly Chain[],
  candidates: readonly Route[],
): Task<Map<string, Chain>> {
  const successors = new Map<string, Chain>();
  for (const chain of beam) {
    yield;
    for (const route of candidates) {
      if (!canAppendRoute(chain, route)) continue;
      const successor = appendRoute(chain, route);
      const key = createStateKey(successor);
      const lowestDemand = successors.get(key)?.totalDemand ?? Infinity;
      if (successor.totalDemand < lowestDemand) successors.set(key, successor);
    }
  }
  return successors;
}

/**
 * Returns the shortest chain found that brings `goal` within a stretch, or else the nearest one.
 * A greedy search gives longer chains, because the best next summit may unlock nothing after it.
 */
export function* searchShortestChain(
  start: Chain,
  candidates: readonly Route[],
  goal: Route,
): Task<Chain> {
  const visitedKeys = new Set<string>();
  let beam = [start];
  let bestChain = start;

  while (beam.length > 0 && computeShortfall(bestChain, goal) > 0) {
    const successors = yield* expandBeam(beam, candidates);
    for (const key of visitedKeys) successors.delete(key);
    for (const chain of successors.values()) {
      if (compareChains(chain, bestChain, goal) < 0) bestChain = chain;
    }

    beam = [...successors.values()]
      .sort((a, b) => totalOf(b.values) - totalOf(a.values))
      .slice(0, BEAM_WIDTH);
    for (const chain of beam) visitedKeys.add(createStateKey(chain));
  }
  return bestChain;
}
