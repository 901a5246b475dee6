import type { Plan } from '@/types/plan';

import { paintRoomWalls, paintWallSide, splitWall } from '..';
import {
  createPlan,
  getColorAt,
  getEditedPlan,
  getRoomAt,
  getSideAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const RED = '#CF3F36';
const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);

function paintAt(plan: Plan, x: number, y: number): Plan {
  return getEditedPlan(paintWallSide(plan, { ...getSideAt(plan, x, y), color: RED }));
}

function getRedFlags(plan: Plan, points: number[][]): boolean[] {
  return points.map(([x, y]) => getColorAt(plan, x, y) === RED);
}

it('paints one side up to the corners of its room', () => {
  expect(
    getRedFlags(paintAt(rooms, 200, 1), [
      [200, 1],
      [200, -1],
      [600, 1],
    ]),
  ).toEqual([true, false, false]);
});

it('paints past a junction on the far side', () => {
  expect(
    getRedFlags(paintAt(rooms, 200, -1), [
      [200, -1],
      [600, -1],
    ]),
  ).toEqual([true, true]);
});

it('stops at a split, so that a wall can have two colours', () => {
  const split = getEditedPlan(splitWall(rooms, getSideAt(rooms, 200, 1)));
  expect(
    getRedFlags(paintAt(split, 100, 1), [
      [100, 1],
      [300, 1],
    ]),
  ).toEqual([true, false]);
});

it('paints a whole room, both sides of a stub wall included, and no other', () => {
  const plan = createPlan([
    RECTANGLE,
    RIGHT_ROOM,
    [
      [200, 0],
      [200, 100],
    ],
  ]);
  const painted = getEditedPlan(paintRoomWalls(plan, { roomId: getRoomAt(plan, 100, 200).id, color: RED }));
  expect(
    getRedFlags(painted, [
      [1, 150],
      [409, 150],
      [199, 50],
      [201, 50],
      [411, 150],
    ]),
  ).toEqual([true, true, true, true, false]);
});
