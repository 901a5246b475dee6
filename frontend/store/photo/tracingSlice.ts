import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tracing } from '@/domain/photo';

import { plansRemoved } from '../plans/plansSlice';
import { sessionEnded } from '../session/sessionSlice';

/** The tracing layers that were loaded in this session, by plan id. */
export type TracingState = Partial<Record<string, Tracing>>;

const initialState: TracingState = {};

const tracingSlice = createSlice({
  name: 'tracing',
  initialState,
  reducers: {
    tracingReceived: (state, { payload }: PayloadAction<{ planId: string; tracing: Tracing }>) => ({
      ...state,
      [payload.planId]: payload.tracing,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(plansRemoved, (state, { payload: planIds }) => {
        for (const planId of planIds) delete state[planId];
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectTracing: (state, planId: string) => state[planId],
  },
});

export const tracingReducer = tracingSlice.reducer;
export const { tracingReceived } = tracingSlice.actions;
export const { selectTracing } = tracingSlice.selectors;
