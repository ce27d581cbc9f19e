import * as v from 'valibot';
import { favoritesFrom, hikesFrom } from './records';
import type { Repository } from './repository';
import { NOTHING_SAVED, type SavedData } from './savedData';
import { settingsFrom } from './schemas';

/** A collection that failed to load. It has no text when the read itself failed. */
export interface Damage {
  key: 'hikes' | 'favorites';
  text: string | null;
}

async function readList(repository: Repository, key: Damage['key']) {
  let text: string | null = null;
  try {
    text = await repository.read(key);
    return { records: v.parse(v.array(v.unknown()), JSON.parse(text ?? '[]')), damage: [] };
  } catch {
    return { records: [], damage: [{ key, text }] };
  }
}

async function readSettings(repository: Repository) {
  try {
    return settingsFrom(JSON.parse((await repository.read('settings')) ?? '{}'));
  } catch {
    return NOTHING_SAVED.settings;
  }
}

export async function load(repository: Repository): Promise<{ data: SavedData; damage: Damage[] }> {
  // Hikes go first: iOS reports a fault in its index only to the first read after launch.
  const [hikes, favorites, settings] = await Promise.all([
    readList(repository, 'hikes'),
    readList(repository, 'favorites'),
    readSettings(repository),
  ]);
  return {
    data: {
      hikes: hikesFrom(hikes.records),
      favorites: favoritesFrom(favorites.records),
      settings,
    },
    damage: [...hikes.damage, ...favorites.damage],
  };
}
