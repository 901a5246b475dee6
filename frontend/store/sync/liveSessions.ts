import { isPlanReachable } from '../plans/planRecord';
import { summariesReceived } from '../plans/plansSlice';
import { selectPlanRecord, selectReplica } from '../plans/selectors';
import { openLiveConnection, type LiveServices } from '../sharing/liveConnection';
import type { PlanSynchronizer } from './planSynchronizer';
import type { SyncContext } from './syncContext';
import type { SyncScheduler } from './syncScheduler';
import { selectIsOnline } from './syncSlice';

/** Connects the plans that are open for editing to their live channels. */
export interface LiveSessions {
  /** Follows the plan until the returned function is called. */
  followPlan(planId: string): () => void;
  /** Opens and closes connections to match the store. */
  updateConnections(): void;
}

interface Dependencies {
  services: LiveServices;
  scheduler: SyncScheduler;
  synchronizer: PlanSynchronizer;
  /** Closing a connection clears its presence after the session has ended too. */
  storeDispatch: SyncContext['dispatch'];
}

export function createLiveSessions(
  { device, dispatch, getState, http, isStopped }: SyncContext,
  { services, scheduler, synchronizer, storeDispatch }: Dependencies,
): LiveSessions {
  const followers = new Set<{ planId: string }>();
  const connectionClosers = new Map<string, () => void>();

  function canConnect(planId: string): boolean {
    const record = selectPlanRecord(getState(), planId);
    return !isStopped() && selectIsOnline(getState()) && record !== undefined && isPlanReachable(record);
  }

  function connectPlan(planId: string): () => void {
    const pullPlan = (): void => void scheduler.pullNow(planId);
    const closeConnection = openLiveConnection(services, {
      planId,
      presenceKey: planId,
      dispatch: storeDispatch,
      getHello: () => ({ accessToken: http.getAccessToken(), deviceId: device.getDeviceId() }),
      onSummary(summary) {
        synchronizer.startLivePeriod(planId, summary.version);
        const knownVersion = selectPlanRecord(getState(), planId)?.summary.version ?? Infinity;
        if (summary.version >= knownVersion) dispatch(summariesReceived([summary]));
        if (summary.version > (selectReplica(getState(), planId)?.baseVersion ?? 0)) pullPlan();
      },
      onChange: (change) => void scheduler.pullNow(planId, change),
      onFailure: pullPlan,
    });
    return () => {
      synchronizer.endLivePeriod(planId);
      closeConnection();
    };
  }

  function updateConnections(): void {
    const planIds = new Set([...followers].map(({ planId }) => planId).filter(canConnect));
    for (const [planId, closeConnection] of connectionClosers) {
      if (planIds.has(planId)) continue;
      connectionClosers.delete(planId);
      closeConnection();
    }
    for (const planId of planIds) {
      if (!connectionClosers.has(planId)) connectionClosers.set(planId, connectPlan(planId));
    }
  }

  return {
    updateConnections,
    followPlan(planId) {
      const follower = { planId };
      followers.add(follower);
      updateConnections();
      return () => {
        followers.delete(follower);
        updateConnections();
      };
    },
  };
}
