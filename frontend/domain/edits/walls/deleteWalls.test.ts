import type { Plan } from '@/types/plan';

import { deleteWall, paintWallSide, splitWall } from '..';
import {
  addWindowAt,
  countWalls,
  createPlan,
  getColorAt,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getSideAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const RED = '#CF3F36';
const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);

function deletePartition(plan: Plan): Plan {
  return getEditedPlan(deleteWall(plan, getSideAt(plan, 410, 150)));
}

it('deletes the openings of the wall', () => {
  expect(deletePartition(addWindowAt(rooms, 410, 150)).openings).toEqual({});
});

it('heals the splits that its junctions had caused', () => {
  const plan = deletePartition(rooms);
  expect([countWalls(plan), getFloorAreas(plan)]).toEqual([4, [710 * 300]]);
});

it('leaves a window on a healed wall in position', () => {
  expect(getOpeningEnds(deletePartition(addWindowAt(rooms, 600, 310)), 'window')).toEqual([
    [550, 310],
    [650, 310],
  ]);
});

it('keeps a split between segments of different colours', () => {
  const plan = deletePartition(
    getEditedPlan(paintWallSide(rooms, { ...getSideAt(rooms, 600, 1), color: RED })),
  );
  expect([getColorAt(plan, 200, 1) === RED, getColorAt(plan, 600, 1) === RED]).toEqual([false, true]);
});

it('keeps a split that the user made', () => {
  expect(countWalls(deletePartition(getEditedPlan(splitWall(rooms, getSideAt(rooms, 200, 1)))))).toBe(5);
});
