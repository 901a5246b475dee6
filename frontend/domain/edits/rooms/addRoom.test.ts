import { EMPTY_PLAN, getPlanGeometry } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import {
  addAdjacentRoom,
  addRoomShape,
  draftAddRectangularRoom,
  getRoomShapeOutline,
  type RoomDirection,
  type RoomShape,
} from '..';
import {
  applyDraft,
  assertApplied,
  countWalls,
  createPlan,
  getClearLengths,
  getEditedPlan,
  getFloorAreas,
  getRoomAt,
  getWallAt,
  isEveryWallAxisAligned,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const room = createPlan([RECTANGLE]);
const roomId = getRoomAt(room, 200, 150).id;

function createRectangle(widthCm: number, depthCm: number): RoomShape {
  return { type: 'rectangle', widthCm, depthCm };
}

describe('a dragged rectangle', () => {
  const dragRoom = (plan: Plan, [x1, y1]: number[], [x2, y2]: number[]) =>
    applyDraft(plan, draftAddRectangularRoom(plan, { cornerA: { x: x1, y: y1 }, cornerB: { x: x2, y: y2 } }));

  it('is a room whichever way it is dragged', () => {
    expect(getFloorAreas(dragRoom(EMPTY_PLAN, [410, 0], [0, 310]))).toEqual([400 * 300]);
  });

  it('shares the wall that it is drawn against', () => {
    const plan = dragRoom(room, [410, 0], [720, 310]);
    expect([countWalls(plan), getFloorAreas(plan)]).toEqual([7, [300 * 300, 400 * 300]]);
  });

  it('adds nothing when it has no inside', () => {
    expect(dragRoom(EMPTY_PLAN, [0, 0], [400, 12])).toBe(EMPTY_PLAN);
  });
});

describe('a room by its inside sizes', () => {
  it.each([
    ['rectangle', [400, 400, 600, 600]],
    ['L', [150, 200, 250, 400, 400, 600]],
    ['U', [150, 150, 200, 200, 200, 400, 400, 600]],
    ['T', [150, 150, 200, 200, 200, 250, 250, 600]],
  ] as const)('has exact faces as %s', (type, expectedLengths) => {
    const shape = { type, widthCm: 600, depthCm: 400, notchWidthCm: 200, notchDepthCm: 150 };
    const result = assertApplied(addRoomShape(EMPTY_PLAN, { shape }));
    expect(getClearLengths(result.plan, result.roomId)).toEqual(expectedLengths);
  });

  it('takes its name', () => {
    const result = assertApplied(
      addRoomShape(EMPTY_PLAN, { shape: createRectangle(400, 300), label: ' Study ' }),
    );
    expect(result.plan.rooms[result.roomId].label).toBe('Study');
  });

  it('locks the top and left walls', () => {
    const plan = getEditedPlan(addRoomShape(EMPTY_PLAN, { shape: createRectangle(400, 300) }));
    const locks = [
      [200, 0],
      [0, 150],
      [400, 150],
      [200, 300],
    ].map(([x, y]) => getWallAt(plan, x, y).lockedLength?.lengthCm);
    expect(locks).toEqual([400, 300, undefined, undefined]);
  });

  it('is centred on a free spot', () => {
    const result = assertApplied(
      addRoomShape(room, { shape: createRectangle(200, 200), center: { x: 1000, y: 1000 } }),
    );
    expect(getPlanGeometry(result.plan).rooms.get(result.roomId)?.floorRings[0]).toContainEqual({
      x: 900,
      y: 900,
    });
  });

  it('goes against the right of the plan when the spot is taken', () => {
    const result = assertApplied(
      addRoomShape(room, { shape: createRectangle(200, 300), center: { x: 200, y: 150 } }),
    );
    expect([getRoomAt(result.plan, 500, 150).id, countWalls(result.plan)]).toEqual([result.roomId, 7]);
  });

  it('has no outline when the notch leaves no room', () => {
    expect(
      getRoomShapeOutline({ type: 'T', widthCm: 400, depthCm: 400, notchWidthCm: 200, notchDepthCm: 100 }),
    ).toBeNull();
  });

  it('is refused beyond the maximum wall length', () => {
    expect(addRoomShape(EMPTY_PLAN, { shape: createRectangle(6000, 300) })).toEqual({
      status: 'refused',
      reason: 'wall_too_long',
    });
  });
});

describe('a room beside another', () => {
  it.each([
    ['right', 'start', 420, 10],
    ['left', 'end', -10, 300],
    ['up', 'start', 10, -10],
    ['down', 'end', 400, 320],
  ] as const)('goes %s, aligned at the %s', (direction, alignment, x, y) => {
    const result = assertApplied(
      addAdjacentRoom(room, { roomId, direction, alignment, shape: createRectangle(250, 200) }),
    );
    expect(getRoomAt(result.plan, x, y).id).toBe(result.roomId);
    expect([countWalls(result.plan), getFloorAreas(result.plan)]).toEqual([8, [250 * 200, 400 * 300]]);
  });

  it.each([291, 296, 299, 302, 305, 309])(
    'keeps both sizes exact when it is %d deep beside a room 300 deep',
    (depthCm) => {
      const plan = getEditedPlan(
        addAdjacentRoom(room, {
          roomId,
          direction: 'right',
          alignment: 'start',
          shape: createRectangle(250, depthCm),
        }),
      );
      expect([getFloorAreas(plan), isEveryWallAxisAligned(plan)]).toEqual([[250 * depthCm, 400 * 300], true]);
    },
  );

  it('is refused where there is a room already', () => {
    const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
    const parameters = {
      roomId: getRoomAt(rooms, 200, 150).id,
      direction: 'right',
      alignment: 'start',
    } as const;
    expect(addAdjacentRoom(rooms, { ...parameters, shape: createRectangle(200, 200) })).toEqual({
      status: 'refused',
      reason: 'rooms_overlap',
    });
  });

  it('builds up a flat room by room with every size exact', () => {
    const living = assertApplied(addRoomShape(EMPTY_PLAN, { shape: createRectangle(445, 595) }));
    const addRoom = (plan: Plan, neighborId: string, direction: RoomDirection, shape: RoomShape) =>
      assertApplied(addAdjacentRoom(plan, { roomId: neighborId, direction, alignment: 'start', shape }));
    const bedroom = addRoom(living.plan, living.roomId, 'right', createRectangle(305, 375));
    const bathroom = addRoom(bedroom.plan, bedroom.roomId, 'down', createRectangle(298, 205));
    const kitchen = addRoom(bathroom.plan, living.roomId, 'down', createRectangle(441, 285));
    expect(getFloorAreas(kitchen.plan)).toEqual([298 * 205, 305 * 375, 441 * 285, 445 * 595]);
  });
});
