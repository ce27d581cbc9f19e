import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Damage } from '../storage/load';
import { NOTHING_SAVED, type SavedData } from '../storage/savedData';

interface SavedState {
  isLoaded: boolean;
  damage: Damage[];
  data: SavedData;
}

const initialState: SavedState = { isLoaded: false, damage: [], data: NOTHING_SAVED };

/** A mirror of storage: it changes only after a read, or a write that succeeded. */
export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    loaded: (_, { payload }: PayloadAction<Omit<SavedState, 'isLoaded'>>) => ({
      ...payload,
      isLoaded: true,
    }),
    written: (state, { payload }: PayloadAction<{ before: SavedData; after: SavedData }>) => ({
      ...state,
      data: payload.after,
    }),
  },
});

export const { loaded, written } = savedSlice.actions;
