import { createRoomPlan, createWallEdit } from '@/domain/sync/testing/fixtures';
import type { AppStore } from '@/store/createStore';
import { applyEdit, selectPlanList, selectReplica, type EditOutcome, type PlanListItem } from '@/store/plans';
import { sessionEnded } from '@/store/session';
import { loadPlan, retainPlan } from '@/store/sync';
import type { Plan, Wall } from '@/types/plan';

import {
  createFlag,
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { createTestStore } from './createTestStore';
import { createMemoryStorage } from './memoryStorage';

/** A signed-in store with one plan open. */
export interface OpenPlan extends TestServices {
  store: AppStore;
  planId: string;
  getPlan(): Plan;
  getListItem(): PlanListItem | undefined;
  editWall(wallId: string, fields: Partial<Wall>): EditOutcome;
  /** Saves a change of one wall as another device would, later than every edit so far. */
  editWallElsewhere(wallId: string, fields: Partial<Wall>): void;
  /** Launches another store on a copy of what is on storage now, as after a kill. */
  relaunch(): Promise<OpenPlan>;
}

const { setImmediate: setRealImmediate } = globalThis;

/** Storage and the API are in memory, so after one turn of the event loop only timers are left. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setRealImmediate(resolve));
}

export async function openPlan(testServices: TestServices, planId: string): Promise<OpenPlan> {
  const { api, services } = testServices;
  const store = await createTestStore(testServices);
  store.dispatch(retainPlan(planId));
  await store.dispatch(loadPlan(planId, 'always'));
  await waitUntilIdle();

  function getPlan(): Plan {
    const replica = selectReplica(store.getState(), planId);
    if (!replica) throw new Error(`Plan ${planId} is not loaded`);
    return replica.plan;
  }

  return {
    ...testServices,
    store,
    planId,
    getPlan,
    getListItem: () => selectPlanList(store.getState(), 'live').find(({ id }) => id === planId),
    editWall: (wallId, fields) =>
      store.dispatch(applyEdit(planId, createWallEdit(getPlan(), wallId, fields))),
    editWallElsewhere(wallId, fields) {
      const wall = { ...api.getPlan(planId).content.walls[wallId], ...fields, updatedAt: Date.now() + 1000 };
      api.editPlan(planId, { walls: [wall] });
    },
    relaunch() {
      const storage = createMemoryStorage(testServices.storage.rows);
      const connectivity = createFlag(store.getState().sync.isConnected, { reportsInitialValue: true });
      const setConnected = (isConnected: boolean): void => {
        api.setReachable(isConnected);
        connectivity.setValue(isConnected);
      };
      store.dispatch(sessionEnded({ userId: testServices.user.id, reason: 'expired' }));
      const relaunchedServices = { ...services, keyValueStorage: storage, connectivity };
      return openPlan({ ...testServices, storage, setConnected, services: relaunchedServices }, planId);
    },
  };
}

/** Opens a plan of one room, which the server already has. */
export function openRoomPlan(options: TestServicesOptions & { content?: Plan } = {}): Promise<OpenPlan> {
  const testServices = createTestServices(options);
  const { content = createRoomPlan() } = options;
  return openPlan(testServices, testServices.api.addPlan(testServices.user.id, { content }));
}
