import { pointAt, type Route } from './route';

/**
 * Heights along the whole trip. The sketch holds only the way out of an out-and-back route and cuts
 * corners, so it is mirrored, then stretched to the route's real distance.
 */
export function heightProfileOf(route: Route) {
  const isMirrored = route.shape === 'outAndBack';
  const sketchKm = pointAt(route, route.path.length - 1).km * (isMirrored ? 2 : 1);
  const placeOf = (index: number) => {
    const { km, heightM } = pointAt(route, index);
    return { km: (km / sketchKm) * route.distanceKm, heightM };
  };

  const wayOut = route.path.map((_, index) => placeOf(index));
  const wayBack = isMirrored ? wayOut.slice(0, -1).reverse() : [];
  return {
    points: [
      ...wayOut,
      ...wayBack.map(({ km, heightM }) => ({ km: route.distanceKm - km, heightM })),
    ],
    keyPoints: route.keyPoints.map((point) => ({ ...point, ...placeOf(point.index) })),
    lowestM: Math.min(...route.heightsM),
    highestM: Math.max(...route.heightsM),
  };
}
