import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { editCommitted, plansRemoved } from '../plans/plansSlice';
import { sessionEnded } from '../session/sessionSlice';

export type PlanListKind = 'live' | 'deleted';
export type ListRefreshResult = 'succeeded' | 'failed';

export interface SyncStatus {
  isConnected: boolean;
  isServerReachable: boolean;
  /** A request failed, and the queues wait for the backoff delay. */
  isRetryScheduled: boolean;
  /** Whether the account's stored records have been read. */
  areRecordsLoaded: boolean;
  hasStorageFailure: boolean;
  /** Plans whose latest edit is not on storage yet. */
  unsavedPlanIds: string[];
  listRefreshResults: Record<PlanListKind, ListRefreshResult | null>;
}

const initialState: SyncStatus = {
  isConnected: true,
  isServerReachable: true,
  isRetryScheduled: false,
  areRecordsLoaded: false,
  hasStorageFailure: false,
  unsavedPlanIds: [],
  listRefreshResults: { live: null, deleted: null },
};

type SyncFlags = Omit<SyncStatus, 'unsavedPlanIds' | 'listRefreshResults'>;

function markSaved(state: SyncStatus, planIds: string[]): void {
  state.unsavedPlanIds = state.unsavedPlanIds.filter((planId) => !planIds.includes(planId));
}

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncFlagsChanged(state, action: PayloadAction<Partial<SyncFlags>>) {
      Object.assign(state, action.payload);
    },
    listRefreshSettled(state, { payload }: PayloadAction<{ kind: PlanListKind; result: ListRefreshResult }>) {
      state.listRefreshResults[payload.kind] = payload.result;
    },
    plansSaved(state, { payload: planIds }: PayloadAction<string[]>) {
      markSaved(state, planIds);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(editCommitted, (state, { payload: { planId } }) => {
        if (!state.unsavedPlanIds.includes(planId)) state.unsavedPlanIds.push(planId);
      })
      .addCase(plansRemoved, (state, { payload: planIds }) => markSaved(state, planIds))
      .addCase(sessionEnded, (state) => ({ ...initialState, isConnected: state.isConnected })),
  selectors: {
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
    selectHasStorageFailure: (state) => state.hasStorageFailure,
  },
});

export const syncReducer = syncSlice.reducer;
export const { listRefreshSettled, plansSaved, syncFlagsChanged } = syncSlice.actions;
export const { selectHasStorageFailure, selectIsOnline } = syncSlice.selectors;
