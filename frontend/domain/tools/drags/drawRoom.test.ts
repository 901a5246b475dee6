import { createPlanFromWalls, getRoomAreas } from '@/domain/plan';

import { createRoomPlan, getLiveLengths } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';

const tool = { name: 'room' } as const;

it('draws a rectangle with round inside sizes', () => {
  const editor = new TestEditor({ tool }).drag([0, 0], [413, 308]);
  expect(getRoomAreas(editor.context.plan)).toMatchObject([{ floorAreaCm2: 400 * 300 }]);
});

it('shows the inside sizes when dragged up and to the left', () => {
  expect(getLiveLengths(new TestEditor({ tool }).press(0, 0).moveTo(-413, -308).preview)).toEqual([400, 300]);
});

it('shares the wall of a room that it is drawn against', () => {
  const editor = new TestEditor({ tool, plan: createRoomPlan() }).drag([410, 8], [700, 288]);
  expect(getRoomAreas(editor.context.plan)).toHaveLength(2);
  expect(Object.keys(editor.context.plan.walls)).toHaveLength(7);
});

it('measures from the face of a thicker shared wall', () => {
  const plan = createPlanFromWalls([{ x1: 0, y1: 0, x2: 0, y2: 300, thicknessCm: 30 }]);
  const editor = new TestEditor({ tool, plan }).press(0, 0).moveTo(320, 300);
  const [widthCm, depthCm] = getLiveLengths(editor.preview);
  expect(getRoomAreas(editor.release().context.plan)).toMatchObject([{ floorAreaCm2: widthCm * depthCm }]);
});

it('adds nothing for a drag along a line', () => {
  expect(new TestEditor({ tool }).drag([0, 0], [400, 14]).edits).toEqual([]);
});
