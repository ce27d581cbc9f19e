import { ROUTES } from '../../catalogue';
import { areExtentsNear, computeExtent } from '../../extent';
import type { LatLng } from '../../route';
import type { Task } from '../../timeSlicing';
import type { RouteMatch } from '../routeMatch';
import { measureCoverage, type Coverage } from './coverage';
import { getRouteExtent } from './sampleRoute';

const SEARCH_MARGIN_M = 500;
// Below 1 to allow a car park above the trailhead, or a bypass around a minor peak.
const MIN_COMPLETE_FRACTION = 0.88;
// On a long route, the ridge that sets the grade is too small a fraction for the limit above.
const MAX_MISSED_UPPER_SECTION_M = 900;
const MIN_RETREAT_ROUTE_FRACTION = 0.15;
const MIN_RETREAT_TRACK_FRACTION = 0.5;
const MIN_RETREAT_KEY_POINT_FRACTION = 0.4;

function isComplete({ route, reachesSummit, routeFraction, missedUpperSectionM }: Coverage) {
  const minFraction = route.approximateLine ? 1 : MIN_COMPLETE_FRACTION;
  return (
    reachesSummit &&
    routeFraction >= minFraction &&
    missedUpperSectionM <= MAX_MISSED_UPPER_SECTION_M
  );
}

/** A track that lies mostly off the route leads to another mountain, so it is not a retreat. */
function isPossibleRetreat({ route, routeFraction, trackFraction }: Coverage) {
  if (route.approximateLine) return routeFraction >= MIN_RETREAT_KEY_POINT_FRACTION;
  return routeFraction >= MIN_RETREAT_ROUTE_FRACTION && trackFraction >= MIN_RETREAT_TRACK_FRACTION;
}

const listRouteIds = (coverages: Coverage[]) => coverages.map(({ route }) => route.id);

/** Only a complete route is unambiguous: a false match would make hard routes look suitable. */
export function* matchTrack(track: readonly LatLng[]): Task<RouteMatch> {
  const trackExtent = computeExtent(track);
  const coverages: Coverage[] = [];
  for (const route of ROUTES) {
    if (areExtentsNear(getRouteExtent(route), trackExtent, SEARCH_MARGIN_M)) {
      coverages.push(yield* measureCoverage(track, route));
    }
  }

  // Routes can be nested, such as Tonodake within Hirugatake.
  const [longestComplete] = coverages
    .filter(isComplete)
    .sort((a, b) => b.route.distanceKm - a.route.distanceKm);
  if (longestComplete) return { routeIds: [longestComplete.route.id] };

  coverages.sort((a, b) => b.routeFraction - a.routeFraction);
  const summits = coverages.filter((coverage) => coverage.reachesSummit);
  if (summits.length > 0) return { routeIds: listRouteIds(summits), ambiguity: 'otherTrail' };

  const retreats = coverages.filter(isPossibleRetreat);
  if (retreats.length > 0) return { routeIds: listRouteIds(retreats), ambiguity: 'turnedBack' };
  return { routeIds: [] };
}
