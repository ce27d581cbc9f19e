import { AXES, lowestAxis } from './axes';
import type { Growth, Standing } from './growth';
import { averageOf, POINTS_PER_LEVEL, TOP_LEVEL } from './level';
import { POINT } from './points';

/** The axis furthest below the next level's average. Null at the top level. */
export function growthHintOf(standing: Standing) {
  if (standing.level === TOP_LEVEL) return null;
  const axis = lowestAxis(standing);
  const average = averageOf(standing);
  const target = standing.level * POINTS_PER_LEVEL * POINT;
  return {
    axis,
    points: Math.ceil((target - standing[axis]) / POINT),
    nextLevel: standing.level + 1,
    average,
    target,
    /** How far through the present level, from 0 to 1. */
    progress: 1 - (target - average) / (POINTS_PER_LEVEL * POINT),
  };
}

/** Axes whose best hike felt hard: there the value may flatter the hiker. */
export const axesThatFeltHard = ({ experience }: Growth) =>
  AXES.filter((axis) => experience.top[axis][0]?.hike.feeling === 'hard');
