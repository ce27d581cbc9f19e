import type { Hike } from '../services/hike';
import { findNewFavorites, findNewHikes, findNewSettings } from '../services/transfer/merge';
import type { ParseResult } from '../services/transfer/parseResult';
import { change, type SaveResult } from './change';
import { changeHikes, changeSettings } from './edits';
import type { AppThunk } from './store';

const addHikes = (hikes: readonly Hike[]) =>
  changeHikes((stored) => [...stored, ...findNewHikes(stored, hikes)]);

const addFavorites = (files: readonly ParseResult[]) =>
  change('favorites', (favorites) => ({
    ...favorites,
    readable: [...favorites.readable, ...findNewFavorites(favorites.readable, files)],
  }));

/** Adds `hikes` in one write, then the favourites and settings of any backups in `files`. */
export const importData =
  (hikes: readonly Hike[], files: readonly ParseResult[]): AppThunk<SaveResult> =>
  async (dispatch) => {
    const writes: AppThunk<SaveResult>[] = [];
    // Hikes are written first, so that exceeding the storage limit changes nothing.
    if (hikes.length > 0) writes.push(addHikes(hikes));
    if (files.some((file) => file.favorites?.length)) writes.push(addFavorites(files));
    if (files.some((file) => file.settings)) {
      writes.push(changeSettings((stored) => findNewSettings(stored, files)));
    }

    for (const [index, write] of writes.entries()) {
      const result = await dispatch(write);
      if (result !== 'saved') return index === 0 ? result : 'partly';
    }
    return 'saved';
  };
