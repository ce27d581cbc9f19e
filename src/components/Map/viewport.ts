import { computeExtent } from '../../services/extent';
import { clamp } from '../../services/numbers';
import type { LatLng } from '../../services/route';
import type { Point, Size } from '../Common/Drawing/geometry';

export const MOST_ZOOM = 16;

const MARGIN = 30;
const SCALE_STEPS_M = [5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5];
const LONGEST_SCALE_BAR = 80;

/** The zoom, and the point in the middle of the frame, in metres east and south of the route's. */
interface Viewport extends Point {
  zoom: number;
}

export const WHOLE_ROUTE: Viewport = { zoom: 1, x: 0, y: 0 };

/** How a route lies in a frame: in true proportions, with north at the top. */
export function fitToFrame(path: readonly LatLng[], frame: Size) {
  const extent = computeExtent(path);
  const fittedScale = Math.min(
    Math.max(frame.width - 2 * MARGIN, 1) / extent.widthM,
    Math.max(frame.height - 2 * MARGIN, 1) / extent.heightM,
  );
  const scaleAt = ({ zoom }: Viewport) => fittedScale * zoom;

  /** Moves by so many points, but never so far that the route's extent leaves the frame. */
  function moved(viewport: Viewport, by: Point): Viewport {
    const scale = scaleAt(viewport);
    const within = (metres: number, side: number, extentM: number) => {
      const reach = Math.min(side / fittedScale - side / scale, extentM) / 2;
      return clamp(metres, -reach, reach);
    };
    return {
      zoom: viewport.zoom,
      x: within(viewport.x + by.x / scale, frame.width, extent.widthM),
      y: within(viewport.y + by.y / scale, frame.height, extent.heightM),
    };
  }

  /** Zooms so that whatever lies under `focus` stays there. */
  function zoomed(viewport: Viewport, factor: number, focus: Point): Viewport {
    const zoom = clamp(viewport.zoom * factor, 1, MOST_ZOOM);
    const drift = zoom / viewport.zoom - 1;
    return moved(
      { ...viewport, zoom },
      { x: (focus.x - frame.width / 2) * drift, y: (focus.y - frame.height / 2) * drift },
    );
  }

  function toScreen(viewport: Viewport, position: LatLng): Point {
    const { east, north } = extent.projectPosition(position);
    return {
      x: frame.width / 2 + (east - viewport.x) * scaleAt(viewport),
      y: frame.height / 2 + (-north - viewport.y) * scaleAt(viewport),
    };
  }

  /** A round distance for the scale bar. A square of the grid is half of it. */
  function gridAt(viewport: Viewport) {
    const scale = scaleAt(viewport);
    const metres = SCALE_STEPS_M.find((step) => step * scale <= LONGEST_SCALE_BAR) ?? 1;
    const square = (metres * scale) / 2;
    const origin = toScreen(viewport, extent.centre);
    const lines = (start: number, side: number) =>
      Array.from({ length: Math.ceil(side / square) + 1 }, (_, index) =>
        Math.round((start % square) + index * square),
      );
    return {
      metres,
      length: metres * scale,
      path: [
        ...lines(origin.x, frame.width).map((x) => `M${x} 0V${frame.height}`),
        ...lines(origin.y, frame.height).map((y) => `M0 ${y}H${frame.width}`),
      ].join(''),
    };
  }

  /** The buttons zoom in on this, as the middle of a loop is empty ground. */
  function nearestToMiddle(line: readonly Point[]): Point {
    const offCentre = ({ x, y }: Point) => Math.hypot(x - frame.width / 2, y - frame.height / 2);
    return line.reduce((nearest, point) =>
      offCentre(point) < offCentre(nearest) ? point : nearest,
    );
  }

  return { moved, zoomed, nearestToMiddle, toScreen, gridAt };
}
