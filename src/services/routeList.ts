import { ROUTES } from './catalogue';
import { fitOf, type Fit } from './fit';
import type { Growth } from './growth';
import { FIRST_LEVEL, TOP_LEVEL } from './level';
import type { Region, Route } from './route';

export const SORT_KEYS = [
  'routeLv',
  'distanceKm',
  'ascentM',
  'estTimeMin',
  'maxAltitudeM',
] as const;
export const SORT_DIRECTIONS = ['asc', 'desc'] as const;

export interface Sort {
  key: (typeof SORT_KEYS)[number];
  dir: (typeof SORT_DIRECTIONS)[number];
}

/** An empty list of regions or fits lets all through. */
export interface Filters {
  regions: Region[];
  fits: Fit[];
  minLevel: number;
  maxLevel: number;
  favoritesOnly: boolean;
  notSummited: boolean;
}

export const NO_FILTERS: Filters = {
  regions: [],
  fits: [],
  minLevel: FIRST_LEVEL,
  maxLevel: TOP_LEVEL,
  favoritesOnly: false,
  notSummited: false,
};

export const limitsLevel = ({ minLevel, maxLevel }: Filters) =>
  minLevel > FIRST_LEVEL || maxLevel < TOP_LEVEL;

export const isFiltering = (filters: Filters) =>
  filters.regions.length + filters.fits.length > 0 ||
  limitsLevel(filters) ||
  filters.favoritesOnly ||
  filters.notSummited;

const allows = <T>(chosen: T[], value: T) => !chosen.length || chosen.includes(value);

export function filterRoutes(filters: Filters, growth: Growth, favoriteIds: ReadonlySet<string>) {
  return ROUTES.filter(
    (route) =>
      allows(filters.regions, route.region) &&
      allows(filters.fits, fitOf(growth.current, route)) &&
      route.routeLv >= filters.minLevel &&
      route.routeLv <= filters.maxLevel &&
      (!filters.favoritesOnly || favoriteIds.has(route.id)) &&
      !(filters.notSummited && growth.firstSummits.has(route.id)),
  );
}

export const sortRoutes = (routes: readonly Route[], { key, dir }: Sort) =>
  [...routes].sort((a, b) => (dir === 'asc' ? a[key] - b[key] : b[key] - a[key]));
