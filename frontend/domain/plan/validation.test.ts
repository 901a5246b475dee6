import { createOpening, createRoom, findPlanViolation } from '.';
import { createUnrepairedPlan, createWallBetween } from './testing/fixtures';

const wall = createWallBetween([0, 0], [400, 0]);
const door = createOpening({ wallId: wall.id, offsetCm: 320 });
const room = createRoom({
  polygon: [
    [0, 0],
    [400, 0],
    [0, 300],
  ],
});

function findReason(entities) {
  return findPlanViolation(createUnrepairedPlan({ walls: [wall], ...entities }))?.reason;
}

it('accepts a plan within the limits', () => {
  expect(findReason({ openings: [door], rooms: [room] })).toBeUndefined();
});

it.each([
  [{ x2: 9.9 }, 'wall_too_short'],
  [{ x2: 5000.1 }, 'wall_too_long'],
  [{ y1: 100_001, y2: 100_001 }, 'outside_plan_bounds'],
  [{ thicknessCm: 61 }, 'invalid_value'],
  [{ heightCm: NaN }, 'invalid_value'],
  [{ colorLeft: '#aabbcc' }, 'invalid_value'],
  [{ id: 'two words' }, 'invalid_value'],
])('rejects a wall with %j as %s', (fields, reason) => {
  expect(findReason({ walls: [{ ...wall, ...fields }] })).toBe(reason);
});

it.each([{ offsetCm: 321 }, { offsetCm: -1 }, { widthCm: 9 }, { sillCm: 51 }, { wallId: 'missing' }])(
  'rejects an opening with %j',
  (fields) => {
    expect(findReason({ openings: [{ ...door, ...fields }] })).toBe('opening_does_not_fit');
  },
);

it.each([{ label: 'x'.repeat(61) }, { label: 'a\tb' }, { polygon: [] }])(
  'rejects a room with %j',
  (fields) => {
    expect(findReason({ rooms: [{ ...room, ...fields }] })).toBe('invalid_value');
  },
);
