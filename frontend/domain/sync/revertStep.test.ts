import { commitDraft, draftMoveWall } from '@/domain/edits';
import { createOpening, createWall, diffPlans, getRoomAreas, isChangeSetEmpty } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { EMPTY_HISTORY, MAX_HISTORY_STEP_COUNT, recordEdit, recordReversal } from './history';
import { revertStep } from './revertStep';
import {
  BLUE,
  createEdit,
  createRoomPlan,
  createWallEdit,
  editPlan,
  editWall,
  RED,
  requireApplied,
  storeEdit,
} from './testing/fixtures';

const original = createRoomPlan();
const painted = storeEdit(original, createWallEdit(original, 'top', { colorLeft: RED, colorRight: RED }), 10);
const partition = createWall({ id: 'partition', x1: 200, y1: 0, x2: 200, y2: 400 });

function moveWall(plan: Plan, wallId: string, distanceCm: number): ReturnType<typeof storeEdit> {
  return storeEdit(plan, commitDraft(plan, draftMoveWall(plan, { wallId, distanceCm })), 10);
}

describe('revertStep', () => {
  it('moves a wall back after its neighbour was moved too, and leaves the neighbour', () => {
    const moved = moveWall(original, 'bottom', 100);
    const undo = requireApplied(revertStep(moveWall(moved.plan, 'left', 50).plan, moved.step));
    expect(isChangeSetEmpty(diffPlans(moveWall(original, 'left', 50).plan, undo.plan))).toBe(true);
  });

  it('refuses to remove a partition when that would open a room that was resized since', () => {
    const added = storeEdit(original, createEdit(original, { walls: [partition] }), 10);
    expect(revertStep(moveWall(added.plan, 'right', 50).plan, added.step)).toBeNull();
  });

  it('refuses to move back a wall that a new partition has split', () => {
    const moved = moveWall(original, 'bottom', 100);
    const divided = editPlan(moved.plan, { walls: [{ ...partition, y2: moved.plan.walls.bottom.y1 }] }, 20);
    expect(revertStep(divided, moved.step)).toBeNull();
  });

  it('restores a deleted wall with its door, and names both in restoredIds', () => {
    const deletion = storeEdit(original, createEdit(original, { deletedIds: ['top'] }), 10);
    const undo = requireApplied(revertStep(deletion.plan, deletion.step));
    expect(isChangeSetEmpty(diffPlans(original, undo.plan))).toBe(true);
    expect(undo.changes.restoredIds.sort()).toEqual(['door', 'top']);
  });

  it('reverts only the fields that still hold the value that the step wrote', () => {
    const repainted = editWall(painted.plan, 'top', { colorRight: BLUE, heightCm: 300 }, 20);
    expect(requireApplied(revertStep(repainted, painted.step)).plan.walls.top).toMatchObject({
      colorLeft: original.walls.top.colorLeft,
      colorRight: BLUE,
      heightCm: 300,
    });
  });

  it('does not revert one coordinate of a wall that was moved again', () => {
    const plan = editPlan(
      original,
      { walls: [createWall({ id: 'free', x1: 900, y1: 0, x2: 900, y2: 300 })] },
      5,
    );
    const moved = storeEdit(plan, createWallEdit(plan, 'free', { x1: 1000, x2: 1000 }), 10);
    expect(revertStep(editWall(moved.plan, 'free', { x2: 1100 }, 20), moved.step)).toBeNull();
  });

  it('does not bring back a changed entity that was deleted since', () => {
    expect(revertStep(editPlan(painted.plan, { deletedIds: ['top'] }, 20), painted.step)).toBeNull();
  });

  it('refuses to remove a wall that has gained an opening', () => {
    const added = storeEdit(original, createEdit(original, { walls: [partition] }), 10);
    const withDoor = editPlan(
      added.plan,
      { openings: [createOpening({ wallId: 'partition', offsetCm: 100 })] },
      20,
    );
    expect(revertStep(withDoor, added.step)).toBeNull();
  });

  it('joins a restored wall with one that was drawn across it since', () => {
    const divided = editPlan(original, { walls: [partition] }, 5);
    const deletion = storeEdit(divided, createEdit(divided, { deletedIds: ['partition'] }), 10);
    const crossed = editPlan(
      deletion.plan,
      { walls: [createWall({ x1: 0, y1: 200, x2: 600, y2: 200 })] },
      20,
    );
    expect(getRoomAreas(requireApplied(revertStep(crossed, deletion.step)).plan)).toHaveLength(4);
  });

  it('treats the reversal of an automatic change as automatic', () => {
    const added = storeEdit(original, createEdit(original, { walls: [partition] }), 10);
    const undone = storeEdit(added.plan, revertStep(added.plan, added.step), 20);
    expect(undone.plan).toEqual(original);
  });
});

describe('history', () => {
  it('holds only the entities that an edit touched and the openings on them', () => {
    expect(painted.step.before).toEqual({
      walls: { top: original.walls.top },
      openings: original.openings,
      rooms: {},
      items: {},
    });
  });

  it('drops the oldest step beyond the limit', () => {
    const steps = Array.from({ length: MAX_HISTORY_STEP_COUNT + 1 }, (_, index) => ({
      ...painted.step,
      automaticIds: [`${index}`],
    }));
    expect(steps.reduce(recordEdit, EMPTY_HISTORY).undo).toEqual(steps.slice(1));
  });

  it('clears the redo stack on a new edit', () => {
    const undone = recordReversal(recordEdit(EMPTY_HISTORY, painted.step), 'undo', painted.step);
    expect(undone.redo).toHaveLength(1);
    expect(recordEdit(undone, painted.step).redo).toEqual([]);
  });
});
