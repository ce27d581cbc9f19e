import type { Favorite } from '../services/favorites';
import type { Hike } from '../services/hike';
import { DEFAULT_SETTINGS, type Settings } from '../services/settings';
import { NO_RECORDS, type Records } from './records';

export interface SavedData {
  hikes: Records<Hike>;
  favorites: Records<Favorite>;
  settings: Settings;
}

export const NOTHING_SAVED: SavedData = {
  hikes: NO_RECORDS,
  favorites: NO_RECORDS,
  settings: DEFAULT_SETTINGS,
};
