import bundled from '../../assets/routes.json';
import { fullName, type Named, type Route } from './route';

// JSON has no tuples or unions. The catalogue test holds the file to this type.
export const ROUTES = bundled as unknown as readonly Route[];

export const ROUTES_BY_ID: ReadonlyMap<string, Route> = new Map(
  ROUTES.map((route) => [route.id, route]),
);

/** For ids that came from the catalogue. A hike's route may be unknown: use ROUTES_BY_ID. */
export function getRoute(id: string): Route {
  const route = ROUTES_BY_ID.get(id);
  if (!route) throw new RangeError(`No route has the id ${id}`);
  return route;
}

/** Returns the mountain name, plus the course name if another route has the same mountain. */
export function getUniqueName(route: Route, language: keyof Named): string {
  const isShared = ROUTES.some(
    (other) => other !== route && other.mountain.en === route.mountain.en,
  );
  return isShared ? fullName(route, language) : route.mountain[language];
}
