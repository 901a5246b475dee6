import { draftAddWall, draftMoveWall } from '..';
import {
  applyDraft,
  createPlan,
  getClearLengthAt,
  getClearLengths,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getRoomAt,
  getWallAt,
  RECTANGLE,
} from '../testing/planFixtures';
import { typeLength } from '../testing/typeLength';

describe('a length that contradicts a locked one', () => {
  const locked = getEditedPlan(typeLength(createPlan([RECTANGLE]), [200, 1], 420));

  it('is refused until the user chooses', () => {
    expect(typeLength(locked, [200, 309], 440, 'start')).toEqual({
      status: 'refused',
      reason: 'locked_length_conflict',
    });
  });

  it('turns only the wall at the moving end to keep both', () => {
    const plan = getEditedPlan(typeLength(locked, [200, 309], 440, 'start', 'keepBoth'));
    expect([getClearLengthAt(plan, 200, 1), getClearLengthAt(plan, 200, 309)]).toEqual([420, 440]);
    expect(getCorners(plan).slice(0, 2)).toEqual([
      [0, 0],
      [0, 310],
    ]);
  });

  it('changes and unlocks the other length to keep the room square', () => {
    const plan = getEditedPlan(typeLength(locked, [200, 309], 440, 'start', 'keepSquare'));
    expect(getFloorAreas(plan)).toEqual([440 * 300]);
    expect(getWallAt(plan, 200, 0).lockedLength).toBeNull();
  });

  it('can give all four walls their own length', () => {
    let plan = getEditedPlan(typeLength(locked, [1, 150], 305, 'start', 'keepBoth'));
    plan = getEditedPlan(typeLength(plan, [429, 150], 298, 'end', 'keepBoth'));
    plan = getEditedPlan(typeLength(plan, [200, 300], 426, 'start', 'keepBoth'));
    expect(getClearLengths(plan, getRoomAt(plan, 50, 50).id)).toEqual([298, 305, 420, 426]);
  });

  it('does not arise in a room that is already out of square, whose slanted wall takes it up', () => {
    const slanted = getEditedPlan(typeLength(locked, [200, 309], 520, 'start', 'keepBoth'));
    const plan = getEditedPlan(typeLength(slanted, [200, 309], 560, 'start'));
    expect(
      [
        [200, 1],
        [1, 150],
        [200, 309],
      ].map(([x, y]) => getClearLengthAt(plan, x, y)),
    ).toEqual([420, 300, 560]);
  });

  it('does not arise when the locked wall itself is retyped', () => {
    expect(getFloorAreas(getEditedPlan(typeLength(locked, [200, 1], 440)))).toEqual([440 * 300]);
  });
});

describe('a lock', () => {
  const locked = getEditedPlan(typeLength(createPlan([RECTANGLE]), [200, 1], 420));
  const dragWall = (x: number, y: number) =>
    applyDraft(locked, draftMoveWall(locked, { wallId: getWallAt(locked, x, y).id, distanceCm: 50 }));

  it('is released by a drag that changes the length', () => {
    expect(getWallAt(dragWall(430, 150), 200, 0).lockedLength).toBeNull();
  });

  it('passes to the opposite wall when a wall inside the room splits its face', () => {
    const plan = applyDraft(
      locked,
      draftAddWall(locked, { start: { x: 200, y: 0 }, end: { x: 200, y: 100 }, kind: 'wall' }),
    );
    expect(getWallAt(plan, 200, 310).lockedLength).toEqual({ side: 'right', lengthCm: 420 });
  });

  it('survives a drag that moves the wall whole', () => {
    expect(getWallAt(dragWall(200, 0), 200, -50).lockedLength).toEqual({ side: 'right', lengthCm: 420 });
  });
});

describe('two partitions on either side of a wall', () => {
  function createRooms(lowerPartitionX: number) {
    const plan = createPlan([
      [
        [0, 0],
        [720, 0],
        [720, 620],
        [0, 620],
        [0, 0],
      ],
      [
        [0, 310],
        [720, 310],
      ],
      [
        [410, 0],
        [410, 310],
      ],
      [
        [lowerPartitionX, 310],
        [lowerPartitionX, 620],
      ],
    ]);
    return getEditedPlan(typeLength(plan, [100, 1], 420, 'start'));
  }

  it('are staggered when they were in line and their rooms get different widths', () => {
    const plan = getEditedPlan(typeLength(createRooms(410), [100, 619], 380, 'start'));
    expect(getFloorAreas(plan)).toEqual([300 * 300, 340 * 300, 380 * 300, 420 * 300]);
  });

  it('cannot be staggered by less than the minimum wall length', () => {
    expect(typeLength(createRooms(300), [100, 619], 416, 'start')).toEqual({
      status: 'refused',
      reason: 'wall_too_short',
    });
  });
});
