import { ROUTES_BY_ID } from './catalogue';
import { yearOf } from './dates';
import type { Growth, Snapshot } from './growth';
import type { Hike } from './hike';
import { groupBy } from './lists';
import { sumOf } from './numbers';

export interface YearTotals {
  year: number;
  hikes: number;
  summits: number;
  distanceKm: number;
  ascentM: number;
}

export interface LogbookEntry {
  hike: Hike;
  /** The values at the end of that day. A hike on an unknown route has none. */
  snapshot: Snapshot | undefined;
}

/** How far a retreat went is not known, so only summits add distance and ascent. */
function totalsOf(year: number, hikes: readonly Hike[]): YearTotals {
  const summited = hikes.flatMap(
    ({ outcome, routeId }) => (outcome === 'summit' && ROUTES_BY_ID.get(routeId)) || [],
  );
  return {
    year,
    hikes: hikes.length,
    summits: summited.length,
    distanceKm: sumOf(summited, (route) => Math.round(route.distanceKm * 10)) / 10,
    ascentM: sumOf(summited, (route) => route.ascentM),
  };
}

/** Newest first, each year's totals standing before its hikes. */
export function logbookOf({ hikes, snapshots }: Growth): (YearTotals | LogbookEntry)[] {
  const snapshotOn = new Map(snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const years = groupBy([...hikes].reverse(), (hike) => yearOf(hike.date));
  return [...years].flatMap(([year, ofYear]) => [
    totalsOf(year, ofYear),
    ...ofYear.map((hike) => ({
      hike,
      snapshot: ROUTES_BY_ID.has(hike.routeId) ? snapshotOn.get(hike.date) : undefined,
    })),
  ]);
}
