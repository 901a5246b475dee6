import { fillEmptyCanvas } from './planFraming';

const AREA = { minX: 0, minY: 100, maxX: 400, maxY: 400 };

test.each([
  ['a plan in view stays', 180, 200, 180],
  ['a short plan rises until all of it shows', 300, 200, 200],
  ['a tall plan rises until only the drag margin is above it', 300, 900, 160],
  ['a plan that is cut off at the top comes down', 20, 200, 160],
  ['a plan that overflows at both edges stays', -50, 900, -50],
])('%s', (_name, offsetY, planHeightCm, expectedOffsetY) => {
  const planBounds = { minX: 0, minY: 0, maxX: 300, maxY: planHeightCm };
  expect(fillEmptyCanvas({ scale: 1, offsetX: 0, offsetY }, planBounds, AREA).offsetY).toBe(expectedOffsetY);
});
