import { yieldToEventLoop } from '../services/timeSlicing';
import type { StorageKey } from '../storage/repository';
import { saveValue, StorageFullError } from '../storage/save';
import type { SavedData } from '../storage/savedData';
import { written } from './savedSlice';
import type { AppThunk } from './store';

export type SaveResult = 'saved' | 'failed' | 'full' | 'partly';

/** The one way to change saved data: wait for earlier writes, write, and only then show it. */
export const change =
  <Key extends StorageKey>(
    key: Key,
    update: (current: SavedData[Key]) => SavedData[Key],
  ): AppThunk<SaveResult> =>
  (dispatch, getState, { repository, inTurn }) =>
    inTurn(async () => {
      // Serialising a long log is slow, so the feedback to the tap is painted first.
      if (key === 'hikes') await yieldToEventLoop();

      const { isLoaded, damage, data: before } = getState().saved;
      // What failed to load looks empty here, and writing that would erase it.
      if (!isLoaded || damage.length) return 'failed';

      const after = { ...before, [key]: update(before[key]) };
      try {
        await saveValue(repository, key, before, after);
      } catch (error) {
        return error instanceof StorageFullError ? 'full' : 'failed';
      }
      dispatch(written({ before, after }));
      return 'saved';
    });
