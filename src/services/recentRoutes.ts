import { ROUTES } from './catalogue';
import type { Hike } from './hike';
import type { Route } from './route';

const MOST_RECENT_ROUTES = 5;

/** By when they were entered, not hiked: someone typing in an old year repeats its routes. */
export function recentRoutesOf(hikes: readonly Hike[]): Route[] {
  const lastUsed = new Map<string, string>();
  const usedAt = (routeId: string) => lastUsed.get(routeId) ?? '';
  for (const { routeId, updatedAt, date } of hikes) {
    if (updatedAt + date > usedAt(routeId)) lastUsed.set(routeId, updatedAt + date);
  }
  return ROUTES.filter(({ id }) => usedAt(id))
    .sort((a, b) => (usedAt(a.id) > usedAt(b.id) ? -1 : 1))
    .slice(0, MOST_RECENT_ROUTES);
}
