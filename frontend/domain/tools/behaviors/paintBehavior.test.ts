import { DEFAULT_WALL_COLOR } from '@/domain/plan';

import { createRoomPlan } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';

const plan = createRoomPlan();
const tool = { name: 'paint', color: '#AA0000', floorMaterial: null } as const;

it('paints only the tapped side of a wall', () => {
  const { walls } = new TestEditor({ plan, tool }).tap(200, 20).context.plan;
  expect(walls.top).toMatchObject({ colorRight: '#AA0000', colorLeft: DEFAULT_WALL_COLOR });
});

it('paints a floor with the colour and the material', () => {
  const { rooms } = new TestEditor({ plan, tool: { ...tool, floorMaterial: 'tiles' } }).tap(200, 150).context
    .plan;
  expect(Object.values(rooms)).toMatchObject([{ floorColor: '#AA0000', floorMaterial: 'tiles' }]);
});

it('keeps the material of a floor when the tool has none', () => {
  const editor = new TestEditor({ plan, tool: { ...tool, color: '#00AA00', floorMaterial: 'carpet' } }).tap(
    200,
    150,
  );
  const { rooms } = editor.updateContext({ tool }).tap(200, 150).context.plan;
  expect(Object.values(rooms)).toMatchObject([{ floorColor: '#AA0000', floorMaterial: 'carpet' }]);
});

it('makes one edit for each tap that changes something', () => {
  expect(
    new TestEditor({ plan, tool }).tap(200, 20).tap(200, 20).tap(700, 700).tap(380, 150).edits,
  ).toHaveLength(2);
});

it('pans on a drag', () => {
  const editor = new TestEditor({ plan, tool }).drag([200, 0], [200, 100]);
  expect(editor.navigationSteps).toHaveLength(1);
  expect(editor.edits).toEqual([]);
});

it('only selects in a read-only plan', () => {
  expect(new TestEditor({ plan, tool, isReadOnly: true }).tap(200, 20).effects).toMatchObject([
    { type: 'select' },
  ]);
});
