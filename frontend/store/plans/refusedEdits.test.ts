import { createBillingStatus } from '@/dev/inMemoryApi';
import { openRoomPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { EMPTY_PLAN } from '@/domain/plan';
import { RED } from '@/domain/sync/testing/fixtures';
import type { Tier } from '@/types/billing';

import { billingStatusReceived } from '../billing';
import { refreshPlans } from '../sync';
import { createPlan, deletePlan } from './planActions';
import { discardRefusedEdits, saveRefusedEditsAsCopy } from './refusedEdits';
import { selectPlanDocumentStatus, selectPlanList } from './selectors';

const CAUSES = {
  read_only: ({ api, planId }: OpenPlan) => api.updateSummary(planId, { readOnly: true }),
  deleted: ({ api, planId }: OpenPlan) => api.updateSummary(planId, { deletedAt: new Date().toISOString() }),
  invalid: ({ api }: OpenPlan) => api.failRequests('PUT /plans/{plan_id}', 'invalid_plan', Infinity),
  product_locked: ({ api }: OpenPlan) => api.failRequests('PUT /plans/{plan_id}', 'product_locked', Infinity),
};

async function makeRefusedEdit(reason: keyof typeof CAUSES, tier: Tier = 'starter'): Promise<OpenPlan> {
  const app = await openRoomPlan({ tier });
  CAUSES[reason](app);
  app.editWall('top', { colorLeft: RED });
  await waitUntilIdle();
  return app;
}

describe('refused edits', () => {
  it.each(['read_only', 'deleted', 'invalid', 'product_locked'] as const)(
    'stay on the device with the reason %s',
    async (reason) => {
      const relaunched = await (await makeRefusedEdit(reason)).relaunch();
      expect(relaunched.getPlan().walls.top.colorLeft).toBe(RED);
      expect(relaunched.getListItem()).toMatchObject({ refusalReason: reason, syncState: 'pending' });
    },
  );

  it('include a plan that was created offline and meets the plan limit', async () => {
    const { api, store, setConnected } = await openRoomPlan({ tier: 'professional' });
    setConnected(false);
    await store.dispatch(createPlan('Loft', EMPTY_PLAN));
    api.failRequests('PUT /plans/{plan_id}', 'plan_limit_reached', Infinity);
    setConnected(true);
    await waitUntilIdle();
    expect(selectPlanList(store.getState(), 'live')).toContainEqual(
      expect.objectContaining({ name: 'Loft', refusalReason: 'plan_limit' }),
    );
  });

  it('block further edits', async () => {
    const app = await makeRefusedEdit('invalid');
    expect(app.editWall('left', { colorLeft: RED })).toEqual({ status: 'refused', reason: 'read_only' });
  });

  it('are sent after an upgrade', async () => {
    const { api, store, planId, getListItem } = await makeRefusedEdit('read_only', 'free');
    api.updateSummary(planId, { readOnly: false });
    api.billing.status = createBillingStatus('starter');
    store.dispatch(billingStatusReceived(api.billing.status));
    await waitUntilIdle();
    expect(api.getPlan(planId).content.walls.top.colorLeft).toBe(RED);
    expect(getListItem()).toMatchObject({ refusalReason: null, syncState: 'synced' });
  });

  it('do not keep the user from deleting the plan', async () => {
    const { store, planId, getListItem } = await makeRefusedEdit('deleted');
    await store.dispatch(deletePlan(planId));
    await store.dispatch(refreshPlans());
    expect(getListItem()).toBeUndefined();
  });
});

describe('saveRefusedEditsAsCopy', () => {
  it('moves the edits to a new plan and returns the original to the server version', async () => {
    const { api, store, planId, getPlan, getListItem } = await makeRefusedEdit('read_only');
    const outcome = await store.dispatch(saveRefusedEditsAsCopy(planId));
    const copy = api.getPlan(api.getSummaries()[1].id);
    expect(outcome).toEqual({ status: 'done', planId: copy.id });
    expect([copy.name, copy.content.walls.top.colorLeft]).toEqual(['Maple Street (copy)', RED]);
    expect(getPlan()).toEqual(api.getPlan(planId).content);
    expect(getListItem()?.refusalReason).toBeNull();
  });

  it('does not count a plan that was deleted elsewhere against the limit', async () => {
    const { store, planId } = await makeRefusedEdit('deleted', 'free');
    await store.dispatch(saveRefusedEditsAsCopy(planId));
    expect(selectPlanList(store.getState(), 'live').map(({ name }) => name)).toEqual(['Maple Street (copy)']);
  });

  it('keeps the edits at the plan limit', async () => {
    const { store, planId, getPlan } = await makeRefusedEdit('read_only', 'free');
    expect(await store.dispatch(saveRefusedEditsAsCopy(planId))).toEqual({ status: 'plan_limit' });
    expect(getPlan().walls.top.colorLeft).toBe(RED);
  });

  it('keeps the edits when the copy is refused too', async () => {
    const { store, planId, getPlan } = await makeRefusedEdit('invalid');
    expect(await store.dispatch(saveRefusedEditsAsCopy(planId))).toEqual({ status: 'failed' });
    expect(getPlan().walls.top.colorLeft).toBe(RED);
  });
});

describe('discardRefusedEdits', () => {
  it('returns to the server version', async () => {
    const { api, store, planId, getPlan, getListItem } = await makeRefusedEdit('invalid');
    await store.dispatch(discardRefusedEdits(planId));
    expect(getPlan()).toEqual(api.getPlan(planId).content);
    expect(getListItem()?.syncState).toBe('synced');
  });

  it('marks a plan that was deleted elsewhere as deleted', async () => {
    const { store, planId } = await makeRefusedEdit('deleted');
    await store.dispatch(discardRefusedEdits(planId));
    expect(selectPlanDocumentStatus(store.getState(), planId)).toBe('deleted');
  });
});
