import CheapRuler from 'cheap-ruler';
import type { LatLng } from './route';

/** The ground that a line covers. Over the size of a hike the earth can be taken as flat. */
export function extentOf(path: readonly LatLng[]) {
  const rangeOf = (degrees: number[]) => [Math.min(...degrees), Math.max(...degrees)] as const;
  const [south, north] = rangeOf(path.map(([lat]) => lat));
  const [west, east] = rangeOf(path.map(([, lng]) => lng));
  const centre: LatLng = [(south + north) / 2, (west + east) / 2];

  const ruler = new CheapRuler(centre[0], 'meters');
  const perDegreeEast = ruler.distance([0, 0], [1, 0]);
  const perDegreeNorth = ruler.distance([0, 0], [0, 1]);

  return {
    centre,
    // Never zero, as maps divide by these.
    widthM: Math.max((east - west) * perDegreeEast, 1),
    heightM: Math.max((north - south) * perDegreeNorth, 1),
    /** Metres from the centre. */
    offsetOf: (position: LatLng) => ({
      east: (position[1] - centre[1]) * perDegreeEast,
      north: (position[0] - centre[0]) * perDegreeNorth,
    }),
  };
}
