import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/types/account';
import type { Units } from '@/types/plan';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';
export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** A choice of units that the server has not acknowledged. It takes precedence over `user.units`. */
  pendingUnits: Units | null;
  /** Why the previous session ended, for Welcome to explain. */
  lastEnd: { reason: SessionEndReason; email: string } | null;
}

const initialState: SessionState = { status: 'restoring', user: null, pendingUnits: null, lastEnd: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionNotFound(state) {
      state.status = 'signedOut';
    },
    sessionStarted(_state, action: PayloadAction<{ user: User; pendingUnits?: Units | null }>) {
      const { user, pendingUnits = null } = action.payload;
      return { status: 'signedIn', user, pendingUnits, lastEnd: null };
    },
    sessionEnded(state, action: PayloadAction<{ userId: string; reason: SessionEndReason }>) {
      const lastEnd = state.user && { reason: action.payload.reason, email: state.user.email };
      return { status: 'signedOut', user: null, pendingUnits: null, lastEnd };
    },
    unitsChanged(state, action: PayloadAction<Units>) {
      state.pendingUnits = action.payload;
    },
    /** Starts a background exchange of the account with the server. */
    accountSyncRequested() {},
    userReceived(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id !== user.id) return;
      state.user = user;
      if (state.pendingUnits === user.units) state.pendingUnits = null;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUser: (state) => state.user,
    selectUnits: (state): Units => state.pendingUnits ?? state.user?.units ?? 'metric',
    selectLastSessionEnd: (state) => state.lastEnd,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  sessionNotFound,
  sessionStarted,
  sessionEnded,
  unitsChanged,
  accountSyncRequested,
  userReceived,
} = sessionSlice.actions;
export const { selectSessionStatus, selectUser, selectUnits, selectLastSessionEnd } = sessionSlice.selectors;
