import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { openRoomPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { BLUE, createRoomPlan, RED } from '@/domain/sync/testing/fixtures';
import { disconnectedBilling } from '@/services/billing';
import type { SavePlanRequest } from '@/types/sync';

import {
  conflictReviewed,
  selectOfflineReadiness,
  selectPlanDocumentStatus,
  selectPlanList,
  selectPlanListStatus,
} from '../plans';
import { deleteAccount, endSession, selectSessionStatus, signIn } from '../session';
import { MAX_IDLE_PLAN_COUNT } from './contentCache';
import { selectIsOnline } from './syncSlice';
import { loadPlan, refreshPlans } from './syncThunks';

const SAVE_ROUTE = 'PUT /plans/{plan_id}';

function getSaveRequests({ api }: OpenPlan): SavePlanRequest[] {
  return api.requests.filter(({ route }) => route === SAVE_ROUTE).map(({ body }) => body as SavePlanRequest);
}

function getServerColor({ api, planId }: OpenPlan, wallId: string): string {
  return api.getPlan(planId).content.walls[wallId].colorLeft;
}

afterEach(() => jest.useRealTimers());

describe('the queue', () => {
  it('replays offline edits in order, in bounded batches', async () => {
    const app = await openRoomPlan({ tier: 'professional' });
    app.setConnected(false);
    for (let index = 1; index <= 130; index++) app.editWall('left', { heightCm: 250 + index });
    app.setConnected(true);
    await waitUntilIdle();
    const batches = getSaveRequests(app).map(({ operations }) =>
      operations.map(({ changes }) => changes.walls[0].heightCm),
    );
    expect(batches.map((batch) => batch.length)).toEqual([100, 30]);
    expect(batches.flat()).toEqual(Array.from({ length: 130 }, (_, index) => 251 + index));
  });

  it('sees no conflict after a lost response', async () => {
    const app = await openRoomPlan();
    app.api.failRequests(SAVE_ROUTE, 'lost_response');
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.editWall('left', { colorLeft: RED });
    await app.store.dispatch(refreshPlans());
    expect(app.getListItem()?.syncState).toBe('synced');
    expect(app.api.getPlan(app.planId).content).toEqual(app.getPlan());
  });

  it('doubles the delay between retries until the server answers', async () => {
    const app = await openRoomPlan();
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    app.api.failRequests(SAVE_ROUTE, 'internal_error', 3);
    app.editWall('top', { colorLeft: RED });
    const requestCounts = [];
    for (let second = 0; second < 7; second++) {
      await jest.advanceTimersByTimeAsync(1000);
      requestCounts.push(getSaveRequests(app).length);
    }
    jest.restoreAllMocks();
    expect(requestCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
    expect(app.getListItem()?.syncState).toBe('synced');
  });

  it('is offline while the server is unreachable, and recovers by itself', async () => {
    const app = await openRoomPlan();
    jest.useFakeTimers();
    app.api.setReachable(false);
    app.editWall('top', { colorLeft: RED });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(selectIsOnline(app.store.getState())).toBe(false);
    app.api.setReachable(true);
    await jest.advanceTimersByTimeAsync(30_000);
    expect([selectIsOnline(app.store.getState()), getServerColor(app, 'top')]).toEqual([true, RED]);
  });

  it('waits for receipts on reconnecting', async () => {
    const receipt = { store: 'play', productId: 'roomwright.plus.monthly', receipt: 'token' } as const;
    const billing = { ...disconnectedBilling, currentEntitlement: async () => receipt };
    const app = await openRoomPlan({ services: { billing } });
    app.setConnected(false);
    app.editWall('top', { colorLeft: RED });
    const releaseResponse = app.api.delayResponse('POST /billing/purchases');
    app.setConnected(true);
    app.editWall('left', { colorLeft: RED });
    await waitUntilIdle();
    expect(getSaveRequests(app)).toEqual([]);
    releaseResponse();
    await waitUntilIdle();
    expect(getServerColor(app, 'left')).toBe(RED);
  });
});

describe('changes from another device', () => {
  it('arrive without a conflict when the app returns to the foreground', async () => {
    const app = await openRoomPlan();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    app.appActivity.setValue(true);
    await waitUntilIdle();
    expect([app.getPlan().walls.left.colorLeft, app.getListItem()?.syncState]).toEqual([BLUE, 'synced']);
  });

  it('merge with local edits, and show a conflict until it is reviewed', async () => {
    const app = await openRoomPlan();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    expect([getServerColor(app, 'top'), getServerColor(app, 'left')]).toEqual([RED, BLUE]);

    const relaunched = await app.relaunch();
    expect(relaunched.getListItem()?.syncState).toBe('conflict');
    relaunched.store.dispatch(conflictReviewed({ planId: app.planId }));
    expect(relaunched.getListItem()?.syncState).toBe('synced');
  });

  it('merge with an edit that is made while the request is in flight', async () => {
    const app = await openRoomPlan();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    const releaseResponse = app.api.delayResponse(SAVE_ROUTE);
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.editWall('right', { colorLeft: RED });
    releaseResponse();
    await waitUntilIdle();
    expect(['top', 'right', 'left'].map((wallId) => getServerColor(app, wallId))).toEqual([RED, RED, BLUE]);
  });

  it('remove a deleted plan from the list', async () => {
    const app = await openRoomPlan();
    app.api.updateSummary(app.planId, { deletedAt: new Date().toISOString() });
    await app.store.dispatch(refreshPlans());
    expect(app.getListItem()).toBeUndefined();
  });
});

describe('the cache', () => {
  async function launchWithPlans(tier: 'plus' | 'professional', planCount: number) {
    const testServices = createTestServices({ tier });
    const planIds = Array.from({ length: planCount }, () =>
      testServices.api.addPlan(testServices.user.id, { content: createRoomPlan() }),
    );
    const store = await createTestStore(testServices);
    await waitUntilIdle();
    return { ...testServices, store, planIds };
  }

  it('holds every plan of Professional on storage, and only a few in memory', async () => {
    const { store, planIds, setConnected } = await launchWithPlans('professional', 20);
    expect(selectOfflineReadiness(store.getState())).toEqual({
      status: 'ready',
      cachedPlanCount: 20,
      planCount: 20,
    });
    expect(Object.keys(store.getState().plans.replicas)).toHaveLength(MAX_IDLE_PLAN_COUNT);
    setConnected(false);
    await store.dispatch(loadPlan(planIds[0], 'always'));
    expect(selectPlanDocumentStatus(store.getState(), planIds[0])).toBe('ready');
  });

  it('is not ready for offline use while a plan is out of date', async () => {
    const { api, store, planIds } = await launchWithPlans('professional', 2);
    api.editPlan(planIds[0], { deletedIds: ['door'] });
    api.delayResponse('GET /plans/{plan_id}');
    await store.dispatch(refreshPlans());
    expect(selectOfflineReadiness(store.getState())).toEqual({
      status: 'preparing',
      cachedPlanCount: 1,
      planCount: 2,
    });
  });

  it('lacks a plan that another tier never opened', async () => {
    const { store, planIds, setConnected } = await launchWithPlans('plus', 1);
    setConnected(false);
    await store.dispatch(loadPlan(planIds[0], 'always'));
    expect(selectPlanDocumentStatus(store.getState(), planIds[0])).toBe('unavailableOffline');
  });

  it('reports an offline list when nothing is cached', async () => {
    const testServices = createTestServices();
    testServices.api.failRequests('GET /plans', 'network_error', Infinity);
    expect(selectPlanListStatus((await createTestStore(testServices)).getState(), 'live')).toBe('offline');
  });
});

describe('the end of a session', () => {
  it('keeps the queue through a forced sign-out', async () => {
    const app = await openRoomPlan();
    app.api.revokeSessions();
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    expect(selectSessionStatus(app.store.getState())).toBe('signedOut');
    await app.store.dispatch(signIn({ email: app.user.email, password: TEST_PASSWORD }));
    await waitUntilIdle();
    expect(getServerColor(app, 'top')).toBe(RED);
  });

  it('stores an edit that was made just before it', async () => {
    const app = await openRoomPlan();
    app.editWall('top', { colorLeft: RED });
    await app.store.dispatch(endSession('signed_out'));
    await app.store.dispatch(signIn({ email: app.user.email, password: TEST_PASSWORD }));
    await waitUntilIdle();
    expect(getServerColor(app, 'top')).toBe(RED);
  });

  it('neither shows nor sends the plans of one account to the next', async () => {
    const app = await openRoomPlan();
    app.api.failRequests(SAVE_ROUTE, 'network_error');
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    const { email } = app.api.addUser({ email: 'sam@example.com' });
    await app.store.dispatch(signIn({ email, password: TEST_PASSWORD }));
    await waitUntilIdle();
    expect(selectPlanList(app.store.getState(), 'live')).toEqual([]);
    expect(getSaveRequests(app)).toHaveLength(1);
  });

  it('removes the rows of a deleted account, and no others', async () => {
    const app = await openRoomPlan();
    app.storage.rows.set('account/other/sync-v1/device', '{}');
    app.editWall('top', { colorLeft: RED });
    await app.store.dispatch(deleteAccount());
    await waitUntilIdle();
    expect([...app.storage.rows.keys()].filter((key) => key.startsWith('account/'))).toEqual([
      'account/other/sync-v1/device',
    ]);
  });
});
