import fc from 'fast-check';

import { EMPTY_PLAN } from '@/domain/plan';

import { draftAddRectangularRoom, getDefaultMovingEnd, setWallLength } from '.';
import {
  applyDraft,
  getEditedPlan,
  getFloorAreas,
  getSideAt,
  isEveryWallAxisAligned,
} from './testing/planFixtures';

/** Centre-line rectangles as a finger would drag them: left, top, right, bottom. */
const getSketchedRooms = (lowerPartitionX: number) => [
  [0, 0, 400, 550],
  [400, 0, 750, 300],
  [400, 300, 550, 550],
  [550, 300, 750, 550],
  [0, 550, lowerPartitionX, 850],
  [lowerPartitionX, 550, 750, 850],
];

/** A point on the sketch beside a face, and the clear length that the tape gave for it. */
const MEASUREMENTS = [
  { x: 200, y: 1, lengthCm: 447 },
  { x: 600, y: 1, lengthCm: 362 },
  { x: 749, y: 150, lengthCm: 371 },
  { x: 749, y: 400, lengthCm: 213 },
  { x: 650, y: 301, lengthCm: 238 },
  { x: 150, y: 849, lengthCm: 488 },
  { x: 1, y: 700, lengthCm: 284 },
];

it.each([
  ['apart', 300],
  ['in line', 400],
])(
  'turns a sketch with partitions %s into the measured flat, in any order of typing',
  (_name, lowerPartitionX) => {
    const sketch = getSketchedRooms(lowerPartitionX).reduce(
      (plan, [left, top, right, bottom]) =>
        applyDraft(
          plan,
          draftAddRectangularRoom(plan, { cornerA: { x: left, y: top }, cornerB: { x: right, y: bottom } }),
        ),
      EMPTY_PLAN,
    );
    const expectedAreas = [114 * 213, 238 * 213, 321 * 284, 362 * 371, 488 * 284, 447 * 594];

    fc.assert(
      fc.property(fc.shuffledSubarray(MEASUREMENTS, { minLength: MEASUREMENTS.length }), (measurements) => {
        const flat = measurements.reduce((plan, { x, y, lengthCm }) => {
          const reference = getSideAt(sketch, x, y);
          const movingEnd = getDefaultMovingEnd(plan, reference);
          return getEditedPlan(setWallLength(plan, { ...reference, lengthCm, movingEnd }));
        }, sketch);
        expect([getFloorAreas(flat), isEveryWallAxisAligned(flat)]).toEqual([expectedAreas, true]);
      }),
      { seed: 4417, numRuns: 30 },
    );
  },
);
