import {
  addSolidBlock,
  deleteRoom,
  draftMoveSolidBlock,
  findSolidBlockOfWall,
  getSolidBlockSize,
  resizeSolidBlock,
} from '..';
import {
  addWindowAt,
  applyDraft,
  assertApplied,
  countWalls,
  createPlan,
  getClearLengthAt,
  getEditedPlan,
  getFloorAreas,
  getRoomAt,
  getSideAt,
  getWallAt,
  RECTANGLE,
} from '../testing/planFixtures';

const ROOM_AREA_CM2 = 400 * 300;
const room = createPlan([RECTANGLE]);
const center = { x: 205, y: 155 };
const againstWall = getSideAt(room, 1, 150);

describe.each([
  ['a column', undefined],
  ['a chimney breast', againstWall],
])('%s', (_name, host) => {
  const { plan, roomId } = assertApplied(
    addSolidBlock(room, { center, widthCm: 120, depthCm: 40, againstWall: host }),
  );

  it('takes exactly its outside size from the floor', () => {
    expect(getFloorAreas(plan)).toEqual([ROOM_AREA_CM2 - 120 * 40]);
  });

  it('reports the typed size', () => {
    expect(getSolidBlockSize(plan, roomId)).toEqual({ widthCm: 120, depthCm: 40 });
  });

  it('is resized as one thing', () => {
    const resized = getEditedPlan(resizeSolidBlock(plan, { roomId, widthCm: 90, depthCm: 15 }));
    expect([getSolidBlockSize(resized, roomId), getFloorAreas(resized)]).toEqual([
      { widthCm: 90, depthCm: 15 },
      [ROOM_AREA_CM2 - 90 * 15],
    ]);
  });

  it('is deleted as one thing', () => {
    const deleted = getEditedPlan(deleteRoom(plan, { roomId }));
    expect([countWalls(deleted), Object.keys(deleted.rooms), getFloorAreas(deleted)]).toEqual([
      4,
      Object.keys(room.rooms),
      [ROOM_AREA_CM2],
    ]);
  });

  it('cannot be resized through a wall', () => {
    expect(resizeSolidBlock(plan, { roomId, widthCm: 120, depthCm: 900 }).status).toBe('refused');
  });

  it('stays whole when dragged at a wall', () => {
    const moved = applyDraft(plan, draftMoveSolidBlock(plan, { roomId, offset: { x: 0, y: 150 } }));
    expect([getSolidBlockSize(moved, roomId), getFloorAreas(moved)]).toEqual([
      { widthCm: 120, depthCm: 40 },
      [ROOM_AREA_CM2 - 120 * 40],
    ]);
  });
});

it('makes the smallest column', () => {
  expect(getFloorAreas(getEditedPlan(addSolidBlock(room, { center, widthCm: 15, depthCm: 15 })))).toEqual([
    ROOM_AREA_CM2 - 15 * 15,
  ]);
});

it('keeps a column solid when it moves clear of its old position', () => {
  const { plan, roomId } = assertApplied(addSolidBlock(room, { center, widthCm: 30, depthCm: 30 }));
  const moved = applyDraft(plan, draftMoveSolidBlock(plan, { roomId, offset: { x: 100, y: 50 } }));
  expect(getRoomAt(moved, 305, 205)).toMatchObject({ id: roomId, kind: 'solid' });
});

describe('against a wall', () => {
  const { plan, roomId } = assertApplied(
    addSolidBlock(room, { center, widthCm: 120, depthCm: 40, againstWall }),
  );

  it('slides along that wall only', () => {
    const moved = applyDraft(plan, draftMoveSolidBlock(plan, { roomId, offset: { x: 80, y: -30 } }));
    expect([getClearLengthAt(moved, 1, 30), getSolidBlockSize(moved, roomId)?.depthCm]).toEqual([60, 40]);
  });

  it('owns its front but not the wall behind it', () => {
    expect([42, 0].map((x) => findSolidBlockOfWall(plan, getWallAt(plan, x, 155).id))).toEqual([
      roomId,
      null,
    ]);
  });

  it('is refused over a window', () => {
    expect(
      addSolidBlock(addWindowAt(room, 0, 150), { center, widthCm: 120, depthCm: 40, againstWall }),
    ).toEqual({ status: 'refused', reason: 'opening_blocks_edit' });
  });
});

it('refuses a column across a wall', () => {
  expect(addSolidBlock(room, { center: { x: 0, y: 150 }, widthCm: 40, depthCm: 40 })).toEqual({
    status: 'refused',
    reason: 'rooms_overlap',
  });
});
