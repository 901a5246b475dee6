import { OWN_PARTICIPANT_ID } from '@/dev/inMemoryApi/planSharing';
import { createSharedPlanServices } from '@/dev/testing/sharingFixtures';
import { openPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { BLUE, RED } from '@/domain/sync/testing/fixtures';

import { revertLastStep, selectPlanDocumentStatus, selectPlanRecord } from '../plans';
import { endSession } from '../session';
import { selectPresence } from '../sharing';
import { SILENCE_TIMEOUT_MS } from '../sharing/liveConnection';
import { MAX_RETRY_DELAY_MS } from './retryTimer';
import { followPlan } from './syncThunks';

async function openLivePlan(): Promise<OpenPlan & { unfollowPlan?: () => void }> {
  const testServices = createSharedPlanServices({ role: 'owner', tier: 'starter' });
  const app = await openPlan(testServices, testServices.planId);
  const unfollowPlan = app.store.dispatch(followPlan(app.planId));
  await waitUntilIdle();
  return { ...app, unfollowPlan };
}

/** The remote edit reaches the server first, while this device's edit is still unsent. */
async function editConcurrently(app: OpenPlan, localWallId: string, remoteWallId: string): Promise<void> {
  app.editWall(localWallId, { colorLeft: RED });
  app.editWallElsewhere(remoteWallId, { colorLeft: BLUE });
  await waitUntilIdle();
}

afterEach(() => jest.useRealTimers());

describe('a remote edit', () => {
  it('arrives with no request', async () => {
    const app = await openLivePlan();
    const requestCount = app.api.requests.length;
    app.editWallElsewhere('left', { colorLeft: BLUE });
    await waitUntilIdle();
    expect(app.getPlan().walls.left.colorLeft).toBe(BLUE);
    expect(app.api.requests).toHaveLength(requestCount);
  });

  it('is stored for the next launch', async () => {
    const app = await openLivePlan();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    await waitUntilIdle();
    app.setConnected(false);
    expect((await app.relaunch()).getPlan().walls.left.colorLeft).toBe(BLUE);
  });

  it('is fetched when it was made while the app was in the background', async () => {
    const app = await openLivePlan();
    app.appActivity.setValue(false);
    app.editWallElsewhere('left', { colorLeft: BLUE });
    app.editWallElsewhere('top', { colorLeft: BLUE });
    app.appActivity.setValue(true);
    await waitUntilIdle();
    expect(app.getPlan()).toEqual(app.api.getPlan(app.planId).content);
  });

  it('stays when the user undoes their own edit', async () => {
    const app = await openLivePlan();
    const { colorLeft } = app.getPlan().walls.top;
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.editWallElsewhere('top', { colorRight: BLUE });
    await waitUntilIdle();
    app.store.dispatch(revertLastStep(app.planId, 'undo'));
    expect(app.getPlan().walls.top).toMatchObject({ colorLeft, colorRight: BLUE });
  });
});

describe('a conflict', () => {
  it('is not reported for simultaneous edits of different walls', async () => {
    const app = await openLivePlan();
    await editConcurrently(app, 'top', 'left');
    const { top, left } = app.api.getPlan(app.planId).content.walls;
    expect([top.colorLeft, left.colorLeft, app.getListItem()?.syncState]).toEqual([RED, BLUE, 'synced']);
  });

  it('is reported when a simultaneous edit replaces the user’s own', async () => {
    const app = await openLivePlan();
    await editConcurrently(app, 'top', 'top');
    expect([app.getPlan().walls.top.colorLeft, app.getListItem()?.syncState]).toEqual([BLUE, 'conflict']);
  });

  it('is reported for edits that were made offline', async () => {
    const app = await openLivePlan();
    app.setConnected(false);
    await editConcurrently(app, 'top', 'left');
    app.setConnected(true);
    await waitUntilIdle();
    expect(app.getListItem()?.syncState).toBe('conflict');
  });
});

describe('the socket', () => {
  it('reconnects after a drop and catches up', async () => {
    const app = await openLivePlan();
    jest.useFakeTimers();
    app.api.dropSockets(app.planId);
    await waitUntilIdle();
    app.editWallElsewhere('left', { colorLeft: BLUE });
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(app.getPlan().walls.left.colorLeft).toBe(BLUE);
  });

  it('is replaced when the server falls silent', async () => {
    const app = await openLivePlan();
    const [firstHello] = app.api.getHellos(app.planId);
    jest.useFakeTimers();
    app.api.broadcast(app.planId, { type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS + MAX_RETRY_DELAY_MS);
    expect(app.api.getHellos(app.planId)).toHaveLength(1);
    expect(app.api.getHellos(app.planId)[0]).not.toBe(firstHello);
  });

  it.each([
    ['the plan is closed', (app) => app.unfollowPlan?.()],
    ['the app goes to the background', (app) => app.appActivity.setValue(false)],
    ['the user signs out', (app) => void app.store.dispatch(endSession('signed_out'))],
  ] satisfies [string, (app: Awaited<ReturnType<typeof openLivePlan>>) => void][])(
    'closes when %s',
    async (_name, endUse) => {
      const app = await openLivePlan();
      expect(app.api.getHellos(app.planId)).toHaveLength(1);
      endUse(app);
      expect(app.api.getHellos(app.planId)).toEqual([]);
    },
  );
});

it('leaves the user out of the presence', async () => {
  const { api, planId, store } = await openLivePlan();
  const other = { id: 'other', displayName: 'Kim', isOwner: false };
  const participants = [{ id: OWN_PARTICIPANT_ID, displayName: 'Alex', isOwner: true }, other];
  api.broadcast(planId, { type: 'presence', participants, viewerCount: 2 });
  expect(selectPresence(store.getState(), planId)).toEqual({ participants: [other], viewerCount: 2 });
});

it('follows a rename and a deletion on another device', async () => {
  const { api, planId, store } = await openLivePlan();
  const { content: _content, ...summary } = api.getPlan(planId);
  const plan = { ...summary, name: 'Elm Road', deletedAt: summary.updatedAt };
  api.broadcast(planId, { type: 'state', plan, participantId: OWN_PARTICIPANT_ID });
  expect(selectPlanRecord(store.getState(), planId)?.summary.name).toBe('Elm Road');
  expect(selectPlanDocumentStatus(store.getState(), planId)).toBe('deleted');
});
