import { createAction } from '@reduxjs/toolkit';
import { load } from '../storage/load';
import type { StorageKey } from '../storage/repository';
import { NOTHING_SAVED } from '../storage/savedData';
import type { SaveResult } from './change';
import { loaded, written } from './savedSlice';
import type { AppThunk } from './store';

export const allDeleted = createAction('allDeleted');

export const loadSavedData =
  (): AppThunk<void> =>
  (dispatch, _, { repository, inTurn }) =>
    inTurn(async () => {
      dispatch(loaded(await load(repository)));
    });

/** iOS can't remove several keys at once, so each goes alone and the screen follows each. */
const remove =
  (keys: StorageKey[]): AppThunk<SaveResult> =>
  (dispatch, getState, { repository, inTurn }) =>
    inTurn(async () => {
      for (const key of keys) {
        try {
          await repository.write(key, null);
        } catch {
          return key === keys[0] ? 'failed' : 'partly';
        }
        const before = getState().saved.data;
        dispatch(written({ before, after: { ...before, [key]: NOTHING_SAVED[key] } }));
      }
      dispatch(allDeleted());
      return 'saved';
    });

// Hikes go last, so that a deletion that fails halfway keeps what matters most.
export const deleteAllData = () => remove(['favorites', 'settings', 'hikes']);

/** Gives up on what can't be read, and keeps the rest. */
export const startOver = (): AppThunk<SaveResult> => async (dispatch, getState) => {
  const result = await dispatch(remove(getState().saved.damage.map(({ key }) => key)));
  await dispatch(loadSavedData());
  return result;
};
