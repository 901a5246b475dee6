import { EMPTY_PLAN, isChangeSetEmpty } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { addRoomShape, getCornerAngles, setCornerAngle } from '..';
import {
  assertApplied,
  createPlan,
  getClearLengthAt,
  getCorners,
  getEditedPlan,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

function typeAngle(plan: Plan, x: number, y: number, angleDeg: number) {
  const [corner] = getCornerAngles(plan, { x, y });
  return setCornerAngle(plan, { ...corner, point: { x, y }, angleDeg });
}

function getAngles(plan: Plan, x: number, y: number): number[] {
  return getCornerAngles(plan, { x, y }).map(({ angleDeg }) => Math.round(angleDeg * 100) / 100);
}

it('measures a reflex corner from inside the room', () => {
  const plan = createPlan([
    [
      [0, 0],
      [300, 0],
      [300, 200],
      [600, 200],
      [600, 500],
      [0, 500],
      [0, 0],
    ],
  ]);
  expect(getAngles(plan, 300, 200)).toEqual([270]);
});

it('measures both rooms at a T-junction', () => {
  expect(getAngles(createPlan([RECTANGLE, RIGHT_ROOM]), 410, 0)).toEqual([90, 90]);
});

it('has no angle at a free end', () => {
  expect(
    getAngles(
      createPlan([
        [
          [0, 0],
          [400, 0],
        ],
      ]),
      0,
      0,
    ),
  ).toEqual([]);
});

it('slides the far end of the turned wall along the next wall', () => {
  const plan = getEditedPlan(typeAngle(createPlan([RECTANGLE]), 410, 0, 135));
  expect(getCorners(plan)).toEqual([
    [0, 0],
    [0, 310],
    [410, 0],
    [720, 310],
  ]);
});

it('turns the rest of an open outline as one piece', () => {
  const plan = getEditedPlan(
    typeAngle(
      createPlan([
        [
          [0, 0],
          [400, 0],
          [400, 300],
          [200, 300],
        ],
      ]),
      400,
      0,
      180,
    ),
  );
  expect(getCorners(plan)).toEqual([
    [0, 0],
    [400, 0],
    [700, 0],
    [700, 200],
  ]);
});

it('keeps locked lengths', () => {
  const room = getEditedPlan(
    addRoomShape(EMPTY_PLAN, { shape: { type: 'rectangle', widthCm: 400, depthCm: 300 } }),
  );
  const plan = getEditedPlan(typeAngle(room, -5, -5, 85));
  expect(getAngles(plan, -5, -5)).toEqual([85]);
  expect([getClearLengthAt(plan, 200, 0), getClearLengthAt(plan, 20, 150)]).toEqual([400, 300]);
});

it('is unchanged by the current angle', () => {
  expect(isChangeSetEmpty(assertApplied(typeAngle(createPlan([RECTANGLE]), 410, 0, 90)).changes)).toBe(true);
});

it('leans the opposite wall rather than cross it', () => {
  const plan = getEditedPlan(typeAngle(createPlan([RECTANGLE]), 410, 0, 20));
  expect([getAngles(plan, 410, 0), Object.keys(plan.walls).length]).toEqual([[20], 4]);
});

it.each([180, 300])('refuses %d°, which cannot close the room', (angleDeg) => {
  expect(typeAngle(createPlan([RECTANGLE]), 410, 0, angleDeg).status).toBe('refused');
});
