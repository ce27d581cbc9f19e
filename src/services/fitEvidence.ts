import { weakMapMemoize } from 'reselect';
import { getRoute } from './catalogue';
import { yearsBefore, type IsoDate } from './dates';
import { TOP_HIKES } from './experience';
import { fitOf, FITS } from './fit';
import { computeGrowth, type Growth } from './growth';
import type { Values } from './points';
import type { Route } from './route';

export const RECENT_YEAR_COUNT = 3;

type FitCaveat = 'fewHikes' | 'newGrade' | 'retreats' | 'oldHikes';

const computeValuesWithoutRetreats = weakMapMemoize(
  ({ hikes }: Growth) => computeGrowth(hikes.filter((hike) => hike.outcome === 'summit')).current,
);

const computeValuesSince = weakMapMemoize(
  ({ hikes }: Growth, startDate: IsoDate) =>
    computeGrowth(hikes.filter((hike) => hike.date >= startDate)).current,
);

/** A summit of a harder grade also counts as experience of `route.grade`. */
const hasSummitedGrade = ({ firstSummits }: Growth, route: Route) =>
  [...firstSummits.keys()].some((routeId) => getRoute(routeId).grade >= route.grade);

/** Returns the first reason why a suitable or stretch fit of `route` is weakly supported, if any. */
export function findFitCaveat(growth: Growth, route: Route, today: IsoDate): FitCaveat | undefined {
  const fit = fitOf(growth.current, route);
  if (fit === 'challenging') return undefined;
  const isFitWorse = (values: Values) => FITS.indexOf(fitOf(values, route)) > FITS.indexOf(fit);

  if (growth.experience.hikeCount < TOP_HIKES) return 'fewHikes';
  if (isFitWorse(computeValuesWithoutRetreats(growth))) return 'retreats';
  if (isFitWorse(computeValuesSince(growth, yearsBefore(today, RECENT_YEAR_COUNT))))
    return 'oldHikes';
  if (!hasSummitedGrade(growth, route)) return 'newGrade';
  return undefined;
}
