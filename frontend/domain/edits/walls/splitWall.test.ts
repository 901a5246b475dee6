import type { Plan } from '@/types/plan';

import { canUnsplitWall, reverseWall, splitWall, unsplitWall } from '..';
import {
  addWindowAt,
  createPlan,
  getClearLengthAt,
  getColorAt,
  getCorners,
  getEditedPlan,
  getOpeningEnds,
  getSideAt,
  getWallAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const [RED, BLUE] = ['#CF3F36', '#4169A8'];
const wall = addWindowAt(
  createPlan(
    [
      [
        [0, 0],
        [500, 0],
      ],
    ],
    { colorLeft: RED, colorRight: BLUE },
  ),
  350,
  0,
);

function splitAt(plan: Plan, distanceCm?: number) {
  return splitWall(plan, { ...getSideAt(plan, 100, 1), distanceCm });
}

it('leaves a window in position', () => {
  expect(getOpeningEnds(getEditedPlan(splitAt(wall, 200)), 'window')).toEqual([
    [300, 0],
    [400, 0],
  ]);
});

it('keeps both colours on their sides', () => {
  const plan = getEditedPlan(splitAt(wall, 200));
  expect([100, 450].flatMap((x) => [getColorAt(plan, x, -1), getColorAt(plan, x, 1)])).toEqual([
    RED,
    BLUE,
    RED,
    BLUE,
  ]);
});

it('measures the typed distance from the face of the corner', () => {
  expect(getClearLengthAt(getEditedPlan(splitAt(createPlan([RECTANGLE]), 120)), 50, 1)).toBe(120);
});

it('splits in the middle by default', () => {
  expect(getCorners(getEditedPlan(splitAt(wall)))[1]).toEqual([250, 0]);
});

it('splits the longest plain stretch when a window is in the middle', () => {
  const plan = addWindowAt(
    createPlan([
      [
        [0, 0],
        [500, 0],
      ],
    ]),
    270,
    0,
  );
  expect(getCorners(getEditedPlan(splitAt(plan)))[1]).toEqual([110, 0]);
});

it.each([
  [350, 'opening_blocks_edit'],
  [5, 'wall_too_short'],
  [600, 'wall_too_short'],
])('refuses a split at %d cm as %s', (distanceCm, reason) => {
  expect(splitAt(wall, distanceCm)).toEqual({ status: 'refused', reason });
});

describe('unsplitting', () => {
  const split = getEditedPlan(splitAt(wall, 200));

  it('restores the wall and its window', () => {
    expect(getEditedPlan(unsplitWall(split, getSideAt(split, 100, 1)))).toEqual(wall);
  });

  it('restores them when the other segment points the other way', () => {
    const reversed = getEditedPlan(reverseWall(split, getSideAt(split, 450, 1)));
    expect(getEditedPlan(unsplitWall(reversed, getSideAt(reversed, 100, 1)))).toEqual(wall);
  });

  it('is not offered at a T-junction', () => {
    const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
    expect(canUnsplitWall(rooms, getWallAt(rooms, 200, 0).id)).toBe(false);
  });
});
