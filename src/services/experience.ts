import { byAxis, type Axis, type ByAxis } from './axes';
import { USUAL_HIKE } from './hike';
import { clamp } from './numbers';
import { POINT, type Values } from './points';
import type { Requirements } from './route';
import { SCORE_CAP, scoresOf } from './score';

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

/** Add hikes oldest first: among equal scores the latest then ranks highest. */
export function withHike<T extends Scored>(experience: Experience<T>, hike: T): Experience<T> {
  return {
    hikeCount: experience.hikeCount + 1,
    top: byAxis((axis) => {
      const top = experience.top[axis];
      let place = 0;
      while ((top[place]?.scores[axis] ?? -1) > hike.scores[axis]) place++;
      return place < TOP_HIKES
        ? top.slice(0, place).concat(hike, top.slice(place, TOP_HIKES - 1))
        : top;
    }),
  };
}

/** After a summit of the route as a snow-free day trip. */
export const withSummit = (experience: Experience, route: Requirements) =>
  withHike(experience, { scores: scoresOf(route, USUAL_HIKE) });

export function topMeanOf({ top }: Experience, axis: Axis): number {
  let total = 0;
  for (const hike of top[axis]) total += hike.scores[axis];
  return total / Math.max(top[axis].length, 1);
}

export const bonusOf = ({ hikeCount }: Experience) =>
  clamp(hikeCount - TOP_HIKES, 0, BONUS_CAP) * POINT;

/** The best few hikes show what a hiker can do; the bonus rewards going often. */
export function valuesOf(experience: Experience): Values {
  const bonus = bonusOf(experience);
  return byAxis((axis) => topMeanOf(experience, axis) + bonus);
}
