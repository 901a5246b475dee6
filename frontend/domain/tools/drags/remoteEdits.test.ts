import { addSolidBlock, commitDraft, draftMoveWall, moveSolidBlock } from '@/domain/edits';
import { assertApplied, getEditedPlan, getRoomAt } from '@/domain/edits/testing/planFixtures';
import { applyChangeSet, createChangeSet, createItem } from '@/domain/plan';
import { createRoomPlan, requireApplied } from '@/domain/sync/testing/fixtures';
import type { PlacedItem, Plan } from '@/types/plan';

import { TestEditor } from '../testing/TestEditor';

const TABLE = createItem({
  id: 'table',
  productId: 'table',
  x: 150,
  y: 200,
  widthCm: 60,
  depthCm: 60,
  heightCm: 70,
});

function moveWall(plan: Plan, wallId: string, distanceCm: number): Plan {
  return requireApplied(commitDraft(plan, draftMoveWall(plan, { wallId, distanceCm }))).plan;
}

function setItem(plan: Plan, item: PlacedItem): Plan {
  return applyChangeSet(plan, createChangeSet({ items: [item] }));
}

/** Drags from `from` to `to`, with `editRemotely` applied to the plan before the finger lifts. */
function dragAcrossRemoteEdit(
  plan: Plan,
  from: [number, number],
  to: [number, number],
  editRemotely: (plan: Plan) => Plan,
): Plan {
  const editor = new TestEditor({ plan }).press(...from).moveTo(...to);
  return editor.updateContext({ plan: editRemotely(plan) }).release().context.plan;
}

it('drops an item under the finger, in its new colour, after someone else moved and repainted it', () => {
  const plan = dragAcrossRemoteEdit(setItem(createRoomPlan(), TABLE), [150, 200], [150, 260], (current) =>
    setItem(current, { ...TABLE, y: 100, color: '#0000AA' }),
  );
  expect(plan.items.table).toMatchObject({ x: 150, y: 260, color: '#0000AA' });
});

it('drops a wall under the finger after someone else moved it', () => {
  const plan = dragAcrossRemoteEdit(createRoomPlan(), [150, 400], [150, 300], (current) =>
    moveWall(current, 'bottom', 80),
  );
  expect(Math.abs(plan.walls.bottom.y1 - 300)).toBeLessThan(10);
});

it('drops a corner under the finger after someone else moved one of its walls', () => {
  const plan = dragAcrossRemoteEdit(createRoomPlan(), [0, 400], [-100, 300], (current) =>
    moveWall(current, 'bottom', 80),
  );
  expect(Math.hypot(plan.walls.bottom.x2 + 100, plan.walls.bottom.y2 - 300)).toBeLessThan(15);
});

it('drops a solid block under the finger after someone else moved it', () => {
  const { plan: original, roomId } = assertApplied(
    addSolidBlock(createRoomPlan(), { center: { x: 150, y: 200 }, widthCm: 80, depthCm: 80 }),
  );
  const plan = dragAcrossRemoteEdit(original, [150, 200], [150, 300], (current) =>
    getEditedPlan(moveSolidBlock(current, { roomId, offset: { x: 0, y: -100 } })),
  );
  expect(getRoomAt(plan, 150, 300).id).toBe(roomId);
});
