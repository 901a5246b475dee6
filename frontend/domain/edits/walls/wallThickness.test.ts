import { isChangeSetEmpty } from '@/domain/plan';

import { isPartition, setAllWallsThickness, setWallLength, setWallThickness } from '..';
import {
  addWindowAt,
  assertApplied,
  createPlan,
  getClearLengthAt,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getSideAt,
  getWallAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const room = createPlan([RECTANGLE]);
const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);

it('grows an outer wall outwards', () => {
  const plan = getEditedPlan(setWallThickness(room, { ...getSideAt(room, 200, 0), thicknessCm: 30 }));
  expect(getWallAt(plan, 200, -10)).toMatchObject({ y1: -10, y2: -10, thicknessCm: 30 });
  expect(getFloorAreas(plan)).toEqual([400 * 300]);
});

it('keeps the size of every room along an outer run', () => {
  const plan = getEditedPlan(setWallThickness(rooms, { ...getSideAt(rooms, 200, 0), thicknessCm: 30 }));
  expect(getFloorAreas(plan)).toEqual(getFloorAreas(rooms));
});

it('leaves the windows of the neighbouring walls in position', () => {
  const plan = getEditedPlan(
    setWallThickness(addWindowAt(room, 410, 150), { ...getSideAt(room, 200, 0), thicknessCm: 30 }),
  );
  expect(getOpeningEnds(plan, 'window')).toEqual([
    [410, 100],
    [410, 200],
  ]);
});

it('keeps the face inside the turn of an open outline', () => {
  const outline = createPlan([
    [
      [0, 0],
      [400, 0],
      [400, 300],
    ],
  ]);
  const plan = getEditedPlan(setWallThickness(outline, { ...getSideAt(outline, 200, 0), thicknessCm: 30 }));
  expect(getClearLengthAt(plan, 399, 150)).toBe(295);
});

it('grows a free-standing wall about its centre line', () => {
  const wall = createPlan([
    [
      [0, 0],
      [400, 0],
    ],
  ]);
  expect(
    getCorners(getEditedPlan(setWallThickness(wall, { ...getSideAt(wall, 200, 0), thicknessCm: 30 }))),
  ).toEqual(getCorners(wall));
});

it('is unchanged by the current thickness', () => {
  expect(
    isChangeSetEmpty(
      assertApplied(setWallThickness(room, { ...getSideAt(room, 200, 0), thicknessCm: 10 })).changes,
    ),
  ).toBe(true);
});

describe('a partition', () => {
  it('is told from an outer wall', () => {
    expect([410, 720].map((x) => isPartition(rooms, getWallAt(rooms, x, 150).id))).toEqual([true, false]);
  });

  it.each([
    [409, [280 * 300, 400 * 300]],
    [411, [300 * 300, 380 * 300]],
  ])('keeps the face toward x = %d', (x, expectedAreas) => {
    const { wallId, side } = getSideAt(rooms, x, 150);
    expect(
      getFloorAreas(getEditedPlan(setWallThickness(rooms, { wallId, thicknessCm: 30, fixedSide: side }))),
    ).toEqual(expectedAreas);
  });

  it('pushes the room that it grows into when that width is locked', () => {
    const locked = getEditedPlan(
      setWallLength(rooms, { ...getSideAt(rooms, 600, 1), lengthCm: 320, movingEnd: 'end' }),
    );
    const { wallId, side } = getSideAt(locked, 409, 150);
    expect(
      getFloorAreas(getEditedPlan(setWallThickness(locked, { wallId, thicknessCm: 30, fixedSide: side }))),
    ).toEqual([320 * 300, 400 * 300]);
  });
});

describe('all walls', () => {
  it('keep the size of a room', () => {
    const plan = getEditedPlan(setAllWallsThickness(room, { thicknessCm: 25 }));
    expect([Object.values(plan.walls).map(({ thicknessCm }) => thicknessCm), getFloorAreas(plan)]).toEqual([
      [25, 25, 25, 25],
      [400 * 300],
    ]);
  });

  it('share the growth of a partition between its rooms', () => {
    expect(getFloorAreas(getEditedPlan(setAllWallsThickness(rooms, { thicknessCm: 30 })))).toEqual([
      290 * 300,
      390 * 300,
    ]);
  });

  it('stay within the limits', () => {
    expect(
      getWallAt(getEditedPlan(setAllWallsThickness(room, { thicknessCm: 500 })), 200, 0).thicknessCm,
    ).toBe(60);
  });
});
