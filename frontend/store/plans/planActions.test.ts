import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { openRoomPlan, waitUntilIdle } from '@/dev/testing/syncFixtures';
import { EMPTY_PLAN } from '@/domain/plan';
import { createRoomPlan, RED } from '@/domain/sync/testing/fixtures';

import type { AppStore } from '../createStore';
import { refreshPlans } from '../sync';
import { createPlan, deletePlan, duplicatePlan, renamePlan, restorePlan } from './planActions';
import { selectPendingChangeCount, selectPlanList } from './selectors';

function listNames(store: AppStore, kind: 'live' | 'deleted' = 'live'): string[] {
  return selectPlanList(store.getState(), kind)
    .map(({ name }) => name)
    .sort();
}

describe('online', () => {
  it('creates a plan with its content', async () => {
    const testServices = createTestServices();
    const content = createRoomPlan();
    await (await createTestStore(testServices)).dispatch(createPlan(' Loft ', content));
    const [{ id }] = testServices.api.getSummaries();
    expect(testServices.api.getPlan(id)).toMatchObject({ name: 'Loft', content });
  });

  it('creates one plan when the response is lost', async () => {
    const { api, store } = await openRoomPlan();
    api.failRequests('PUT /plans/{plan_id}', 'lost_response');
    expect(await store.dispatch(createPlan('Loft', EMPTY_PLAN))).toMatchObject({ status: 'done' });
    await store.dispatch(refreshPlans());
    expect(api.getSummaries().map(({ name }) => name)).toEqual(['Maple Street', 'Loft']);
    expect(selectPendingChangeCount(store.getState())).toBe(0);
  });

  it('reports the plan limit of the tier without sending a plan', async () => {
    const { api, store } = await openRoomPlan({ tier: 'free' });
    expect(await store.dispatch(createPlan('Loft', EMPTY_PLAN))).toEqual({ status: 'plan_limit' });
    expect(api.getSummaries()).toHaveLength(1);
  });

  it('creates a plan once another device has deleted one', async () => {
    const { api, store, planId } = await openRoomPlan({ tier: 'free' });
    api.updateSummary(planId, { deletedAt: new Date().toISOString() });
    expect(await store.dispatch(createPlan('Loft', EMPTY_PLAN))).toMatchObject({ status: 'done' });
  });

  it('leaves no plan behind when the server refuses the creation', async () => {
    const { api, store } = await openRoomPlan();
    api.failRequests('PUT /plans/{plan_id}', 'plan_limit_reached');
    expect(await store.dispatch(createPlan('Loft', EMPTY_PLAN))).toEqual({ status: 'plan_limit' });
    expect(listNames(store)).toEqual(['Maple Street']);
  });

  it('makes one copy when the response to a duplication is lost', async () => {
    const { api, store, planId } = await openRoomPlan();
    api.failRequests('POST /plans/{plan_id}/duplicate', 'lost_response');
    await store.dispatch(duplicatePlan(planId));
    await store.dispatch(refreshPlans());
    expect(api.getSummaries().map(({ name }) => name)).toEqual(['Maple Street', 'Maple Street (copy)']);
    expect(selectPlanList(store.getState(), 'live').map(({ syncState }) => syncState)).toEqual([
      'synced',
      'synced',
    ]);
  });

  it('restores a deleted plan under the same id', async () => {
    const { api, store, planId } = await openRoomPlan();
    await store.dispatch(deletePlan(planId));
    expect([listNames(store), listNames(store, 'deleted')]).toEqual([[], ['Maple Street']]);
    expect(await store.dispatch(restorePlan(planId))).toEqual({ status: 'done', planId });
    expect(api.getPlan(planId).deletedAt).toBeNull();
  });

  it('keeps a plan deleted when its restoration meets the plan limit', async () => {
    const { api, store, planId } = await openRoomPlan();
    await store.dispatch(deletePlan(planId));
    api.failRequests('POST /plans/{plan_id}/restore', 'plan_limit_reached');
    expect(await store.dispatch(restorePlan(planId))).toEqual({ status: 'plan_limit' });
    expect(listNames(store, 'deleted')).toEqual(['Maple Street']);
  });

  it('does not report a restoration as done when another push met the refusal', async () => {
    const { api, store, planId } = await openRoomPlan();
    await store.dispatch(deletePlan(planId));
    api.failRequests('POST /plans/{plan_id}/restore', 'plan_limit_reached');
    const outcomes = await Promise.all([
      store.dispatch(restorePlan(planId)),
      store.dispatch(restorePlan(planId)),
    ]);
    expect(outcomes.map(({ status }) => status)).not.toContain('done');
  });

  it('restores a plan whose deletion is still in flight', async () => {
    const { api, store, planId } = await openRoomPlan();
    const releaseResponse = api.delayResponse('DELETE /plans/{plan_id}');
    void store.dispatch(deletePlan(planId));
    await waitUntilIdle();
    const restoration = store.dispatch(restorePlan(planId));
    await waitUntilIdle();
    releaseResponse();
    await restoration;
    expect([api.getPlan(planId).deletedAt, listNames(store)]).toEqual([null, ['Maple Street']]);
  });

  it('does not bring a deleted plan back from a list that was requested earlier', async () => {
    const { api, store, planId } = await openRoomPlan({ tier: 'professional' });
    const releaseResponse = api.delayResponse('GET /plans');
    const refresh = store.dispatch(refreshPlans());
    await waitUntilIdle();
    await store.dispatch(deletePlan(planId));
    await waitUntilIdle();
    releaseResponse();
    await refresh;
    expect(listNames(store)).toEqual([]);
  });
});

describe('offline', () => {
  it.each([
    ['create', () => createPlan('Loft', EMPTY_PLAN)],
    ['duplicate', duplicatePlan],
    ['rename', (planId: string) => renamePlan(planId, 'Loft')],
    ['delete', deletePlan],
  ])('refuses to %s below Professional', async (_name, createAction) => {
    const { store, planId, setConnected } = await openRoomPlan({ tier: 'plus' });
    setConnected(false);
    expect(await store.dispatch(createAction(planId))).toEqual({ status: 'offline' });
    expect(listNames(store)).toEqual(['Maple Street']);
  });

  it('acts at once when the server has come back before the next retry', async () => {
    const { api, store, planId } = await openRoomPlan();
    api.setReachable(false);
    await store.dispatch(refreshPlans());
    api.setReachable(true);
    expect(await store.dispatch(renamePlan(planId, 'Loft'))).toEqual({ status: 'done', planId });
  });

  it('replays what Professional created, duplicated, renamed and deleted, after a relaunch', async () => {
    const app = await openRoomPlan({ tier: 'professional' });
    const { api, store, planId } = app;
    app.setConnected(false);
    app.editWall('top', { colorLeft: RED });
    await store.dispatch(createPlan('Loft', EMPTY_PLAN));
    await store.dispatch(duplicatePlan(planId));
    await store.dispatch(renamePlan(planId, 'Old flat'));
    await store.dispatch(deletePlan(planId));

    const relaunched = await app.relaunch();
    expect(listNames(relaunched.store)).toEqual(['Loft', 'Maple Street (copy)']);
    relaunched.setConnected(true);
    await waitUntilIdle();
    const serverPlans = api.getSummaries().map(({ id }) => api.getPlan(id));
    expect(
      serverPlans.map(({ name, deletedAt, content }) => [name, !!deletedAt, content.walls.top?.colorLeft]),
    ).toEqual([
      ['Old flat', true, RED],
      ['Loft', false, undefined],
      ['Maple Street (copy)', false, RED],
    ]);
  });

  it('creates a plan that Professional deleted and restored before it ever synced', async () => {
    const { api, store, setConnected } = await openRoomPlan({ tier: 'professional' });
    setConnected(false);
    await store.dispatch(createPlan('Loft', EMPTY_PLAN));
    const [{ id }] = selectPlanList(store.getState(), 'live').filter(({ name }) => name === 'Loft');
    await store.dispatch(deletePlan(id));
    await store.dispatch(restorePlan(id));
    setConnected(true);
    await waitUntilIdle();
    expect(api.getPlan(id)).toMatchObject({ name: 'Loft', deletedAt: null });
  });
});
