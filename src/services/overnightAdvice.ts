import { routeConstantOf } from './requirements';
import type { Route } from './route';

// 30 is the threshold of the prefectures' grading tables, so it applies to their figures only.
const MAX_DAY_TRIP_CONSTANT = { published: 30, measured: 40 };

export function isOvernightAdvised(route: Route): boolean {
  const source = route.figuresFrom === 'measured' ? 'measured' : 'published';
  return routeConstantOf(route) > MAX_DAY_TRIP_CONSTANT[source];
}
