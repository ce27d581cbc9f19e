import { AXES, byAxis, lowestAxis } from './axes';
import { POINT, type Values } from './points';
import { needsOf } from './requirements';
import type { Requirements } from './route';

/** From best to worst. */
export const FITS = ['suitable', 'stretch', 'challenging'] as const;
export const STRETCH_POINTS = 10;
export const MIN_STRETCH_GAP = -STRETCH_POINTS * POINT;

export type Fit = (typeof FITS)[number];

export function gapsOf(values: Values, route: Requirements): Values {
  const needs = needsOf(route);
  return byAxis((axis) => values[axis] - needs[axis]);
}

/** The weakest axis decides: spare stamina is no help on a chain. */
export const decidingAxis = (values: Values, route: Requirements) =>
  lowestAxis(gapsOf(values, route));

export function smallestGap(values: Values, route: Requirements): number {
  const { stamina, technique, altitude } = gapsOf(values, route);
  return Math.min(stamina, technique, altitude);
}

function classifyGap(gap: number): Fit {
  if (gap >= 0) return 'suitable';
  return gap >= MIN_STRETCH_GAP ? 'stretch' : 'challenging';
}

export const fitOf = (values: Values, route: Requirements) =>
  classifyGap(smallestGap(values, route));

export const isWithinReach = (values: Values, route: Requirements) =>
  fitOf(values, route) !== 'challenging';

/** Returns each axis that makes `route` challenging, with the value that a stretch fit needs. */
export function listChallengingAxes(values: Values, route: Requirements) {
  const needs = needsOf(route);
  return AXES.map((axis) => ({ axis, stretchValue: needs[axis] + MIN_STRETCH_GAP })).filter(
    ({ axis, stretchValue }) => values[axis] < stretchValue,
  );
}
