import { createPillDimension, createPlainDimension, getDimensionPath } from './dimension';

const segment = { start: { x: 0, y: 0 }, end: { x: 200, y: 0 }, text: '2.00 m' };
const dimension = createPlainDimension(
  { ...segment, side: 'left' },
  { color: 'dimension', backgroundColor: 'canvas' },
  17,
);

test.each([
  [0.5, 'M0.0 -17.0l100.0 0.0M0.0 -13.0l0.0 -8.0M100.0 -13.0l0.0 -8.0'],
  [4, 'M0.0 -17.0l800.0 0.0M0.0 -13.0l0.0 -8.0M800.0 -13.0l0.0 -8.0'],
])('at scale %d a line keeps its distance from the wall and the size of its ticks', (scale, expectedPath) => {
  expect(getDimensionPath([dimension], scale)).toBe(expectedPath);
});

test('a line is hidden together with its text', () => {
  expect(getDimensionPath([dimension], dimension.minScale * 0.99)).toBe('');
});

test('a pill with no side lies on its segment', () => {
  const { anchor, offsetPx } = createPillDimension(segment);
  expect([anchor.x, anchor.y, Math.hypot(offsetPx.x, offsetPx.y)]).toEqual([100, 0, 0]);
});
