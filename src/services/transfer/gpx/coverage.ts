import type { Offset } from '../../extent';
import type { LatLng, Route } from '../../route';
import type { Task } from '../../timeSlicing';
import { computeDistanceM } from './geometry';
import { findLongestIncreasingSubsequence } from './increasingSubsequence';
import { resampleTrack } from './resampleTrack';
import { getRouteExtent, SAMPLE_SPACING_M, sampleRoute, type RouteSample } from './sampleRoute';

// Covers GPS error in valleys and the bends that the simplified route line omits.
const TRAIL_TOLERANCE_M = 130;
const KEY_POINT_TOLERANCE_M = 300;
// Recorded summit visits pass within 90 m of the summit point. The nearest huts are 150 m from it.
const SUMMIT_TOLERANCE_M = 105;
const POINTS_PER_YIELD = 200;

export interface Coverage {
  route: Route;
  reachesSummit: boolean;
  /** The fraction of the route's samples that the track passes. */
  routeFraction: number;
  /** The fraction of the track's points that lie on the route. */
  trackFraction: number;
  missedUpperSectionM: number;
}

function findNearbySampleIndexes(point: Offset, samples: RouteSample[], isApproximate: boolean) {
  const toleranceM = isApproximate ? KEY_POINT_TOLERANCE_M : TRAIL_TOLERANCE_M;
  const indexes: number[] = [];
  let index = 0;
  for (let sample = samples[index]; sample; sample = samples[index]) {
    const excessM = computeDistanceM(point, sample) - toleranceM;
    if (excessM <= 0) indexes.push(index);
    // Evenly spaced samples get at most SAMPLE_SPACING_M closer per index, so distant ones are skipped.
    index += isApproximate ? 1 : Math.max(1, Math.floor(excessM / SAMPLE_SPACING_M));
  }
  return indexes;
}

export function* measureCoverage(track: readonly LatLng[], route: Route): Task<Coverage> {
  const { samples, summit } = sampleRoute(route);
  const visitedIndexes: number[] = [];
  let pointCount = 0;
  let onRoutePointCount = 0;
  let reachesSummit = false;

  for (const point of resampleTrack(track, getRouteExtent(route).projectPosition)) {
    const nearbyIndexes = findNearbySampleIndexes(point, samples, route.approximateLine);
    visitedIndexes.push(...nearbyIndexes);
    pointCount += 1;
    if (nearbyIndexes.length > 0) onRoutePointCount += 1;
    if (computeDistanceM(point, summit) <= SUMMIT_TOLERANCE_M) reachesSummit = true;
    if (pointCount % POINTS_PER_YIELD === 0) yield;
  }

  // An out-and-back counts only samples visited in ascending order: a descent is not a climb.
  const coveredIndexes = new Set(
    route.shape === 'outAndBack'
      ? findLongestIncreasingSubsequence(visitedIndexes)
      : visitedIndexes,
  );
  const missedUpperSamples = samples.filter(
    (sample, index) => sample.isUpperSection && !coveredIndexes.has(index),
  );
  return {
    route,
    reachesSummit,
    routeFraction: coveredIndexes.size / samples.length,
    trackFraction: onRoutePointCount / pointCount,
    missedUpperSectionM: missedUpperSamples.length * SAMPLE_SPACING_M,
  };
}
