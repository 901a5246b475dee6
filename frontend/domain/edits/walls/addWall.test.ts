import { DEFAULT_WALL_COLOR, EMPTY_PLAN } from '@/domain/plan';
import type { Plan, WallKind } from '@/types/plan';

import { commitDraft, draftAddWall, findDrawnWall, paintRoomWalls, paintWallSide, updateRoom } from '..';
import {
  addWindowAt,
  applyDraft,
  assertApplied,
  countWalls,
  createPlan,
  getColorAt,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getRoomAt,
  getSideAt,
  getWallAt,
  RECTANGLE,
} from '../testing/planFixtures';

const RED = '#CF3F36';
const room = createPlan([RECTANGLE], { thicknessCm: 24, heightCm: 280 });

function draftWall(plan: Plan, [x1, y1]: number[], [x2, y2]: number[], kind: WallKind = 'wall') {
  return draftAddWall(plan, { start: { x: x1, y: y1 }, end: { x: x2, y: y2 }, kind });
}

function drawWall(plan: Plan, start: number[], end: number[], kind?: WallKind): Plan {
  return applyDraft(plan, draftWall(plan, start, end, kind));
}

it('discards a wall of zero length', () => {
  expect(drawWall(EMPTY_PLAN, [50, 50], [50, 50])).toBe(EMPTY_PLAN);
});

it('merges a wall drawn along an existing one', () => {
  const plan = drawWall(
    createPlan([
      [
        [0, 0],
        [400, 0],
      ],
    ]),
    [200, 0],
    [600, 0],
  );
  expect([countWalls(plan), getCorners(plan)]).toEqual([
    1,
    [
      [0, 0],
      [600, 0],
    ],
  ]);
});

it('leaves a red room red when a wall is added outside it', () => {
  const roomId = getRoomAt(room, 200, 150).id;
  const redRoom = getEditedPlan(
    paintRoomWalls(getEditedPlan(updateRoom(room, { roomId, floorColor: RED })), { roomId, color: RED }),
  );
  const plan = drawWall(redRoom, [200, 0], [200, -300]);
  expect(getRoomAt(plan, 200, 150)).toMatchObject({ id: roomId, floorColor: RED });
  expect([getColorAt(plan, 100, 1), getColorAt(plan, 300, 1), getColorAt(plan, 201, -150)]).toEqual([
    RED,
    RED,
    DEFAULT_WALL_COLOR,
  ]);
});

it('makes a wall inside a room a thin partition of the same height and colour', () => {
  const redRoom = getEditedPlan(paintRoomWalls(room, { roomId: getRoomAt(room, 200, 150).id, color: RED }));
  expect(getWallAt(drawWall(redRoom, [200, 0], [200, 310]), 200, 150)).toMatchObject({
    thicknessCm: 10,
    heightCm: 280,
    colorLeft: RED,
    colorRight: RED,
  });
});

it('makes a wall outside a room as thick as the one it starts from', () => {
  expect(getWallAt(drawWall(room, [410, 0], [700, 0]), 600, 0)).toMatchObject({
    thicknessCm: 24,
    heightCm: 280,
  });
});

it('continues the colours of a wall from either of its free ends', () => {
  const wall = createPlan([
    [
      [0, 0],
      [400, 0],
    ],
  ]);
  const painted = getEditedPlan(paintWallSide(wall, { ...getSideAt(wall, 200, 1), color: RED }));
  const plan = drawWall(drawWall(painted, [400, 0], [400, 300]), [0, 0], [0, 300]);
  expect([getColorAt(plan, 399, 150), getColorAt(plan, 1, 150)]).toEqual([RED, RED]);
});

it('makes a railing low and thin', () => {
  expect(getWallAt(drawWall(room, [410, 0], [700, 0], 'railing'), 600, 0)).toMatchObject({
    thicknessCm: 5,
    heightCm: 110,
  });
});

it('separates zones with a divider that takes no floor area', () => {
  expect(getFloorAreas(drawWall(createPlan([RECTANGLE]), [105, 0], [105, 310], 'divider'))).toEqual([
    100 * 300,
    300 * 300,
  ]);
});

it('stops short of a window and says why', () => {
  const plan = addWindowAt(room, 200, 310);
  const draft = draftWall(plan, [200, 0], [200, 500]);
  expect([draft.limitReason, getFloorAreas(applyDraft(plan, draft)).length]).toEqual([
    'opening_blocks_edit',
    1,
  ]);
});

it('stops at the maximum length and says why', () => {
  const { changes, limitReason } = draftWall(EMPTY_PLAN, [0, 0], [6000, 0]);
  expect([limitReason, changes.walls[0].x2]).toEqual(['wall_too_long', 5000]);
});

it('finds the last segment of a wall that crossed another', () => {
  const draft = draftWall(room, [200, 150], [700, 150]);
  const result = assertApplied(commitDraft(room, draft));
  expect(findDrawnWall(result, draft.changes.walls[0])).toEqual({
    wallId: getWallAt(result.plan, 600, 150).id,
    end: { x: 700, y: 150 },
  });
});
