import { createTestStore } from '@/dev/testing/createTestStore';
import { createMemoryStorage } from '@/dev/testing/memoryStorage';
import { openPlan, openRoomPlan, waitUntilIdle, type OpenPlan } from '@/dev/testing/syncFixtures';
import { applyChangeSet, createChangeSet, createWall, EMPTY_PLAN, repairPlan } from '@/domain/plan';
import { BLUE, RED } from '@/domain/sync/testing/fixtures';
import type { Plan } from '@/types/plan';

import { selectIsSaving, selectPlanDocumentStatus, selectPlanList } from '../plans';
import { loadPlan, savePlans, selectHasStorageFailure } from '../sync';

const MAX_ROW_BYTES = 512 * 1024;

function createLargePlan(): Plan {
  const walls = Array.from({ length: 2000 }, (_, index) =>
    createWall({ id: `wall-${index}`, x1: index * 40, y1: 0, x2: index * 40, y2: 300 }),
  );
  return repairPlan(applyChangeSet(EMPTY_PLAN, createChangeSet({ walls })));
}

function getKeys({ storage }: OpenPlan, pattern: RegExp): string[] {
  return [...storage.rows.keys()].filter((key) => pattern.test(key));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe('storage', () => {
  it('has an offline edit before the edit counts as saved', async () => {
    const app = await openRoomPlan();
    app.setConnected(false);
    app.editWall('top', { colorLeft: RED });
    expect(selectIsSaving(app.store.getState(), app.planId)).toBe(true);
    await waitUntilIdle();
    expect(selectIsSaving(app.store.getState(), app.planId)).toBe(false);
    expect((await app.relaunch()).getPlan().walls.top.colorLeft).toBe(RED);
  });

  it('holds one row per queued operation, until the server has it', async () => {
    const app = await openRoomPlan();
    app.setConnected(false);
    for (const heightCm of [260, 270, 280]) app.editWall('left', { heightCm });
    await waitUntilIdle();
    expect(getKeys(app, /\/queue\//)).toHaveLength(3);
    app.setConnected(true);
    await waitUntilIdle();
    expect(getKeys(app, /\/queue\//)).toEqual([]);
  });

  it('splits a large plan into rows under 512 KB and reads it back', async () => {
    const app = await openRoomPlan({ content: createLargePlan() });
    app.setConnected(false);
    expect(getKeys(app, /\/base\//).length).toBeGreaterThan(1);
    for (const value of app.storage.rows.values())
      expect(Buffer.byteLength(value)).toBeLessThan(MAX_ROW_BYTES);
    expect((await app.relaunch()).getPlan()).toEqual(app.api.getPlan(app.planId).content);
  });

  it('writes only the changed entities for an edit of a large plan', async () => {
    const app = await openRoomPlan({ content: createLargePlan() });
    const setItem = jest.spyOn(app.storage, 'setItem');
    app.editWall('wall-7', { colorLeft: RED });
    await waitUntilIdle();
    expect(app.getListItem()?.syncState).toBe('synced');
    expect(setItem.mock.calls.reduce((length, [, value]) => length + value.length, 0)).toBeLessThan(4000);
  });

  it('compacts the deltas into a snapshot', async () => {
    const app = await openRoomPlan();
    for (let index = 1; index <= 110; index++) {
      app.editWall('left', { heightCm: 250 + index });
      await waitUntilIdle();
    }
    app.setConnected(false);
    expect(getKeys(app, /\/base\//).length).toBeLessThan(20);
    expect((await app.relaunch()).getPlan().walls.left.heightCm).toBe(360);
  });

  it('lists the plans without reading their content', async () => {
    const app = await openRoomPlan();
    const multiGet = jest.spyOn(app.storage, 'multiGet');
    const store = await createTestStore(app);
    expect(selectPlanList(store.getState(), 'live')).toHaveLength(1);
    expect(multiGet.mock.calls.flatMap(([keys]) => keys).filter((key) => key.includes('/base/'))).toEqual([]);
  });

  it('leaves rows of another format version alone', async () => {
    const app = await openRoomPlan();
    const key = `account/${app.user.id}/sync-v2/plans/${app.planId}/head`;
    app.storage.rows.set(key, 'unknown');
    expect((await app.relaunch()).storage.rows.get(key)).toBe('unknown');
  });

  it('fetches content again when its rows are damaged', async () => {
    const app = await openRoomPlan();
    for (const key of getKeys(app, /\/base\//)) app.storage.rows.set(key, '1:{"walls":');
    expect((await app.relaunch()).getPlan()).toEqual(app.api.getPlan(app.planId).content);
  });

  it('keeps a queue that cannot be read, and reports an error', async () => {
    const app = await openRoomPlan();
    app.api.setReachable(false);
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.api.setReachable(true);
    for (const key of getKeys(app, /\/base\//)) app.storage.rows.delete(key);
    const store = await createTestStore(app);
    await store.dispatch(loadPlan(app.planId, 'always'));
    expect(selectPlanDocumentStatus(store.getState(), app.planId)).toBe('error');
    expect(getKeys(app, /\/queue\//)).toHaveLength(1);
  });
});

describe('a restored backup', () => {
  it('does not keep the original phone from saving', async () => {
    const app = await openRoomPlan();
    const copy = {
      keyValueStorage: createMemoryStorage(app.storage.rows),
      secureStorage: createMemoryStorage(),
    };
    const newPhone = await openPlan({ ...app, services: { ...app.services, ...copy } }, app.planId);
    newPhone.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.editWall('left', { colorLeft: BLUE });
    await waitUntilIdle();
    expect(app.api.getPlan(app.planId).content.walls).toMatchObject({
      top: { colorLeft: RED },
      left: { colorLeft: BLUE },
    });
  });
});

describe('a kill', () => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'after %i writes of a merge loses no saved edit',
    async (writeCount) => {
      const app = await openRoomPlan();
      app.setConnected(false);
      app.editWall('top', { colorLeft: RED });
      app.editWallElsewhere('left', { colorLeft: BLUE });
      await waitUntilIdle();
      app.storage.failWritesAfter(writeCount);
      app.setConnected(true);
      await waitUntilIdle();
      app.setConnected(false);

      const relaunched = await app.relaunch();
      expect(relaunched.getPlan().walls.top.colorLeft).toBe(RED);
      relaunched.editWall('right', { colorLeft: RED });
      relaunched.setConnected(true);
      await waitUntilIdle();
      const { walls } = app.api.getPlan(app.planId).content;
      expect([walls.top, walls.left, walls.right].map((wall) => wall.colorLeft)).toEqual([RED, BLUE, RED]);
      expect(relaunched.getPlan().walls).toEqual(walls);
    },
  );
});

describe('a full device', () => {
  it('reports the failure, keeps the other rows, and saves once there is space', async () => {
    const app = await openRoomPlan();
    app.setConnected(false);
    const rows = new Map(app.storage.rows);
    app.storage.failWritesAfter(0);
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    expect([
      selectHasStorageFailure(app.store.getState()),
      selectIsSaving(app.store.getState(), app.planId),
    ]).toEqual([true, true]);
    expect(app.storage.rows).toEqual(rows);

    app.storage.failWritesAfter(Infinity);
    await app.store.dispatch(savePlans());
    expect(selectHasStorageFailure(app.store.getState())).toBe(false);
    expect((await app.relaunch()).getPlan().walls.top.colorLeft).toBe(RED);
  });

  it('still sends edits, and the next launch does not reuse their sequence numbers', async () => {
    const app = await openRoomPlan();
    app.storage.failWritesAfter(0);
    app.editWall('top', { colorLeft: RED });
    await waitUntilIdle();
    app.setConnected(false);

    const relaunched = await app.relaunch();
    relaunched.editWall('left', { colorLeft: BLUE });
    relaunched.setConnected(true);
    await waitUntilIdle();
    expect(app.api.getPlan(app.planId).content.walls).toMatchObject({
      top: { colorLeft: RED },
      left: { colorLeft: BLUE },
    });
  });
});
