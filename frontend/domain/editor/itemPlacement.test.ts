import { TEST_PRODUCT_INDEX } from '@/dev/testing/itemFixtures';
import { createRoomPlan } from '@/domain/sync/testing/fixtures';

import { findItemCenter } from './itemPlacement';

const { product } = TEST_PRODUCT_INDEX.get('sofa');
const SOFA = { product, color: product.colors[0], variant: null };

/** The room's centre lines span 600 × 400 cm from the origin. */
const findSofaCenter = (center) => findItemCenter(createRoomPlan(), SOFA, center, TEST_PRODUCT_INDEX);

test('a product that fits stays at the view’s centre', () => {
  expect(findSofaCenter({ x: 200, y: 200 })).toEqual({ x: 200, y: 200 });
});

test.each([
  ['across a wall', 390],
  ['just outside the room', 480],
])('a product %s moves straight into the room', (_name, y) => {
  const center = findSofaCenter({ x: 300, y });
  expect(center.x).toBeCloseTo(300);
  expect(395 - center.y - product.depthCm / 2).toBeGreaterThan(-1);
  expect(395 - center.y - product.depthCm / 2).toBeLessThan(20);
});

test('a product far from every room stays at the view’s centre', () => {
  expect(findSofaCenter({ x: 2000, y: 200 })).toEqual({ x: 2000, y: 200 });
});
