import { applyChangeSet, createChangeSet, createWall, diffPlans, EMPTY_PLAN } from '@/domain/plan';
import type { ChangeSet } from '@/types/plan';
import type { PlanSyncResponse } from '@/types/sync';

import { applySyncResponse, createReplica, enqueueChanges } from './replica';
import { BLUE, createRoomPlan, RED } from './testing/fixtures';

const base = createRoomPlan();
const redTop = createChangeSet({ walls: [{ ...base.walls.top, colorLeft: RED, updatedAt: 10 }] });
const redLeft = createChangeSet({ walls: [{ ...base.walls.left, colorLeft: RED, updatedAt: 11 }] });
const blueRight = createChangeSet({ walls: [{ ...base.walls.right, colorLeft: BLUE, updatedAt: 12 }] });
const replica = enqueueChanges(enqueueChanges(createReplica(base, 3), redTop, 1), redLeft, 2);
const allocateSequenceNumber = () => 9;

function createResponse(
  version: number,
  lastAppliedSequenceNumber: number,
  changes: ChangeSet,
): PlanSyncResponse {
  const plan = {
    id: 'plan',
    name: 'Flat',
    version,
    createdAt: '',
    updatedAt: '',
    deletedAt: null,
    readOnly: false,
  };
  return {
    plan,
    lastAppliedSequenceNumber,
    serverTimeMs: 0,
    changes: JSON.parse(JSON.stringify({ ...changes, editors: [] })),
  };
}

describe('applySyncResponse', () => {
  it('drops acknowledged operations and sees no conflict in their echo', () => {
    const update = applySyncResponse(replica, createResponse(4, 1, redTop), allocateSequenceNumber);
    expect(update.merge).toBeNull();
    expect(update.replica).toMatchObject({ baseVersion: 4, queue: [{ sequenceNumber: 2 }] });
    expect(update.replica.plan).toBe(replica.plan);
  });

  it('moves forward without a merge when nothing is pending', () => {
    const update = applySyncResponse(
      createReplica(base, 3),
      createResponse(4, 0, blueRight),
      allocateSequenceNumber,
    );
    expect(update.merge).toBeNull();
    expect(update.replica.plan.walls.right.colorLeft).toBe(BLUE);
  });

  it('replaces the queue with one newly numbered operation after a merge', () => {
    const { replica: merged } = applySyncResponse(
      replica,
      createResponse(4, 0, blueRight),
      allocateSequenceNumber,
    );
    expect(merged.queue).toEqual([
      { sequenceNumber: 9, changes: createChangeSet({ walls: [...redTop.walls, ...redLeft.walls] }) },
    ]);
    expect(applyChangeSet(merged.base, merged.queue[0].changes)).toEqual(merged.plan);
  });

  it('takes the whole content of a server that is at an earlier version', () => {
    const serverPlan = applyChangeSet(base, createChangeSet({ deletedIds: ['door'] }));
    const response = createResponse(2, 0, diffPlans(EMPTY_PLAN, serverPlan));
    expect(applySyncResponse(createReplica(base, 3), response, allocateSequenceNumber).replica.base).toEqual(
      serverPlan,
    );
  });
});

describe('enqueueChanges', () => {
  it('sends the repairs of an unrepaired base with the first operation', () => {
    const unrepaired = { ...base, rooms: {} };
    const changes = createChangeSet({ walls: [createWall({ x1: 900, y1: 0, x2: 900, y2: 100 })] });
    const edited = enqueueChanges(createReplica(unrepaired, 1), changes, 1);
    expect(edited.queue[0].changes.rooms).toHaveLength(1);
    expect(applyChangeSet(unrepaired, edited.queue[0].changes)).toEqual(edited.plan);
  });
});
