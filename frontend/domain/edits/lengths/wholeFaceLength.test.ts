import { layoutLabels } from '@/domain/drawing';
import { getMeasuredFaces } from '@/domain/plan';
import { PLAN_TEMPLATES } from '@/domain/templates';

import { deleteWall, draftAddWall, getWholeFace, reverseWall, setWallLength, splitWall } from '..';
import {
  applyDraft,
  createPlan,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getSideAt,
  isEveryWallAxisAligned,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';
import { getRoomSides } from '../topology/faces';
import { getIntactLocks } from './locks';

// The left room's right wall, 300 cm long, has this partition against its far side.
const FAR_PARTITION = [
  [410, 200],
  [720, 200],
];

const createFlat = () => createPlan([RECTANGLE, RIGHT_ROOM, FAR_PARTITION]);
const getLength = (plan, x, y) =>
  Math.round(getWholeFace(plan, getSideAt(plan, x, y)).clearLengthCm * 100) / 100;
const getLockedLengths = (plan) =>
  getIntactLocks(plan)
    .map((lock) => lock.lengthCm)
    .sort();
const drawWall = (plan, [x1, y1], [x2, y2]) =>
  applyDraft(plan, draftAddWall(plan, { start: { x: x1, y: y1 }, end: { x: x2, y: y2 }, kind: 'wall' }));

function typeLength(plan, [x, y], lengthCm, movingEnd = 'end') {
  return getEditedPlan(setWallLength(plan, { ...getSideAt(plan, x, y), lengthCm, movingEnd }));
}

test('a face is measured past a partition on its far side', () => {
  expect([getLength(createFlat(), 408, 50), getLength(createFlat(), 408, 250)]).toEqual([300, 300]);
});

test('the far side is measured up to that partition', () => {
  expect([getLength(createFlat(), 412, 50), getLength(createFlat(), 412, 250)]).toEqual([190, 100]);
});

test('a split that the user made ends a face', () => {
  const plan = createPlan([RECTANGLE]);
  const splitPlan = getEditedPlan(splitWall(plan, getSideAt(plan, 200, 2)));
  expect(getLength(splitPlan, 50, 2)).toBe(200);
});

test('a whole face has one label', () => {
  const labels = layoutLabels(createFlat(), { units: 'metric' }).filter((label) => label.type === 'length');
  expect(labels.filter(({ text }) => text === '3.00 m')).toHaveLength(2 + 4);
  expect(labels.filter(({ text }) => text === '1.95 m' || text === '1.05 m')).toEqual([]);
});

test.each([[50], [250]])(
  'typing on the segment at y = %d sets the whole face and leaves the partition',
  (y) => {
    const plan = typeLength(createFlat(), [408, y], 482);
    expect(getLength(plan, 408, 50)).toBe(482);
    expect(getCorners(plan)).toContainEqual([410, 200]);
    expect(isEveryWallAxisAligned(plan)).toBe(true);
  },
);

test('typing works across segments that run in opposite directions', () => {
  const flat = createFlat();
  const reversedFlat = getEditedPlan(reverseWall(flat, getSideAt(flat, 408, 250)));
  expect(getFloorAreas(typeLength(reversedFlat, [408, 50], 482))).toContain(400 * 482);
});

test('a typed face keeps a locked length on its far side', () => {
  const plan = typeLength(typeLength(createFlat(), [412, 50], 180), [408, 50], 482);
  expect(getLockedLengths(plan)).toEqual([180, 482]);
});

test('a corner can pass the far-side partition', () => {
  const plan = typeLength(drawWall(createFlat(), [0, 250], [410, 250]), [408, 50], 150);
  expect(getLength(plan, 408, 50)).toBe(150);
  expect(getCorners(plan)).toContainEqual([410, 200]);
});

test('a lock stays on its face when a partition is drawn against the far side', () => {
  const plan = drawWall(typeLength(createPlan([RECTANGLE, RIGHT_ROOM]), [408, 50], 482), ...FAR_PARTITION);
  const [lock] = getIntactLocks(plan);
  expect([lock.lengthCm, plan.walls[lock.wallId].x1]).toEqual([482, 410]);
});

test('a lock outlasts the deletion of the far-side partition', () => {
  const plan = typeLength(createFlat(), [408, 50], 482);
  expect(getLockedLengths(getEditedPlan(deleteWall(plan, getSideAt(plan, 600, 202))))).toEqual([482]);
});

test('a partition drawn into a locked face moves no wall', () => {
  const plan = typeLength(createFlat(), [408, 50], 482);
  expect(getCorners(drawWall(plan, [0, 350], [410, 350]))).toEqual(expect.arrayContaining(getCorners(plan)));
});

test('any typed length on a face of several segments is exact and keeps the house square, or is refused', () => {
  const house = PLAN_TEMPLATES.find(({ id }) => id === 'house').createPlan();
  const faces = Object.keys(house.walls)
    .flatMap((wallId) => getMeasuredFaces(house, wallId))
    .map((face) => getWholeFace(house, face))
    .filter(({ segments }) => segments.length > 1);
  const results = faces.flatMap((face) =>
    [-23, 37].flatMap((growthCm) =>
      ['start', 'end', 'both'].map((movingEnd) => {
        const { wallId, side, roomId } = face;
        const lengthCm = Math.round(face.clearLengthCm) + growthCm;
        return {
          roomId,
          lengthCm,
          edit: setWallLength(house, { wallId, side, lengthCm, movingEnd, conflictResolution: 'keepSquare' }),
        };
      }),
    ),
  );
  const appliedResults = results.filter(({ edit }) => edit.status === 'applied');
  const countSlantedWalls = (plan) =>
    Object.values(plan.walls).filter(({ x1, y1, x2, y2 }) => x1 !== x2 && y1 !== y2).length;

  expect(appliedResults.length).toBeGreaterThan(results.length / 2);
  for (const { roomId, lengthCm, edit } of appliedResults) {
    const lengthsCm = getRoomSides(edit.plan, roomId).map(
      (side) => getWholeFace(edit.plan, side).clearLengthCm,
    );
    expect(lengthsCm).toContainEqual(expect.closeTo(lengthCm, 1));
    expect(countSlantedWalls(edit.plan)).toBe(countSlantedWalls(house));
  }
});
