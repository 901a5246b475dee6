import { advanceReplica, applyLiveChange, EMPTY_REPLICA } from '@/domain/sync';
import { toApiError } from '@/services/http';
import type { LiveChange, SharedPlan } from '@/types/sharing';

import type { AppThunk } from '../createStore';
import { createRetryTimer } from '../sync/retryTimer';
import { coalesceCalls } from '../sync/tasks';
import { openLiveConnection } from './liveConnection';
import {
  isLinkFailureFinal,
  linkClosed,
  linkedPlanReceived,
  linkFailed,
  linkOpened,
  selectLinkState,
  type LinkedPlan,
  type LinkFailure,
} from './sharingSlice';

export interface LinkWatcher {
  /** Never rejects. */
  refresh(): Promise<void>;
  stop(): void;
}

export function getLinkPath(token: string): string {
  return `/shared/${encodeURIComponent(token)}`;
}

export function getLinkFailure(error: unknown): LinkFailure {
  const { code, status } = toApiError(error);
  if (code === 'link_revoked') return 'revoked';
  if (code === 'link_not_found' || code === 'not_found' || code === 'validation_failed') return 'notFound';
  return status === null ? 'offline' : 'error';
}

/** Keeps the link's plan in the store and up to date, with or without an account. */
export function watchLink(token: string): AppThunk<LinkWatcher> {
  return (dispatch, getState, extra) => {
    const retryTimer = createRetryTimer(() => void refresh());
    const getLinkedPlan = (): LinkedPlan | null => selectLinkState(getState(), token)?.linkedPlan ?? null;
    let closeConnection: (() => void) | undefined;
    let isFinished = false;

    function finishWatching(): void {
      isFinished = true;
      retryTimer.cancel();
      closeConnection?.();
      closeConnection = undefined;
    }

    function handleChange(change: LiveChange): void {
      const current = getLinkedPlan();
      if (!current || change.version <= current.replica.baseVersion) return;
      const update = applyLiveChange(current, change);
      if (update) dispatch(linkedPlanReceived({ token, linkedPlan: { ...current, ...update } }));
      else void refresh();
    }

    function storeResponse(base: LinkedPlan | null, { mode, units, plan, changes }: SharedPlan): void {
      const replica = advanceReplica(base?.replica ?? EMPTY_REPLICA, { plan, changes });
      const current = getLinkedPlan();
      // A live change that arrived during the request can be newer than the response.
      const isOvertaken = current && current !== base && current.replica.baseVersion > plan.version;
      if (!isOvertaken)
        dispatch(linkedPlanReceived({ token, linkedPlan: { mode, units, summary: plan, replica } }));
      closeConnection ??= openLiveConnection(extra, {
        planId: plan.id,
        presenceKey: token,
        dispatch,
        getHello: () => ({ linkToken: token }),
        onSummary(summary) {
          const linkedPlan = getLinkedPlan();
          if (linkedPlan?.replica.baseVersion !== summary.version) return void refresh();
          dispatch(linkedPlanReceived({ token, linkedPlan: { ...linkedPlan, summary } }));
        },
        onChange: handleChange,
        onFailure: () => void refresh(),
      });
    }

    const refresh = coalesceCalls(async () => {
      if (isFinished) return;
      retryTimer.cancel();
      const base = getLinkedPlan();
      try {
        const response = await extra.http.request<SharedPlan>({
          url: getLinkPath(token),
          params: { sinceVersion: base?.replica.baseVersion },
          isPublic: true,
          isBackground: true,
        });
        retryTimer.reset();
        if (!isFinished) storeResponse(base, response);
      } catch (error) {
        if (isFinished) return;
        const failure = getLinkFailure(error);
        dispatch(linkFailed({ token, failure }));
        if (isLinkFailureFinal(failure)) finishWatching();
        else retryTimer.schedule();
      }
    });

    dispatch(linkOpened(token));
    // The subscription starts with the current state, which makes the first request.
    const unsubscribe = extra.connectivity.subscribe(() => void refresh());
    return {
      refresh,
      stop() {
        unsubscribe();
        finishWatching();
        dispatch(linkClosed(token));
      },
    };
  };
}
