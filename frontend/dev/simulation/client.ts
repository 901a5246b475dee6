import type { AxiosAdapter } from 'axios';

import type { PlanReplica } from '@/domain/sync';
import { createStore, type AppStore } from '@/store/createStore';
import { selectReplica } from '@/store/plans';
import { restoreSession } from '@/store/session';
import { loadPlan, retainPlan } from '@/store/sync';

import { createFlag, createMemoryServices, type Flag } from '../testing/createTestServices';
import { createMemoryStorage, type MemoryStorage } from '../testing/memoryStorage';
import { waitUntilIdle } from './network';

/** What outlives a launch of the app. */
export interface Device {
  rows: Map<string, string>;
  secureRows: Map<string, string>;
  isConnected: boolean;
  clockSkewMs: number;
}

/** One launch of the app: the real store and sync engine. */
export interface Client {
  id: number;
  device: Device;
  store: AppStore;
  storage: MemoryStorage;
  appActivity: Flag;
  setConnected(isConnected: boolean): void;
  openPlan(planId: string): void;
  getReplica(planId: string): PlanReplica | undefined;
  /** Ends the launch with no chance to write or send anything, and returns the device as it is left. */
  kill(): Device;
}

export interface ClientOptions {
  id: number;
  apiUrl: string;
  adapter: AxiosAdapter;
  getTrueTimeMs(): number;
}

export async function launchClient(
  device: Device,
  { id, apiUrl, adapter, getTrueTimeMs }: ClientOptions,
): Promise<Client> {
  let isKilled = false;
  const storage = createMemoryStorage(device.rows);
  const secureStorage = createMemoryStorage(device.secureRows);
  const connectivity = createFlag(device.isConnected, { reportsInitialValue: true });
  const appActivity = createFlag(true);
  const neverSettles = new Promise<never>(() => undefined);
  const store = createStore(
    createMemoryServices({
      apiUrl,
      httpAdapter: (config) =>
        isKilled ? neverSettles : adapter(config).finally(() => isKilled && neverSettles),
      keyValueStorage: storage,
      secureStorage,
      connectivity,
      appActivity,
      getTimeMs: () => getTrueTimeMs() + device.clockSkewMs,
    }),
  );
  await store.dispatch(restoreSession());
  await waitUntilIdle();

  return {
    id,
    device,
    store,
    storage,
    appActivity,
    setConnected(isConnected) {
      device.isConnected = isConnected;
      connectivity.setValue(isConnected);
    },
    openPlan(planId) {
      store.dispatch(retainPlan(planId));
      void store.dispatch(loadPlan(planId, 'always'));
    },
    getReplica: (planId) => selectReplica(store.getState(), planId),
    kill() {
      isKilled = true;
      return { ...device, rows: new Map(storage.rows), secureRows: new Map(secureStorage.rows) };
    },
  };
}
