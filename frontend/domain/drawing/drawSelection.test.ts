import { createPlan, getSideAt, RECTANGLE } from '@/domain/edits/testing/planFixtures';
import { getBounds } from '@/domain/geometry';
import { createOpening, createWall } from '@/domain/plan';

import { drawPreview } from './drawPreview';
import { drawHighlights, drawSelection } from './drawSelection';
import { getEntityBounds, getSelectionBounds, getSelectionHandles } from './selectionGeometry';
import { getFillColorAt, getSubpaths } from './testing/pathPoints';
import { createSingleRoomPlan, getRoomAt, getWallAt, withOpening, withWall } from './testing/samplePlans';

const plan = withOpening(withWall(createSingleRoomPlan(), 200, 0, { colorRight: '#AA2222' }), 200, 300, {
  id: 'door',
});
const wallId = getWallAt(plan, 200, 0).id;

test('a selected wall is accent, with the colour of the chosen side beside it', () => {
  const shapes = drawSelection(plan, { type: 'wall', wallId, side: 'right' });
  expect([-15, 1, 15].map((y) => getFillColorAt(shapes, 200, y))).toEqual([null, 'accent', '#AA2222']);
});

test('a selected room is outlined without tinting its floor', () => {
  const shapes = drawSelection(plan, { type: 'room', roomId: getRoomAt(plan, 200, 150).id });
  expect(shapes).toMatchObject([{ type: 'stroke', color: 'accent' }]);
});

test('a wall has a handle at each end', () => {
  expect(getSelectionHandles(plan, { type: 'wall', wallId, side: 'left' })).toEqual([
    { type: 'corner', point: { x: 0, y: 0 } },
    { type: 'corner', point: { x: 400, y: 0 } },
  ]);
});

describe('a wall with a partition on its far side', () => {
  // prettier-ignore
  const partitioned = createPlan([RECTANGLE, [[0, 150], [410, 150]], [[200, 0], [200, 150]]]);
  const selection = { type: 'wall', ...getSideAt(partitioned, 100, 152) } as const;

  test('is highlighted from corner to corner', () => {
    const shapes = drawSelection(partitioned, selection);
    expect([100, 300].map((x) => getFillColorAt(shapes, x, 151))).toEqual(['accent', 'accent']);
  });

  test('has its handles at the corners of the room', () => {
    expect(getSelectionHandles(partitioned, selection).map(({ point }) => point.x)).toEqual([0, 410]);
  });

  test('is highlighted up to the partition when selected from that side', () => {
    const shapes = drawSelection(partitioned, { type: 'wall', ...getSideAt(partitioned, 100, 148) });
    expect([100, 300].map((x) => getFillColorAt(shapes, x, 151))).toEqual(['accent', null]);
  });
});

test('an opening has a handle at each edge', () => {
  expect(getSelectionHandles(plan, { type: 'opening', openingId: 'door' })).toMatchObject([
    { type: 'openingEdge', end: 'start', point: { x: 240, y: 300 } },
    { type: 'openingEdge', end: 'end', point: { x: 160, y: 300 } },
  ]);
});

test.each([
  { type: 'wall', wallId: 'deleted', side: 'left' },
  { type: 'opening', openingId: 'deleted' },
  { type: 'room', roomId: 'deleted' },
] as const)('a deleted $type that is still selected draws nothing', (selection) => {
  expect(drawSelection(plan, selection)).toEqual([]);
  expect(getSelectionHandles(plan, selection)).toEqual([]);
  expect(getSelectionBounds(plan, selection)).toBeNull();
});

test('highlights outline the named entities and skip unknown ids', () => {
  const [glow] = drawHighlights(plan, [wallId, 'deleted']);
  expect(glow).toMatchObject({ type: 'stroke', color: 'highlight' });
  expect(getSubpaths(glow.path).map(getBounds)).toEqual([{ minX: -10, minY: -10, maxX: 410, maxY: 10 }]);
});

test('the bounds of a door include its swing', () => {
  expect(getEntityBounds(plan, ['door'])?.minY).toBeCloseTo(210);
});

test('a preview draws only accentIds in the accent colour', () => {
  const wall = createWall({ x1: 0, y1: 0, x2: 400, y2: 0 });
  const door = createOpening({ wallId: wall.id, offsetCm: 100 });
  const shapes = drawPreview({ walls: [wall], openings: [door], accentIds: [door.id] });
  expect([getFillColorAt(shapes, 50, 1), getFillColorAt(shapes, 102, 50)]).toEqual(['wall', 'accent']);
});
