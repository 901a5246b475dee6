import { openRoomPlan, waitUntilIdle } from '@/dev/testing/syncFixtures';
import { createChangeSet } from '@/domain/plan';
import { BLUE, createEdit, createWallEdit, RED } from '@/domain/sync/testing/fixtures';

import { refreshPlans } from '../sync';
import { applyEdit, revertLastStep } from './editThunks';
import { selectHasHistoryStep, selectPendingChangeCount } from './selectors';

const HOUR_MS = 3_600_000;

async function makeEdits(app: Awaited<ReturnType<typeof openRoomPlan>>, editCount: number) {
  const outcomes = Array.from({ length: editCount }, (_, index) =>
    app.editWall('left', { heightCm: 251 + index }),
  );
  await waitUntilIdle();
  return outcomes;
}

describe('applyEdit', () => {
  it('shows the edit at once and then saves it to the server', async () => {
    const app = await openRoomPlan();
    app.editWall('top', { colorLeft: RED });
    expect(app.getPlan().walls.top.colorLeft).toBe(RED);
    expect(app.getListItem()?.syncState).toBe('pending');
    await waitUntilIdle();
    expect(app.api.getPlan(app.planId).content).toEqual(app.getPlan());
    expect(app.getListItem()?.syncState).toBe('synced');
  });

  it('stamps the edit with the server time on a device whose clock is wrong', async () => {
    const app = await openRoomPlan({ services: { getTimeMs: () => Date.now() + 5 * HOUR_MS } });
    app.editWall('top', { colorLeft: RED });
    expect(Math.abs(app.getPlan().walls.top.updatedAt - Date.now())).toBeLessThan(HOUR_MS);
  });

  it('queues nothing for an edit that changes nothing', async () => {
    const { store, planId, getPlan } = await openRoomPlan();
    store.dispatch(
      applyEdit(planId, { status: 'applied', plan: getPlan(), changes: createChangeSet(), automaticIds: [] }),
    );
    expect(selectPendingChangeCount(store.getState())).toBe(0);
  });

  it('refuses an edit that was computed before a remote change', async () => {
    const app = await openRoomPlan();
    const edit = createWallEdit(app.getPlan(), 'top', { colorLeft: RED });
    app.editWallElsewhere('left', { colorLeft: BLUE });
    await app.store.dispatch(refreshPlans());
    expect(app.store.dispatch(applyEdit(app.planId, edit))).toEqual({
      status: 'refused',
      reason: 'plan_changed',
    });
  });

  it('refuses edits to a read-only plan, also offline after a relaunch', async () => {
    const app = await openRoomPlan();
    app.api.updateSummary(app.planId, { readOnly: true });
    await app.store.dispatch(refreshPlans());
    app.setConnected(false);
    await waitUntilIdle();
    expect((await app.relaunch()).editWall('top', { colorLeft: RED })).toEqual({
      status: 'refused',
      reason: 'read_only',
    });
  });

  it('does not freeze the entities of a plan', async () => {
    const app = await openRoomPlan();
    app.editWall('top', { colorLeft: RED });
    expect(Object.isFrozen(app.getPlan().walls)).toBe(false);
  });
});

describe('the offline limit', () => {
  it('refuses the 51st offline edit before it is applied', async () => {
    const app = await openRoomPlan({ tier: 'plus' });
    app.setConnected(false);
    const outcomes = await makeEdits(app, 51);
    expect(outcomes.slice(-2)).toEqual([
      { status: 'accepted' },
      { status: 'refused', reason: 'offline_limit' },
    ]);
    expect(app.getPlan().walls.left.heightCm).toBe(300);
  });

  it('applies to an unreachable server, after a relaunch too', async () => {
    const app = await openRoomPlan({ tier: 'free' });
    app.api.setReachable(false);
    await makeEdits(app, 50);
    expect((await app.relaunch()).editWall('top', { colorLeft: RED })).toEqual({
      status: 'refused',
      reason: 'offline_limit',
    });
  });

  it('does not apply to a server that is only slow', async () => {
    const app = await openRoomPlan({ tier: 'free' });
    app.api.delayResponse('PUT /plans/{plan_id}');
    expect((await makeEdits(app, 51)).at(-1)).toEqual({ status: 'accepted' });
  });

  it('does not apply to Professional', async () => {
    const app = await openRoomPlan({ tier: 'professional' });
    app.setConnected(false);
    await makeEdits(app, 120);
    expect(selectPendingChangeCount(app.store.getState())).toBe(120);
  });
});

describe('revertLastStep', () => {
  it('restores a synced deletion on the server', async () => {
    const { api, store, planId, getPlan } = await openRoomPlan();
    store.dispatch(applyEdit(planId, createEdit(getPlan(), { deletedIds: ['top'] })));
    await waitUntilIdle();
    store.dispatch(revertLastStep(planId, 'undo'));
    await waitUntilIdle();
    expect(api.getPlan(planId).content).toMatchObject({ walls: { top: {} }, openings: { door: {} } });
  });

  it('redoes what was undone', async () => {
    const app = await openRoomPlan();
    app.editWall('top', { colorLeft: RED });
    app.store.dispatch(revertLastStep(app.planId, 'undo'));
    expect(app.getPlan().walls.top.colorLeft).not.toBe(RED);
    app.store.dispatch(revertLastStep(app.planId, 'redo'));
    expect(app.getPlan().walls.top.colorLeft).toBe(RED);
  });

  it('undoes 100 steps and no more', async () => {
    const app = await openRoomPlan();
    await makeEdits(app, 105);
    for (let count = 0; count < 105; count++) app.store.dispatch(revertLastStep(app.planId, 'undo'));
    expect(app.getPlan().walls.left.heightCm).toBe(255);
  });

  it('drops a step that another device has overwritten', async () => {
    const app = await openRoomPlan();
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.editWallElsewhere('top', { colorLeft: BLUE });
    await app.store.dispatch(refreshPlans());
    expect(app.store.dispatch(revertLastStep(app.planId, 'undo'))).toEqual({
      status: 'refused',
      reason: 'plan_changed',
    });
    expect(selectHasHistoryStep(app.store.getState(), app.planId, 'undo')).toBe(false);
  });
});
