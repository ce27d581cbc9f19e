import { ROUTES } from './catalogue';
import { fitOf, smallestGap, type Fit } from './fit';
import type { Growth } from './growth';
import { demandOf } from './requirements';
import type { Route } from './route';

const MOST_SUGGESTIONS = 3;

/**
 * The smallest new stretches come first, as they add the most for the least risk.
 * Sorting is stable, so remaining ties keep the catalogue's order.
 */
export function suggestionsOf({ current, firstSummits }: Growth, routes = ROUTES): Route[] {
  const withFit = (fit: Fit) => routes.filter((route) => fitOf(current, route) === fit);
  const summited = (route: Route) => Number(firstSummits.has(route.id));

  const stretches = withFit('stretch')
    .filter((route) => !summited(route))
    .sort((a, b) => smallestGap(current, b) - smallestGap(current, a) || demandOf(a) - demandOf(b));
  const best = stretches.length
    ? stretches
    : withFit('suitable').sort((a, b) => b.routeLv - a.routeLv || summited(a) - summited(b));
  return best.slice(0, MOST_SUGGESTIONS);
}
