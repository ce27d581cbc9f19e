import type { Offset } from '../../extent';
import type { LatLng } from '../../route';
import { computeDistanceM, interpolateOffset } from './geometry';

const MIN_SPACING_M = 15;
const MAX_SPACING_M = 40;
// A longer gap is a lift, a bus or a stopped logger, not a signal dropout.
const MAX_INTERPOLATED_GAP_M = 1500;

/** Yields `track` in planar coordinates, skipping stationary points and interpolating dropouts. */
export function* resampleTrack(
  track: readonly LatLng[],
  projectPosition: (position: LatLng) => Offset,
): Generator<Offset> {
  let previous: Offset | undefined;
  for (const position of track) {
    const current = projectPosition(position);
    const gapM = previous ? computeDistanceM(previous, current) : Infinity;
    if (gapM < MIN_SPACING_M) continue;

    if (previous && gapM <= MAX_INTERPOLATED_GAP_M) {
      for (let offsetM = MAX_SPACING_M; offsetM < gapM; offsetM += MAX_SPACING_M) {
        yield interpolateOffset(previous, current, offsetM / gapM);
      }
    }
    yield current;
    previous = current;
  }
}
