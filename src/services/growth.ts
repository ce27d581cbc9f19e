import { ROUTES_BY_ID } from './catalogue';
import type { IsoDate } from './dates';
import {
  NO_EXPERIENCE,
  computeValues,
  haveSameValues,
  addHike,
  type Experience,
} from './experience';
import { oldestFirst, type Hike } from './hike';
import { levelOf } from './level';
import type { Values } from './points';
import type { Route } from './route';
import { computeScores } from './score';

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

export function computeStanding(experience: Experience): Standing {
  const values = computeValues(experience);
  const { stamina, technique, altitude } = values;
  return { stamina, technique, altitude, level: levelOf(values) };
}

function createSnapshots(experienceByDate: ReadonlyMap<IsoDate, Experience>): Snapshot[] {
  const snapshots: Snapshot[] = [];
  let previousExperience: Experience = NO_EXPERIENCE;
  let standing = computeStanding(previousExperience);

  experienceByDate.forEach((experience, date) => {
    // In a long log, most dates change no value.
    if (!haveSameValues(experience, previousExperience)) standing = computeStanding(experience);
    previousExperience = experience;
    const { stamina, technique, altitude, level } = standing;
    snapshots.push({ date, stamina, technique, altitude, level });
  });
  return snapshots;
}

/** Computes the whole history in one pass over `log`. The current values are its final state. */
export function computeGrowth(log: readonly Hike[], routesById = ROUTES_BY_ID): Growth {
  const hikes = [...log].sort(oldestFirst);
  const firstSummits = new Map<string, IsoDate>();
  const experienceByDate = new Map<IsoDate, Experience>();
  let experience: Experience<ScoredHike> = NO_EXPERIENCE;

  for (const hike of hikes) {
    const route = routesById.get(hike.routeId);
    if (!route) continue;
    experience = addHike(experience, { hike, route, scores: computeScores(route, hike) });
    experienceByDate.set(hike.date, experience);
    if (hike.outcome === 'summit' && !firstSummits.has(route.id)) {
      firstSummits.set(route.id, hike.date);
    }
  }

  const snapshots = createSnapshots(experienceByDate);
  return { hikes, snapshots, current: computeStanding(experience), experience, firstSummits };
}
