import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BillingStatus, Capabilities } from '@/types/billing';

import { sessionEnded } from '../session/sessionSlice';

export interface BillingState {
  /** The last status that the server sent. It holds while offline, past `periodEnd` too. */
  status: BillingStatus | null;
}

const initialState: BillingState = { status: null };

const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    billingStatusReceived(state, action: PayloadAction<BillingStatus>) {
      state.status = action.payload;
    },
    cachedBillingStatusLoaded(state, action: PayloadAction<BillingStatus | null>) {
      state.status ??= action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectBillingStatus: (state) => state.status,
    selectCapabilities: (state): Capabilities | null => state.status?.capabilities ?? null,
  },
});

export const billingReducer = billingSlice.reducer;
export const { billingStatusReceived, cachedBillingStatusLoaded } = billingSlice.actions;
export const { selectBillingStatus, selectCapabilities } = billingSlice.selectors;
