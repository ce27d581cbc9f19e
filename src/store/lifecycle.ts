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

export const deleteAllData = (): AppThunk<SaveResult> => async (dispatch, getState) => {
  // On iOS, any write after a failed read also drops the key that failed to load.
  if (getState().saved.damage.length > 0) return 'failed';
  // `hikes` is removed last, so that a partial failure keeps the most valuable data.
  return dispatch(remove(['favorites', 'settings', 'hikes']));
};

/** Gives up on what can't be read, and keeps the rest. */
export const startOver = (): AppThunk<SaveResult> => async (dispatch, getState) => {
  const result = await dispatch(remove(getState().saved.damage.map(({ key }) => key)));
  await dispatch(loadSavedData());
  return result;
};
