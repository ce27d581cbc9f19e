import type { Favorite } from '../favorites';
import type { Hike } from '../hike';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import type { ParseResult } from './parseResult';

// An import only adds data. No function here removes or replaces a stored value.

function filterNewItems<T>(
  stored: readonly T[],
  imported: readonly T[],
  getKey: (item: T) => string,
) {
  const knownKeys = new Set(stored.map(getKey));
  const newItems: T[] = [];
  for (const item of imported) {
    if (knownKeys.has(getKey(item))) continue;
    knownKeys.add(getKey(item));
    newItems.push(item);
  }
  return newItems;
}

export const findNewHikes = (stored: readonly Hike[], imported: readonly Hike[]) =>
  filterNewItems(stored, imported, (hike) => hike.id);

export function findNewFavorites(stored: readonly Favorite[], files: readonly ParseResult[]) {
  const imported = files.flatMap((file) => file.favorites ?? []);
  return filterNewItems(stored, imported, (favorite) => favorite.routeId);
}

function listNonDefaultEntries(settings: Settings) {
  const defaults = new Map(Object.entries(DEFAULT_SETTINGS));
  return Object.entries(settings).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults.get(name)),
  );
}

/** Returns the settings in `files` whose `stored` value is still the default. */
export function findNewSettings(
  stored: Settings,
  files: readonly ParseResult[],
): Partial<Settings> {
  const userSettings = new Map(listNonDefaultEntries(stored));
  const importedEntries = files.flatMap((file) =>
    listNonDefaultEntries(file.settings ?? DEFAULT_SETTINGS),
  );
  return Object.fromEntries(importedEntries.filter(([name]) => !userSettings.has(name)));
}
