import { reverseWall, setAllWallsHeight, setWallHeight, setWallKind } from '..';
import {
  addWindowAt,
  createPlan,
  getColorAt,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getSideAt,
  getWallAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const BLOCKED = { status: 'refused', reason: 'opening_blocks_edit' };
const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
const partition = getSideAt(rooms, 410, 150);

describe('height', () => {
  it('changes one wall', () => {
    const plan = getEditedPlan(setWallHeight(rooms, { ...partition, heightCm: 120 }));
    expect([getWallAt(plan, 410, 150).heightCm, getWallAt(plan, 200, 0).heightCm]).toEqual([120, 250]);
  });

  it('changes every wall but a railing', () => {
    const withRailing = getEditedPlan(setWallKind(rooms, { ...partition, kind: 'railing' }));
    const heights = Object.values(getEditedPlan(setAllWallsHeight(withRailing, { heightCm: 270 })).walls).map(
      ({ heightCm }) => heightCm,
    );
    expect(heights.sort()).toEqual([110, 270, 270, 270, 270, 270, 270]);
  });

  it('is refused below the top of a window', () => {
    expect(setWallHeight(addWindowAt(rooms, 410, 150), { ...partition, heightCm: 200 })).toEqual(BLOCKED);
  });
});

describe('kind', () => {
  it('gives the floor under a wall to its rooms when it becomes a divider', () => {
    expect(getFloorAreas(getEditedPlan(setWallKind(rooms, { ...partition, kind: 'divider' })))).toEqual([
      305 * 300,
      405 * 300,
    ]);
  });

  it('returns a railing to the size of its neighbours', () => {
    const withRailing = getEditedPlan(setWallKind(rooms, { ...partition, kind: 'railing' }));
    expect(getEditedPlan(setWallKind(withRailing, { ...partition, kind: 'wall' })).walls).toEqual(
      rooms.walls,
    );
  });

  it('is refused while the wall has an opening', () => {
    expect(setWallKind(addWindowAt(rooms, 410, 150), { ...partition, kind: 'divider' })).toEqual(BLOCKED);
  });
});

describe('reversing', () => {
  const wall = addWindowAt(
    createPlan(
      [
        [
          [0, 0],
          [500, 0],
        ],
      ],
      { colorLeft: '#CF3F36', colorRight: '#4169A8' },
    ),
    350,
    0,
  );
  const plan = getEditedPlan(reverseWall(wall, getSideAt(wall, 100, 0)));

  it('swaps the ends and leaves the window in position', () => {
    expect([getWallAt(plan, 100, 0).x1, getOpeningEnds(plan, 'window')]).toEqual([
      500,
      [
        [300, 0],
        [400, 0],
      ],
    ]);
  });

  it('keeps both colours on their sides', () => {
    expect([getColorAt(plan, 100, -1), getColorAt(plan, 100, 1)]).toEqual(['#CF3F36', '#4169A8']);
  });
});
