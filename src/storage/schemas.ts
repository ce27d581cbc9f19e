import * as v from 'valibot';
import { isRealDate } from '../services/dates';
import type { Favorite } from '../services/favorites';
import { FITS } from '../services/fit';
import { FEELINGS, OUTCOMES, TRIP_TYPES, type Hike } from '../services/hike';
import { FIRST_LEVEL, TOP_LEVEL } from '../services/level';
import { REGIONS } from '../services/route';
import { NO_FILTERS, SORT_DIRECTIONS, SORT_KEYS } from '../services/routeList';
import { DEFAULT_SETTINGS, LANGUAGE_CHOICES, MAP_VIEWS, type Settings } from '../services/settings';

const id = v.pipe(v.string(), v.nonEmpty());

const hike = v.object({
  id,
  routeId: id,
  date: v.pipe(v.string(), v.check(isRealDate)),
  outcome: v.picklist(OUTCOMES),
  tripType: v.picklist(TRIP_TYPES),
  snow: v.boolean(),
  feeling: v.picklist(FEELINGS),
  note: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  importKey: v.optional(v.string()),
});

const favorite = v.object({ routeId: id, addedAt: v.string() });

// Records are checked, not rebuilt, so fields from a later version survive a rewrite.
export const isHike = (record: unknown): record is Hike => v.is(hike, record);
export const isFavorite = (record: unknown): record is Favorite => v.is(favorite, record);

/** Returns the name of the first field of `record` that is missing or invalid. */
export function findInvalidHikeField(record: unknown): string | undefined {
  const [issue] = v.safeParse(hike, record).issues ?? [];
  return (issue && v.getDotPath(issue)) ?? undefined;
}

const level = v.pipe(v.number(), v.integer(), v.minValue(FIRST_LEVEL), v.maxValue(TOP_LEVEL));

const filters = v.looseObject({
  regions: v.fallback(v.array(v.picklist(REGIONS)), NO_FILTERS.regions),
  fits: v.fallback(v.array(v.picklist(FITS)), NO_FILTERS.fits),
  minLevel: v.fallback(level, NO_FILTERS.minLevel),
  maxLevel: v.fallback(level, NO_FILTERS.maxLevel),
  favoritesOnly: v.fallback(v.boolean(), NO_FILTERS.favoritesOnly),
  notSummited: v.fallback(v.boolean(), NO_FILTERS.notSummited),
});

const sort = v.looseObject({ key: v.picklist(SORT_KEYS), dir: v.picklist(SORT_DIRECTIONS) });
const { formulaVersion } = DEFAULT_SETTINGS;

const settings = v.looseObject({
  onboardingDone: v.fallback(v.boolean(), DEFAULT_SETTINGS.onboardingDone),
  sort: v.fallback(sort, { ...DEFAULT_SETTINGS.sort }),
  filters: v.fallback(filters, { ...NO_FILTERS }),
  // Values are recomputed at every launch, so the formula in use is always the current one.
  formulaVersion: v.fallback(v.literal(formulaVersion), formulaVersion),
  language: v.fallback(v.picklist(LANGUAGE_CHOICES), DEFAULT_SETTINGS.language),
  mapView: v.fallback(v.picklist(MAP_VIEWS), DEFAULT_SETTINGS.mapView),
  goalRouteId: v.fallback(v.nullable(id), DEFAULT_SETTINGS.goalRouteId),
  lastBackupAt: v.fallback(
    v.nullable(v.pipe(v.string(), v.isoTimestamp())),
    DEFAULT_SETTINGS.lastBackupAt,
  ),
});

/** A missing or unreadable field takes its default. */
export const settingsFrom = (value: unknown): Settings =>
  v.is(settings, value) && !Array.isArray(value) ? v.parse(settings, value) : DEFAULT_SETTINGS;
