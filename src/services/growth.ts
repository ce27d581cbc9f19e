import { ROUTES_BY_ID } from './catalogue';
import type { IsoDate } from './dates';
import { NO_EXPERIENCE, valuesOf, withHike, type Experience } from './experience';
import { oldestFirst, type Hike } from './hike';
import { levelOf } from './level';
import type { Values } from './points';
import type { Route } from './route';
import { scoresOf } from './score';

export interface ScoredHike {
  hike: Hike;
  route: Route;
  scores: Values;
}

export interface Standing extends Values {
  level: number;
}

export interface Snapshot extends Standing {
  date: IsoDate;
}

export interface Growth {
  /** Every hike, oldest first, those on unknown routes included. */
  hikes: readonly Hike[];
  snapshots: readonly Snapshot[];
  current: Standing;
  experience: Experience<ScoredHike>;
  /** The date of each route's first summit, oldest first. */
  firstSummits: ReadonlyMap<string, IsoDate>;
}

export function standingOf(experience: Experience): Standing {
  const values = valuesOf(experience);
  return Object.assign(values, { level: levelOf(values) });
}

/** The whole history in one pass over the log. The current values are its last step. */
export function growthOf(log: readonly Hike[], routesById = ROUTES_BY_ID): Growth {
  const hikes = [...log].sort(oldestFirst);
  const firstSummits = new Map<string, IsoDate>();
  const atEndOfDay = new Map<IsoDate, Experience>();
  let experience: Experience<ScoredHike> = NO_EXPERIENCE;

  for (const hike of hikes) {
    const route = routesById.get(hike.routeId);
    if (!route) continue;
    experience = withHike(experience, { hike, route, scores: scoresOf(route, hike) });
    atEndOfDay.set(hike.date, experience);
    if (hike.outcome === 'summit' && !firstSummits.has(route.id)) {
      firstSummits.set(route.id, hike.date);
    }
  }

  const snapshots: Snapshot[] = [];
  atEndOfDay.forEach((gained, date) => snapshots.push(Object.assign(standingOf(gained), { date })));
  return { hikes, snapshots, current: standingOf(experience), experience, firstSummits };
}
