import CheapRuler from 'cheap-ruler';
import type { LatLng } from './route';

/** Planar coordinates in metres, relative to the centre of an extent. */
export interface Offset {
  east: number;
  north: number;
}

interface Extent {
  centre: LatLng;
  widthM: number;
  heightM: number;
  projectPosition(position: LatLng): Offset;
}

/** Returns the bounding box of `path`, with a flat projection that is accurate at hiking scale. */
export function computeExtent(path: readonly LatLng[]): Extent {
  let south = Infinity;
  let north = -Infinity;
  let west = Infinity;
  let east = -Infinity;
  for (const position of path) {
    south = Math.min(south, position[0]);
    north = Math.max(north, position[0]);
    west = Math.min(west, position[1]);
    east = Math.max(east, position[1]);
  }
  const centre: LatLng = [(south + north) / 2, (west + east) / 2];

  const ruler = new CheapRuler(centre[0], 'meters');
  const metresPerDegreeEast = ruler.distance([0, 0], [1, 0]);
  const metresPerDegreeNorth = ruler.distance([0, 0], [0, 1]);

  return {
    centre,
    // At least 1, because callers divide by widthM and heightM.
    widthM: Math.max((east - west) * metresPerDegreeEast, 1),
    heightM: Math.max((north - south) * metresPerDegreeNorth, 1),
    projectPosition: (position) => ({
      east: (position[1] - centre[1]) * metresPerDegreeEast,
      north: (position[0] - centre[0]) * metresPerDegreeNorth,
    }),
  };
}

export function areExtentsNear(first: Extent, second: Extent, marginM: number): boolean {
  const { east, north } = second.projectPosition(first.centre);
  return (
    Math.abs(east) <= (first.widthM + second.widthM) / 2 + marginM &&
    Math.abs(north) <= (first.heightM + second.heightM) / 2 + marginM
  );
}
