import type { Plan } from '@/types/plan';

import { getOpeningDistances, setOpeningDistance } from '..';
import { addWindowAt, createPlan, getEditedPlan, getOpeningEnds, RECTANGLE } from '../testing/planFixtures';

const openingId = 'window';
const withWindow = addWindowAt(createPlan([RECTANGLE]), 100, 0);
const withOutsideWall = addWindowAt(
  createPlan([
    RECTANGLE,
    [
      [200, 0],
      [200, -200],
    ],
  ]),
  100,
  0,
);

function getDistances(plan: Plan) {
  const distances = getOpeningDistances(plan, openingId);
  return [distances?.start.distanceCm, distances?.end.distanceCm];
}

it('measures from the faces of both corners', () => {
  expect(getOpeningDistances(withWindow, openingId)).toEqual({
    side: 'right',
    start: { distanceCm: 45, corner: { x: 5, y: 5 }, edge: { x: 50, y: 5 } },
    end: { distanceCm: 255, corner: { x: 405, y: 5 }, edge: { x: 150, y: 5 } },
  });
});

it('measures indoors when a door opens outwards', () => {
  expect(getDistances(addWindowAt(createPlan([RECTANGLE]), 100, 0, { swingDirection: 'left' }))).toEqual([
    45, 255,
  ]);
});

it('measures past a junction on the far side of the wall', () => {
  expect(getDistances(withOutsideWall)).toEqual([45, 255]);
});

it.each([
  ['start', [80, 220]],
  ['end', [220, 80]],
] as const)('sets the distance to the %s corner', (end, expectedDistances) => {
  expect(
    getDistances(getEditedPlan(setOpeningDistance(withWindow, { openingId, end, distanceCm: 80 }))),
  ).toEqual(expectedDistances);
});

it('moves onto the next segment of the same face', () => {
  const plan = getEditedPlan(setOpeningDistance(withOutsideWall, { openingId, end: 'end', distanceCm: 20 }));
  expect(getOpeningEnds(plan, openingId)).toEqual([
    [285, 0],
    [385, 0],
  ]);
});

it.each([301, 900])('refuses %d cm, which passes the other corner', (distanceCm) => {
  expect(setOpeningDistance(withWindow, { openingId, end: 'start', distanceCm })).toEqual({
    status: 'refused',
    reason: 'opening_does_not_fit',
  });
});
