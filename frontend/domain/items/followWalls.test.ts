import { addSolidBlock, moveCorner, moveSolidBlock, moveWall, setWallThickness } from '@/domain/edits';
import {
  assertApplied,
  createPlan,
  getEditedPlan,
  getSideAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '@/domain/edits/testing/planFixtures';
import { typeLength } from '@/domain/edits/testing/typeLength';
import { applyChangeSet, createChangeSet, createItem, type EditResult } from '@/domain/plan';
import { TestEditor } from '@/domain/tools/testing/TestEditor';
import type { PlacedItem, Plan } from '@/types/plan';

import { findWallContacts } from './wallContacts';

// The room's inside faces are at x = 5 and 405, and at y = 5 and 305.
const room = createPlan([RECTANGLE]);
const SOFA = { id: 'sofa', x: 200, y: 50, widthCm: 200, depthCm: 90, heightCm: 80 };

function addItems(plan: Plan, ...items: Partial<PlacedItem>[]): Plan {
  const placedItems = items.map((fields) => createItem({ ...SOFA, productId: 'product', ...fields }));
  return applyChangeSet(plan, createChangeSet({ items: placedItems }));
}

function dragWallOutwards(plan: Plan, x: number, y: number, distanceCm: number): EditResult {
  return moveWall(plan, { wallId: getSideAt(plan, x, y).wallId, distanceCm });
}

function getCenter(result: EditResult, itemId = 'sofa'): number[] {
  const { x, y } = getEditedPlan(result).items[itemId];
  return [x, y];
}

it('moves a piece with the wall behind it, in the same edit', () => {
  const { changes } = assertApplied(dragWallOutwards(addItems(room, {}), 200, 0, 60));
  expect(changes.items).toMatchObject([{ x: 200, y: -10 }]);
});

it('moves a piece when its room is given another length', () => {
  const plan = addItems(room, { y: 260, rotationDeg: 180 });
  expect(getCenter(typeLength(plan, [404, 150], 350))).toEqual([200, 310]);
});

it('keeps a piece on the face of a wall that gets thicker', () => {
  const plan = addItems(createPlan([RECTANGLE, RIGHT_ROOM]), { x: 360, y: 150, rotationDeg: 90 });
  const { wallId, side } = getSideAt(plan, 412, 150);
  expect(getCenter(setWallThickness(plan, { wallId, thicknessCm: 30, fixedSide: side }))).toEqual([340, 150]);
});

it('keeps a piece in its corner when the wall beside it moves', () => {
  expect(getCenter(dragWallOutwards(addItems(room, { x: 305 }), 410, 150, 40))).toEqual([345, 50]);
});

it('leaves a piece where it is when the wall behind it only stretches', () => {
  expect(assertApplied(dragWallOutwards(addItems(room, {}), 0, 150, 40)).changes.items).toEqual([]);
});

it('leaves a piece that stands clear of the wall', () => {
  expect(getCenter(dragWallOutwards(addItems(room, { y: 60 }), 200, 0, 60))).toEqual([200, 60]);
});

it('leaves a locked piece', () => {
  expect(getCenter(dragWallOutwards(addItems(room, { locked: true }), 200, 0, 60))).toEqual([200, 50]);
});

it('carries what lies on a piece, and not what hangs above it', () => {
  const small = { widthCm: 30, depthCm: 30, heightCm: 20 };
  const plan = addItems(
    room,
    {},
    { ...small, id: 'cushion', elevationCm: 45 },
    { ...small, id: 'pendant', elevationCm: 200 },
  );
  const result = dragWallOutwards(plan, 200, 0, 60);
  expect([getCenter(result, 'cushion'), getCenter(result, 'pendant')]).toEqual([
    [200, -10],
    [200, 50],
  ]);
});

it('turns a piece with its wall', () => {
  const move = { from: { x: 410, y: 0 }, to: { x: 410, y: -200 }, keepSquare: false };
  const plan = getEditedPlan(moveCorner(addItems(room, {}), move));
  expect(findWallContacts(plan, plan.items.sofa)).toHaveLength(1);
});

it('takes a picture along with the column that it hangs on', () => {
  const { plan, roomId } = assertApplied(
    addSolidBlock(room, { center: { x: 200, y: 150 }, widthCm: 60, depthCm: 60 }),
  );
  const picture = { id: 'picture', y: 182, widthCm: 40, depthCm: 4, elevationCm: 140 };
  const result = moveSolidBlock(addItems(plan, picture), { roomId, offset: { x: 70, y: 20 } });
  expect(getCenter(result, 'picture')).toEqual([270, 202]);
});

it('shows a piece at its new position while its wall is dragged', () => {
  const { preview } = new TestEditor({ plan: addItems(room, {}) }).press(350, 0).moveTo(350, -100);
  expect(preview).toMatchObject({ items: [{ y: -50 }], hiddenIds: expect.arrayContaining(['sofa']) });
});
