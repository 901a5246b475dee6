import type { Plan } from '@/types/plan';

import { draftMoveWall, paintRoomWalls, splitWall, updateRoom } from '..';
import {
  addWindowAt,
  applyDraft,
  countWalls,
  createPlan,
  getColorAt,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getRoomAt,
  getSideAt,
  getWallAt,
  isEveryWallAxisAligned,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const RED = '#CF3F36';
const room = createPlan([RECTANGLE]);

/** The fixtures run clockwise, so a positive `distanceCm` moves a wall of the first room outwards. */
function draftDrag(plan: Plan, x: number, y: number, distanceCm: number) {
  return draftMoveWall(plan, { wallId: getWallAt(plan, x, y).id, distanceCm });
}

function dragWall(plan: Plan, x: number, y: number, distanceCm: number): Plan {
  return applyDraft(plan, draftDrag(plan, x, y, distanceCm));
}

function paintRoom(plan: Plan, x: number, y: number): Plan {
  return getEditedPlan(paintRoomWalls(plan, { roomId: getRoomAt(plan, x, y).id, color: RED }));
}

it('stretches the neighbours and keeps the room square', () => {
  expect(getCorners(dragWall(room, 410, 150, 90))).toEqual([
    [0, 0],
    [0, 310],
    [500, 0],
    [500, 310],
  ]);
});

it('keeps the directions of slanted neighbours', () => {
  const plan = dragWall(
    createPlan([
      [
        [100, 0],
        [300, 0],
        [400, 200],
        [0, 200],
        [100, 0],
      ],
    ]),
    200,
    0,
    100,
  );
  expect(getCorners(plan)).toEqual([
    [0, 200],
    [150, -100],
    [250, -100],
    [400, 200],
  ]);
});

it('carries its own window and leaves those of its neighbours', () => {
  const plan = dragWall(addWindowAt(addWindowAt(room, 0, 150, { id: 'carried' }), 200, 0), 0, 150, 80);
  expect(getOpeningEnds(plan, 'carried')).toEqual([
    [-80, 100],
    [-80, 200],
  ]);
  expect(getOpeningEnds(plan, 'window')).toEqual([
    [150, 0],
    [250, 0],
  ]);
});

it('stops at the edge of a window and says why', () => {
  const plan = addWindowAt(room, 200, 0);
  const draft = draftDrag(plan, 410, 150, -300);
  expect(draft.limitReason).toBe('opening_blocks_edit');
  expect(getFloorAreas(applyDraft(plan, draft))).toEqual([245 * 300]);
});

it('stops before the opposite wall and says why', () => {
  const draft = draftDrag(room, 410, 150, -900);
  expect(draft.limitReason).toBe('wall_too_short');
  expect(getFloorAreas(applyDraft(room, draft))).toEqual([5 * 300]);
});

it('stops before a wall that stands inside the room', () => {
  const plan = createPlan([
    RECTANGLE,
    [
      [0, 150],
      [200, 150],
    ],
  ]);
  expect(getCorners(dragWall(plan, 410, 150, -300)).pop()).toEqual([215, 310]);
});

it('stops at the maximum wall length', () => {
  const draft = draftDrag(room, 410, 150, 9000);
  expect(draft.limitReason).toBe('wall_too_long');
  expect(getCorners(applyDraft(room, draft))[3]).toEqual([5000, 310]);
});

it('flattens an L into a rectangle', () => {
  const plan = createPlan([
    [
      [0, 0],
      [200, 0],
      [200, 100],
      [410, 100],
      [410, 310],
      [0, 310],
      [0, 0],
    ],
  ]);
  expect(getFloorAreas(dragWall(plan, 300, 100, 96))).toEqual([400 * 300]);
});

describe('with T-junctions', () => {
  const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
  const withHall = createPlan([
    RECTANGLE,
    RIGHT_ROOM,
    [
      [0, 310],
      [0, 500],
      [720, 500],
      [720, 310],
    ],
    [
      [450, 310],
      [450, 500],
    ],
  ]);

  it('slides a partition along the outer walls', () => {
    const plan = dragWall(rooms, 410, 150, 50);
    expect([getFloorAreas(plan), countWalls(plan)]).toEqual([[250 * 300, 450 * 300], 7]);
  });

  it('moves the whole run', () => {
    expect(getFloorAreas(dragWall(rooms, 200, 0, 50))).toEqual([300 * 350, 400 * 350]);
  });

  it('passes a partition on the other side of the wall', () => {
    expect(getFloorAreas(dragWall(withHall, 410, 150, 100))).toEqual([
      260 * 180,
      200 * 300,
      440 * 180,
      500 * 300,
    ]);
  });

  it('keeps each room in its own colour after passing', () => {
    const plan = dragWall(paintRoom(withHall, 200, 150), 410, 150, 100);
    const redSides = [
      [430, 309],
      [480, 309],
      [600, 309],
      [480, 311],
    ].map(([x, y]) => getColorAt(plan, x, y) === RED);
    expect(redSides).toEqual([true, true, false, false]);
  });

  it('lines up with a partition that it would miss by a remnant', () => {
    const plan = dragWall(withHall, 410, 150, 34);
    expect([getCorners(plan).filter(([x]) => x === 450).length, isEveryWallAxisAligned(plan)]).toEqual([
      3,
      true,
    ]);
  });
});

describe('a split segment', () => {
  const once = getEditedPlan(
    splitWall(paintRoom(room, 200, 150), { ...getSideAt(room, 200, 1), distanceCm: 95 }),
  );
  const split = getEditedPlan(splitWall(once, { ...getSideAt(once, 200, 1), distanceCm: 200 }));
  const bay = dragWall(split, 200, 0, 80);

  it('makes a bay with two return walls', () => {
    expect([getFloorAreas(bay), countWalls(bay)]).toEqual([[400 * 300 + 190 * 80], 8]);
  });

  it('makes a recess', () => {
    expect(getFloorAreas(dragWall(split, 200, 0, -80))).toEqual([400 * 300 - 210 * 80]);
  });

  it('paints the return walls like the room', () => {
    expect([getColorAt(bay, 101, -40), getColorAt(bay, 299, -40)]).toEqual([RED, RED]);
  });

  it('keeps the name of the room', () => {
    const named = getEditedPlan(
      updateRoom(split, { roomId: getRoomAt(split, 200, 150).id, label: 'Lounge' }),
    );
    expect(getRoomAt(dragWall(named, 200, 0, 80), 200, -40).label).toBe('Lounge');
  });

  it('removes the return walls when pushed back', () => {
    expect(getCorners(dragWall(bay, 200, -80, -77))).toEqual(getCorners(split));
  });

  it('turns a bay into a recess when pushed through', () => {
    const plan = dragWall(bay, 200, -80, -160);
    expect([getFloorAreas(plan), getColorAt(plan, 99, 40)]).toEqual([[400 * 300 - 210 * 80], RED]);
  });

  it('extends a corner of the room with one return wall', () => {
    const plan = dragWall(once, 300, 0, 80);
    expect([getFloorAreas(plan), countWalls(plan)]).toEqual([[400 * 300 + 300 * 80], 6]);
  });

  it('does not move by less than a return wall can span', () => {
    expect(dragWall(split, 200, 0, 6)).toBe(split);
  });

  it('stops a recess before the opposite wall', () => {
    const draft = draftDrag(split, 200, 0, -500);
    expect([draft.limitReason, getFloorAreas(applyDraft(split, draft)).length]).toEqual([
      'wall_too_short',
      1,
    ]);
  });
});
