import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDeleted } from './lifecycle';

interface CompareState {
  /** At most two, in the order of their columns. */
  routeIds: string[];
  olderColumn: number;
  /** While true, a tap on a row of Routes picks it instead of opening it. */
  isPicking: boolean;
}

const initialState: CompareState = { routeIds: [], olderColumn: 0, isPicking: false };

function place(state: CompareState, routeId: string, column: number) {
  const filled = Math.min(column, state.routeIds.length);
  state.routeIds[filled] = routeId;
  state.olderColumn = 1 - filled;
}

export const compareSlice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    /** A third pick replaces the older of the two. */
    pickToggled(state, { payload: routeId }: PayloadAction<string>) {
      const { routeIds, olderColumn } = state;
      if (routeIds.includes(routeId)) state.routeIds = routeIds.filter((id) => id !== routeId);
      else place(state, routeId, routeIds.length < 2 ? routeIds.length : olderColumn);
    },
    columnSwapped(state, { payload }: PayloadAction<{ routeId: string; column: number }>) {
      if (!state.routeIds.includes(payload.routeId)) place(state, payload.routeId, payload.column);
    },
    pickingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPicking = payload;
    },
    picksCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(allDeleted, () => initialState),
  selectors: {
    selectPicks: (state) => state.routeIds,
    selectIsPicking: (state) => state.isPicking,
  },
});

export const { pickToggled, columnSwapped, pickingChanged, picksCleared } = compareSlice.actions;
export const { selectPicks, selectIsPicking } = compareSlice.selectors;
