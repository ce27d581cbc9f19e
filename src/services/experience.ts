import { byAxis, type Axis, type ByAxis } from './axes';
import { USUAL_HIKE } from './hike';
import { clamp } from './numbers';
import { POINT, type Values } from './points';
import type { Requirements } from './route';
import { SCORE_CAP, computeScores } from './score';

/** Recorded in settings. Raise it when a change to the rules changes anyone's values. */
export const FORMULA_VERSION = 1;
export const TOP_HIKES = 3;
export const BONUS_CAP = 10;
export const HIGHEST_VALUE = (SCORE_CAP + BONUS_CAP) * POINT;

interface Scored {
  scores: Values;
}

/** All that the formula needs to remember of a log, however long the log is. */
export interface Experience<T extends Scored = Scored> {
  hikeCount: number;
  /** Each axis's best hikes, best first. */
  top: ByAxis<readonly T[]>;
}

export const NO_EXPERIENCE: Experience<never> = { hikeCount: 0, top: byAxis(() => []) };

function insertTopHike<T extends Scored>(topHikes: readonly T[], hike: T, axis: Axis) {
  const lowestTopScore = topHikes[TOP_HIKES - 1]?.scores[axis] ?? 0;
  if (hike.scores[axis] < lowestTopScore) return topHikes;
  // The sort is stable, so `hike` ranks above earlier hikes with an equal score.
  return [hike, ...topHikes].sort((a, b) => b.scores[axis] - a.scores[axis]).slice(0, TOP_HIKES);
}

/** Call in chronological order, so that the latest of equal scores ranks highest. */
export function addHike<T extends Scored>(
  { hikeCount, top }: Experience<T>,
  hike: T,
): Experience<T> {
  return {
    hikeCount: hikeCount + 1,
    top: {
      stamina: insertTopHike(top.stamina, hike, 'stamina'),
      technique: insertTopHike(top.technique, hike, 'technique'),
      altitude: insertTopHike(top.altitude, hike, 'altitude'),
    },
  };
}

/** After a summit of the route as a snow-free day trip. */
export const withSummit = (experience: Experience, route: Requirements) =>
  addHike(experience, { scores: computeScores(route, USUAL_HIKE) });

export function topMeanOf({ top }: Experience, axis: Axis): number {
  let total = 0;
  for (const hike of top[axis]) total += hike.scores[axis];
  return total / Math.max(top[axis].length, 1);
}

export const bonusOf = ({ hikeCount }: Experience) =>
  clamp(hikeCount - TOP_HIKES, 0, BONUS_CAP) * POINT;

/** The mean of the top scores measures ability, and the bonus rewards frequency. */
export function computeValues(experience: Experience): Values {
  const bonus = bonusOf(experience);
  return {
    stamina: topMeanOf(experience, 'stamina') + bonus,
    technique: topMeanOf(experience, 'technique') + bonus,
    altitude: topMeanOf(experience, 'altitude') + bonus,
  };
}

/** Compares the inputs of `computeValues` by reference. It may return false for equal values. */
export const haveSameValues = (a: Experience, b: Experience) =>
  a.top.stamina === b.top.stamina &&
  a.top.technique === b.top.technique &&
  a.top.altitude === b.top.altitude &&
  bonusOf(a) === bonusOf(b);
