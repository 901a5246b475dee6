import { createTestStore } from '@/dev/testing/createTestStore';
import { createSharedPlanServices } from '@/dev/testing/sharingFixtures';
import { openPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { BLUE, RED } from '@/domain/sync/testing/fixtures';

import {
  discardRefusedEdits,
  saveRefusedEditsAsCopy,
  selectIsAtPlanLimit,
  selectPlanDocumentStatus,
  selectPlanList,
  selectSharedPlans,
} from '../plans';
import { followPlan, refreshPlans } from '../sync';
import { joinSharedPlan, leaveSharedPlan, selectLinkState, watchLink, type LinkWatcher } from '.';

async function openAsMember(): Promise<OpenPlan & { token: string }> {
  const testServices = createSharedPlanServices();
  const app = await openPlan(testServices, testServices.planId);
  app.store.dispatch(followPlan(app.planId));
  await waitUntilIdle();
  return { ...app, token: testServices.token };
}

async function revokeWithUnsentEdit(): Promise<OpenPlan> {
  const app = await openAsMember();
  app.setConnected(false);
  app.editWall('top', { colorLeft: RED });
  app.api.revokeLink(app.token);
  app.setConnected(true);
  await waitUntilIdle();
  return app;
}

function getStoredKeys({ storage, planId }: OpenPlan): string[] {
  return [...storage.rows.keys()].filter((key) => key.includes(planId));
}

describe('a joined plan', () => {
  it('is listed apart, and does not count against the plan limit', async () => {
    const testServices = createSharedPlanServices({ role: 'stranger' });
    const store = await createTestStore(testServices);
    await store.dispatch(joinSharedPlan(testServices.token));
    expect(selectSharedPlans(store.getState())).toMatchObject([{ id: testServices.planId }]);
    expect(selectPlanList(store.getState(), 'live')).toEqual([]);
    expect(selectIsAtPlanLimit(store.getState())).toBe(false);
  });

  it('stays an own plan when its owner opens the link', async () => {
    const testServices = createSharedPlanServices({ role: 'owner' });
    const store = await createTestStore(testServices);
    await store.dispatch(joinSharedPlan(testServices.token));
    expect(selectPlanList(store.getState(), 'live')).toHaveLength(1);
    expect(selectSharedPlans(store.getState())).toEqual([]);
  });

  it('sends its last edits when the user leaves, and is removed from the device', async () => {
    const app = await openAsMember();
    app.editWall('top', { colorLeft: RED });
    await app.store.dispatch(leaveSharedPlan(app.planId));
    await app.store.dispatch(refreshPlans());
    expect(app.api.getPlan(app.planId).content.walls.top.colorLeft).toBe(RED);
    expect(getStoredKeys(app)).toEqual([]);
  });
});

describe('revoking an edit link', () => {
  it('removes the open plan from the collaborator’s device at once', async () => {
    const app = await openAsMember();
    app.api.revokeLink(app.token);
    await waitUntilIdle();
    expect(selectPlanDocumentStatus(app.store.getState(), app.planId)).toBe('link_revoked');
    expect(getStoredKeys(app)).toEqual([]);
  });

  it('does not put the plan in Recently deleted', async () => {
    const testServices = createSharedPlanServices();
    const store = await createTestStore(testServices);
    testServices.api.revokeLink(testServices.token);
    await store.dispatch(refreshPlans());
    expect([selectSharedPlans(store.getState()), selectPlanList(store.getState(), 'deleted')]).toEqual([
      [],
      [],
    ]);
  });

  it('keeps unsent edits across a launch', async () => {
    const app = await (await revokeWithUnsentEdit()).relaunch();
    expect(selectSharedPlans(app.store.getState())).toMatchObject([{ refusalReason: 'link_revoked' }]);
    expect(app.getPlan().walls.top.colorLeft).toBe(RED);
  });

  it('lets unsent edits be saved as an own plan', async () => {
    const { api, planId, store } = await revokeWithUnsentEdit();
    await store.dispatch(saveRefusedEditsAsCopy(planId));
    const [copy] = selectPlanList(store.getState(), 'live');
    expect(api.getPlan(copy.id).content.walls.top.colorLeft).toBe(RED);
    expect(selectSharedPlans(store.getState())).toEqual([]);
  });

  it('lets unsent edits be discarded', async () => {
    const app = await revokeWithUnsentEdit();
    await app.store.dispatch(discardRefusedEdits(app.planId));
    await waitUntilIdle();
    expect(getStoredKeys(app)).toEqual([]);
  });

  it('sends unsent edits once a new link is opened', async () => {
    const { api, planId, store } = await revokeWithUnsentEdit();
    await store.dispatch(joinSharedPlan(api.addLink(planId, 'edit')));
    await waitUntilIdle();
    expect(api.getPlan(planId).content.walls.top.colorLeft).toBe(RED);
  });
});

describe('a view link with no account', () => {
  let watcher: LinkWatcher;
  afterEach(() => watcher.stop());

  async function openLink() {
    const testServices = createSharedPlanServices({ mode: 'view', role: 'stranger' });
    const { api, planId, token } = testServices;
    const store = await createTestStore(testServices, { isSignedIn: false });
    watcher = store.dispatch(watchLink(token));
    await waitUntilIdle();
    return {
      ...testServices,
      store,
      getLinkState: () => selectLinkState(store.getState(), token),
      paintWall: () =>
        api.editPlan(
          planId,
          { walls: [{ ...api.getPlan(planId).content.walls.top, colorLeft: BLUE }] },
          { displayName: 'Kim', isCaller: false },
        ),
    };
  }

  it('follows edits, and who made them', async () => {
    const { getLinkState, paintWall } = await openLink();
    paintWall();
    expect(getLinkState()?.linkedPlan).toMatchObject({
      summary: { lastEditorName: 'Kim' },
      replica: { plan: { walls: { top: { colorLeft: BLUE } } } },
    });
  });

  it('keeps the plan while offline, and catches up afterwards', async () => {
    const { getLinkState, paintWall, setConnected } = await openLink();
    setConnected(false);
    await waitUntilIdle();
    expect(getLinkState()).toMatchObject({ failure: 'offline', linkedPlan: { mode: 'view' } });
    paintWall();
    setConnected(true);
    await waitUntilIdle();
    expect(getLinkState()?.linkedPlan?.replica.plan.walls.top.colorLeft).toBe(BLUE);
  });

  it('drops the plan and the socket when it is revoked', async () => {
    const { api, getLinkState, planId, token } = await openLink();
    api.revokeLink(token);
    await waitUntilIdle();
    expect(getLinkState()).toEqual({ linkedPlan: null, failure: 'revoked' });
    expect(api.getHellos(planId)).toEqual([]);
  });

  it('keeps the plan when a second route with the same link closes', async () => {
    const { getLinkState, store, token } = await openLink();
    store.dispatch(watchLink(token)).stop();
    expect(getLinkState()?.linkedPlan).toMatchObject({ mode: 'view' });
  });

  it('stores nothing of the plan on the device', async () => {
    const { storage, planId } = await openLink();
    expect(JSON.stringify([...storage.rows])).not.toContain(planId);
  });
});
