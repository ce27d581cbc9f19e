import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { Hike } from '../services/hike';
import { whatChanged } from '../services/whatChanged';
import { allDeleted } from './lifecycle';
import { written } from './savedSlice';
import { growthOfLog, selectGrowth } from './selectors';

const initialState: { logBefore: readonly Hike[] | null } = { logBefore: null };

/** The log as it was before its latest change, until the hiker has seen what that did. */
export const lastChangeSlice = createSlice({
  name: 'lastChange',
  initialState,
  reducers: { changeDismissed: () => initialState },
  extraReducers: (builder) =>
    builder
      .addCase(written, (state, { payload: { before, after } }) =>
        before.hikes === after.hikes ? state : { logBefore: before.hikes.readable },
      )
      .addCase(allDeleted, () => initialState),
});

export const { changeDismissed } = lastChangeSlice.actions;

export const selectLastChange = createSelector(
  [lastChangeSlice.selectSlice, selectGrowth],
  ({ logBefore }, growth) => logBefore && whatChanged(growthOfLog(logBefore), growth),
);
