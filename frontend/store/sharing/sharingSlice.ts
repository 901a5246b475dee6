import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { PlanReplica } from '@/domain/sync';
import type { PlanSummary, Units } from '@/types/plan';
import type { LinkMode, Presence } from '@/types/sharing';

/** A plan as the holder of a link sees it. It is never stored on the device. */
export interface LinkedPlan {
  mode: LinkMode;
  /** The owner's. */
  units: Units;
  summary: PlanSummary;
  replica: PlanReplica;
}

export type LinkFailure = 'revoked' | 'notFound' | 'offline' | 'error';

/** A transient `failure` leaves `linkedPlan` as it was last received. */
export interface LinkState {
  linkedPlan: LinkedPlan | null;
  failure: LinkFailure | null;
}

export interface SharingState {
  /** The links on screen, by token. */
  links: Partial<Record<string, LinkState>>;
  /** One link can be open on several routes of the stack. */
  watcherCounts: Partial<Record<string, number>>;
  /** By the `presenceKey` of a live connection. */
  presences: Partial<Record<string, Presence>>;
}

const initialState: SharingState = { links: {}, watcherCounts: {}, presences: {} };

export function isLinkFailureFinal(failure: LinkFailure | null): boolean {
  return failure === 'revoked' || failure === 'notFound';
}

const sharingSlice = createSlice({
  name: 'sharing',
  initialState,
  reducers: {
    linkedPlanReceived(state, { payload }: PayloadAction<{ token: string; linkedPlan: LinkedPlan }>) {
      // Immer skips a frozen object, so it does not walk every entity of the plan.
      const links: SharingState['links'] = state.links;
      links[payload.token] = { linkedPlan: freeze(payload.linkedPlan, false), failure: null };
    },
    linkFailed(
      state,
      { payload: { token, failure } }: PayloadAction<{ token: string; failure: LinkFailure }>,
    ) {
      const linkedPlan = isLinkFailureFinal(failure) ? null : (state.links[token]?.linkedPlan ?? null);
      state.links[token] = { linkedPlan, failure };
    },
    linkOpened({ watcherCounts }, { payload: token }: PayloadAction<string>) {
      watcherCounts[token] = (watcherCounts[token] ?? 0) + 1;
    },
    linkClosed({ links, watcherCounts }, { payload: token }: PayloadAction<string>) {
      watcherCounts[token] = (watcherCounts[token] ?? 1) - 1;
      if (watcherCounts[token] === 0) delete links[token];
    },
    presenceChanged(state, { payload }: PayloadAction<{ presenceKey: string; presence: Presence | null }>) {
      if (payload.presence) state.presences[payload.presenceKey] = payload.presence;
      else delete state.presences[payload.presenceKey];
    },
  },
  selectors: {
    selectLinkState: (state, token: string) => state.links[token],
    selectPresence: (state, presenceKey: string) => state.presences[presenceKey],
  },
});

export const sharingReducer = sharingSlice.reducer;
export const { linkClosed, linkedPlanReceived, linkFailed, linkOpened, presenceChanged } =
  sharingSlice.actions;
export const { selectLinkState, selectPresence } = sharingSlice.selectors;
