import { getEdgeScrollVelocity } from './edgeScroll';

const area = { minX: 0, minY: 100, maxX: 390, maxY: 700 };
const center = { x: 200, y: 400 };

it('does not scroll away from the edges', () => {
  expect(getEdgeScrollVelocity({ x: 340, y: 150 }, center, area)).toEqual({ x: 0, y: 0 });
});

it('moves the plan away from the edge, faster the nearer the finger is', () => {
  const near = getEdgeScrollVelocity({ x: 372, y: 400 }, center, area);
  const nearer = getEdgeScrollVelocity({ x: 388, y: 400 }, center, area);
  expect(near.x).toBeLessThan(0);
  expect(nearer.x).toBeLessThan(near.x);
});

it('treats the chrome as an edge', () => {
  expect(getEdgeScrollVelocity({ x: 200, y: 90 }, center, area).y).toBeGreaterThan(0);
});

it('does not scroll a drag that starts at an edge and runs along it', () => {
  expect(getEdgeScrollVelocity({ x: 8, y: 500 }, { x: 12, y: 300 }, area).x).toBe(0);
});
