import type { ByAxis } from './axes';

/**
 * Values are counted in 1/1200 of a point. Every multiplier and every mean of up to three scores
 * then gives a whole number, so no level, fit or tie depends on float error.
 */
export const POINT = 1200;

/** One value an axis, in 1/1200 points. */
export type Values = ByAxis<number>;

/** Rounds down, so that what is shown always agrees with the level and the fit beside it. */
export function formatPoints(value: number): string {
  const tenths = Math.floor(value / (POINT / 10));
  return String(tenths / 10).replace('-', '−');
}

export const formatGap = (gap: number) => (gap >= 0 ? '+' : '') + formatPoints(gap);
