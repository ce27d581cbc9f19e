export type RouteAmbiguity =
  'severalRoutes' | 'hardRoute' | 'otherCourse' | 'otherTrail' | 'turnedBack';

/** The result of matching a route name or a track against the catalogue. */
export interface RouteMatch {
  /** Candidates, most likely first. */
  routeIds: string[];
  ambiguity?: RouteAmbiguity;
}

/** Returns the only element of `routeIds`, or an empty string if there are none or several. */
export function getUniqueRouteId(routeIds: readonly string[]): string {
  return routeIds.length === 1 ? (routeIds[0] ?? '') : '';
}
