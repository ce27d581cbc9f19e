import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Repository } from '../storage/repository';
import { compareSlice } from './compareSlice';
import { lastChangeSlice } from './lastChangeSlice';
import { savedSlice } from './savedSlice';

const reducer = combineSlices(savedSlice, compareSlice, lastChangeSlice);

interface Storage {
  repository: Repository;
  /** Runs a task once all earlier ones have ended, so that no write is based on stale data. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
}

export function createStore(repository: Repository) {
  let lastTurn: Promise<unknown> = Promise.resolve();
  const storage: Storage = { repository, inTurn: (task) => (lastTurn = lastTurn.then(task, task)) };

  return configureStore({
    reducer,
    middleware: (defaults) =>
      // The two development checks walk every hike on every action.
      defaults({
        thunk: { extraArgument: storage },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<T> = ThunkAction<Promise<T>, AppState, Storage, UnknownAction>;
