import { createWall } from '@/domain/plan';

import { getEndsOnScreen, getSidesOnScreen, getTurns } from './screenDirections';

const createWallTo = (x2: number, y2: number) => createWall({ x1: 0, y1: 0, x2, y2 });

test.each([
  [100, 0, 'start left, end right'],
  [-100, 20, 'end left, start right'],
  [0, 100, 'start top, end bottom'],
  [20, -100, 'end top, start bottom'],
])('the ends of a wall to (%d, %d) read %s', (x2, y2, expectedText) => {
  expect(
    getEndsOnScreen(createWallTo(x2, y2))
      .map(({ end, edge }) => `${end} ${edge}`)
      .join(', '),
  ).toBe(expectedText);
});

test('the right side of a wall drawn downwards faces left on screen', () => {
  expect(getSidesOnScreen(createWallTo(0, 100))).toEqual([
    { side: 'right', direction: 'left' },
    { side: 'left', direction: 'right' },
  ]);
});

test('the turns from a wall drawn downwards run from left to right', () => {
  expect(getTurns(createWallTo(0, 100), 'end').map(({ label }) => label)).toEqual([
    'Left',
    'Down and left',
    'Down',
    'Down and right',
    'Right',
  ]);
});

test('a turn from a slanted wall is square to that wall', () => {
  const turn = getTurns(createWallTo(100, 100 * Math.tan(Math.PI / 12)), 'end').find(
    ({ turnDeg }) => turnDeg === 90,
  );
  expect(turn?.angleDeg).toBeCloseTo(105);
});
