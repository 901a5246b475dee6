import { canDeleteRoom, deleteRoom } from '..';
import {
  countWalls,
  createPlan,
  getEditedPlan,
  getFloorAreas,
  getRoomAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

it('keeps the wall that the next room needs', () => {
  const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
  const plan = getEditedPlan(deleteRoom(rooms, { roomId: getRoomAt(rooms, 600, 150).id }));
  expect([countWalls(plan), Object.keys(plan.rooms).length, getFloorAreas(plan)]).toEqual([
    4,
    1,
    [400 * 300],
  ]);
});

it('returns the floor of a nested room to the room around it', () => {
  const rooms = createPlan([
    RECTANGLE,
    [
      [100, 100],
      [200, 100],
      [200, 200],
      [100, 200],
      [100, 100],
    ],
  ]);
  expect(getFloorAreas(getEditedPlan(deleteRoom(rooms, { roomId: getRoomAt(rooms, 150, 150).id })))).toEqual([
    400 * 300,
  ]);
});

it('is not offered when every wall is shared', () => {
  const lines = [0, 200, 400, 600].flatMap(
    (offset) =>
      [
        [
          [0, offset],
          [600, offset],
        ],
        [
          [offset, 0],
          [offset, 600],
        ],
      ] as const,
  );
  const grid = createPlan(lines);
  expect([300, 100].map((x) => canDeleteRoom(grid, getRoomAt(grid, x, 300).id))).toEqual([false, true]);
});
