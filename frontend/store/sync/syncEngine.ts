import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppDispatch, RootState, ThunkExtra } from '../createStore';
import { createDeviceState, type DeviceState } from '../persistence/deviceState';
import { createPersister, type Persister } from '../persistence/persister';
import { createPlanStorage } from '../persistence/planStorage';
import { recordsLoaded } from '../plans/plansSlice';
import { createContentCache, type ContentCache } from './contentCache';
import { createLiveSessions, type LiveSessions } from './liveSessions';
import { createPlansApi } from './plansApi';
import { createPlanSynchronizer } from './planSynchronizer';
import type { SyncContext } from './syncContext';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { syncFlagsChanged } from './syncSlice';
import { coalesceCalls } from './tasks';

/** Everything between the store, the device's storage and the server, for one session of one account. */
export interface SyncEngine {
  cache: ContentCache;
  device: DeviceState;
  live: LiveSessions;
  persister: Persister;
  scheduler: SyncScheduler;
  /** Does nothing once the session has ended. */
  dispatch: AppDispatch;
  /** Loads the stored records, once. Resolves to `false` when storage cannot be read. */
  loadAccount(): Promise<boolean>;
  /** Stops all requests, and resolves once `lastState`, the account's last state, has been written. */
  stop(lastState: RootState): Promise<void>;
}

interface SyncEngineOptions {
  userId: string;
  extra: ThunkExtra;
  store: { dispatch: AppDispatch; getState(): RootState };
  /** Settles when the previous session's engine has finished with storage. */
  previousEngineStop: Promise<unknown>;
}

export function createSyncEngine({
  userId,
  extra,
  store,
  previousEngineStop,
}: SyncEngineOptions): SyncEngine {
  let finalState: RootState | null = null;
  const context: SyncContext = {
    device: createDeviceState(extra, userId),
    http: extra.http,
    dispatch: ((action: UnknownAction) => (finalState ? undefined : store.dispatch(action))) as AppDispatch,
    getState: () => finalState ?? store.getState(),
    isStopped: () => finalState !== null,
  };
  const { device, dispatch, getState } = context;
  const storage = createPlanStorage(extra.keyValueStorage, userId);

  const loadAccount = coalesceCalls(async () => {
    if (getState().sync.areRecordsLoaded) return true;
    try {
      await previousEngineStop;
      await device.load();
      dispatch(recordsLoaded(await storage.loadRecords()));
      dispatch(syncFlagsChanged({ areRecordsLoaded: true }));
      return true;
    } catch (error) {
      console.warn('Reading the stored plans failed', error);
      return false;
    }
  });

  const api = createPlansApi(context);
  const cache = createContentCache(context, storage);
  const persister = createPersister(context, storage);
  const synchronizer = createPlanSynchronizer(context, { api, cache, persister });
  const scheduler = createSyncScheduler(context, {
    api,
    synchronizer,
    loadAccount,
    getRetainedPlanIds: cache.getRetainedPlanIds,
  });
  const live = createLiveSessions(context, {
    services: extra,
    scheduler,
    synchronizer,
    storeDispatch: store.dispatch,
  });

  return {
    cache,
    device,
    dispatch,
    live,
    loadAccount,
    persister,
    scheduler,
    async stop(lastState) {
      finalState = lastState;
      scheduler.stop();
      live.updateConnections();
      await Promise.all([previousEngineStop, loadAccount(), persister.flush()]);
    },
  };
}
