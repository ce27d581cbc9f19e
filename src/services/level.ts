import { AXES, totalOf } from './axes';
import { clamp } from './numbers';
import { POINT, type Values } from './points';

export const FIRST_LEVEL = 1;
export const TOP_LEVEL = 10;
export const POINTS_PER_LEVEL = 10;

export const averageOf = (values: Values) => totalOf(values) / AXES.length;

/** The level follows the average, so one strong axis can't carry a hiker far. */
export const levelOf = (values: Values) =>
  clamp(Math.floor(averageOf(values) / (POINTS_PER_LEVEL * POINT)) + 1, FIRST_LEVEL, TOP_LEVEL);
