import { byAxis, lowestAxis } from './axes';
import { POINT, type Values } from './points';
import { needsOf } from './requirements';
import type { Requirements } from './route';

/** From best to worst. */
export const FITS = ['suitable', 'stretch', 'challenging'] as const;
export const STRETCH_POINTS = 10;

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

function fitOfGap(gap: number): Fit {
  if (gap >= 0) return 'suitable';
  return gap >= -STRETCH_POINTS * POINT ? 'stretch' : 'challenging';
}

export const fitOf = (values: Values, route: Requirements) => fitOfGap(smallestGap(values, route));

export const isWithinReach = (values: Values, route: Requirements) =>
  fitOf(values, route) !== 'challenging';
