import fc from 'fast-check';

import { getDistance } from '@/domain/geometry';

import { getLoupePosition, LOUPE_RADIUS_PX } from './loupePosition';

const area = { minX: 0, minY: 120, maxX: 320, maxY: 480 };
const finger = { x: 160, y: 400 };

it('stands above the finger', () => {
  const { center } = getLoupePosition(finger, [], area, 0);
  expect(center.x).toBe(160);
  expect(center.y).toBeLessThan(400 - LOUPE_RADIUS_PX);
});

it('steps aside from a length pill', () => {
  const { center } = getLoupePosition(finger, [{ minX: 147, minY: 240, maxX: 173, maxY: 340 }], area, 0);
  expect(Math.abs(center.x - 160)).toBeGreaterThan(LOUPE_RADIUS_PX + 13);
});

it('keeps either of two positions while a pill is at the boundary between them', () => {
  const pills = [{ minX: 222, minY: 240, maxX: 248, maxY: 340 }];
  expect([0, 1].map((previousIndex) => getLoupePosition(finger, pills, area, previousIndex).index)).toEqual([
    0, 1,
  ]);
});

it('is on the screen and off the finger wherever the finger is', () => {
  const points = fc.record({ x: fc.integer({ min: 0, max: 320 }), y: fc.integer({ min: 0, max: 568 }) });
  fc.assert(
    fc.property(points, (point) => {
      const { center } = getLoupePosition(point, [], area, 0);
      expect(getDistance(center, point)).toBeGreaterThan(LOUPE_RADIUS_PX + 30);
      expect(Math.min(center.x, area.maxX - center.x, center.y - area.minY)).toBeGreaterThan(LOUPE_RADIUS_PX);
    }),
    { seed: 1 },
  );
});
