import fc from 'fast-check';

import { getDistance } from '@/domain/geometry';

import { getLoupeCenter, LOUPE_RADIUS_PX } from './loupePosition';

const area = { minX: 0, minY: 120, maxX: 320, maxY: 480 };

it('stands above the finger', () => {
  const center = getLoupeCenter({ x: 160, y: 400 }, [], area);
  expect(center.x).toBe(160);
  expect(center.y).toBeLessThan(400 - LOUPE_RADIUS_PX);
});

it('steps aside from a length label', () => {
  const label = { x: 160, y: 290 };
  expect(getDistance(getLoupeCenter({ x: 160, y: 400 }, [label], area), label)).toBeGreaterThan(90);
});

it('is on the screen and off the finger wherever the finger is', () => {
  const fingers = fc.record({ x: fc.integer({ min: 0, max: 320 }), y: fc.integer({ min: 0, max: 568 }) });
  fc.assert(
    fc.property(fingers, (finger) => {
      const center = getLoupeCenter(finger, [], area);
      expect(getDistance(center, finger)).toBeGreaterThan(LOUPE_RADIUS_PX + 30);
      expect(Math.min(center.x, area.maxX - center.x, center.y - area.minY)).toBeGreaterThan(LOUPE_RADIUS_PX);
    }),
    { seed: 1 },
  );
});
