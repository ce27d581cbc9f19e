import { FORMULA_VERSION } from './experience';
import { NO_FILTERS, type Filters, type Sort } from './routeList';

export const LANGUAGE_CHOICES = ['system', 'en', 'ja'] as const;
export const MAP_VIEWS = ['map', 'sketch'] as const;

export interface Settings {
  onboardingDone: boolean;
  sort: Sort;
  filters: Filters;
  formulaVersion: number;
  language: (typeof LANGUAGE_CHOICES)[number];
  mapView: (typeof MAP_VIEWS)[number];
  goalRouteId: string | null;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  sort: { key: 'routeLv', dir: 'asc' },
  filters: NO_FILTERS,
  formulaVersion: FORMULA_VERSION,
  language: 'system',
  mapView: 'map',
  goalRouteId: null,
  lastBackupAt: null,
};
