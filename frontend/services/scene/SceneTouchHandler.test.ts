import { addTestItems, createTestItem, TEST_PRODUCT_INDEX } from '@/dev/testing/itemFixtures';
import type { Point } from '@/domain/geometry';
import { BLUE, createRoomPlan } from '@/domain/sync/testing/fixtures';
import type { Plan } from '@/types/plan';

import type { PlanStage } from './PlanStage';
import { SceneTouchHandler } from './SceneTouchHandler';

const sofa = createTestItem('sofa', 300, 200);

/** Drags the sofa on a stage whose screen points are plan points, and replaces the plan before the release. */
function dragAcrossRemoteEdit(remotePlan: Plan) {
  const stage = {
    content: {
      plan: addTestItems(createRoomPlan(), sofa),
      products: TEST_PRODUCT_INDEX,
      selection: { type: 'item', itemId: sofa.id },
    },
    findPointOnItem: (point: Point) => ({ ...point, heightCm: 0 }),
    findLevelPoint: (point: Point) => point,
    showPreview: () => undefined,
    stopInertia: () => undefined,
  };
  const handler = new SceneTouchHandler(stage as unknown as PlanStage);
  handler.beginTouch(sofa);
  handler.startDrag(true);
  handler.updateDrag('rotate', { x: 340, y: 200 }, { x: 40, y: 0 });
  stage.content.plan = remotePlan;
  return handler.finishDrag('rotate', { x: 0, y: 0 });
}

it('keeps the colour that someone else gave the item during the drag', () => {
  const draft = dragAcrossRemoteEdit(addTestItems(createRoomPlan(), { ...sofa, color: BLUE }));
  expect(draft?.changes.items).toMatchObject([{ x: 340, color: BLUE }]);
});

it('does not bring back an item that someone else deleted during the drag', () => {
  expect(dragAcrossRemoteEdit(createRoomPlan())).toBeNull();
});
