import type { Offset } from '../../extent';

export function computeDistanceM(from: Offset, to: Offset): number {
  const eastM = to.east - from.east;
  const northM = to.north - from.north;
  return Math.sqrt(eastM * eastM + northM * northM);
}

/** `fraction` is 0 at `from` and 1 at `to`. */
export const interpolateOffset = (from: Offset, to: Offset, fraction: number): Offset => ({
  east: from.east + (to.east - from.east) * fraction,
  north: from.north + (to.north - from.north) * fraction,
});
