import { withSummit } from './experience';
import { computeStanding, type Growth, type Standing } from './growth';
import type { Route } from './route';

/** Returns the level and values after a summit of `route` as a snow-free day trip. */
export const predictStanding = ({ experience }: Growth, route: Route): Standing =>
  computeStanding(withSummit(experience, route));
