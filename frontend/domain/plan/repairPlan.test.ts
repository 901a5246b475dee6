import { LIMITS } from '@/types/limits.generated';

import {
  createOpening,
  createPlanFromWalls,
  createRoom,
  findPlanViolation,
  getWallLength,
  relocateOpening,
  repairPlan,
} from '.';
import {
  createRectangle,
  createUnrepairedPlan,
  createWallBetween,
  describeWalls,
  drawWalls,
  getFloorAreas,
  getOpeningXRange,
} from './testing/fixtures';

const wall = createWallBetween([0, 0], [500, 0]);

describe('repairPlan', () => {
  it('returns a repaired plan itself', () => {
    const plan = drawWalls(createRectangle([0, 0], [400, 300]));
    expect(repairPlan(plan)).toBe(plan);
  });

  it('keeps the older of two walls that were drawn in the same position', () => {
    const walls = [
      { ...wall, id: 'a', updatedAt: 2 },
      { ...wall, id: 'b', updatedAt: 1 },
    ];
    expect(Object.keys(repairPlan(createUnrepairedPlan({ walls })).walls)).toEqual(['b']);
  });

  it('keeps the later of two rooms that were stored for the same region', () => {
    const { walls, rooms } = drawWalls(createRectangle([0, 0], [400, 300]));
    const [room] = Object.values(rooms);
    const later = { ...room, id: 'later', updatedAt: 5 };
    const plan = repairPlan({ walls, openings: {}, rooms: { ...rooms, later }, items: {} });
    expect(Object.values(plan.rooms).filter(({ isEnclosed }) => isEnclosed)).toEqual([later]);
  });

  it('corrects a colour and a label that the server would reject', () => {
    const room = createRoom({
      polygon: [
        [0, 0],
        [90, 0],
        [0, 90],
      ],
      floorColor: '#aabbcc',
      label: `\n${'é'.repeat(70)}`,
    });
    const plan = repairPlan(createUnrepairedPlan({ rooms: [room] }));
    expect(plan.rooms[room.id]).toMatchObject({ floorColor: '#AABBCC', label: 'é'.repeat(60) });
  });
});

describe('repairPlan with openings', () => {
  const door = createOpening({ wallId: wall.id, offsetCm: 300, widthCm: 100, updatedAt: 1 });
  const repair = (walls, openings = [door]) => repairPlan(createUnrepairedPlan({ walls, openings }));

  it('moves an opening to the segment at its position when its wall was split elsewhere', () => {
    const plan = repair([{ ...wall, x2: 200 }, createWallBetween([200, 0], [500, 0])]);
    expect(getOpeningXRange(plan, door)).toEqual([300, 400]);
  });

  it('slides an opening clear of a wall that cuts it, by the shorter distance', () => {
    expect(getOpeningXRange(repair([wall, createWallBetween([320, 0], [320, 300])]), door)).toEqual([
      320, 420,
    ]);
  });

  it('slides an opening back onto a shortened wall', () => {
    expect(getOpeningXRange(repair([{ ...wall, x2: 150 }]), door)).toEqual([50, 150]);
  });

  it('narrows an opening that is wider than its wall', () => {
    expect(getOpeningXRange(repair([{ ...wall, x2: 70 }]), door)).toEqual([0, 70]);
  });

  it('lowers the sill before it shortens a window', () => {
    const window = createOpening({ wallId: wall.id, type: 'window', offsetCm: 0, heightCm: 120, sillCm: 90 });
    expect(repair([{ ...wall, heightCm: 150 }], [window]).openings[window.id]).toMatchObject({
      heightCm: 120,
      sillCm: 30,
    });
  });

  it('moves the older of two overlapping openings', () => {
    const later = createOpening({ wallId: wall.id, offsetCm: 350, widthCm: 100, updatedAt: 2 });
    const plan = repair([wall], [door, later]);
    expect(plan.openings[later.id]).toBe(later);
    expect(getOpeningXRange(plan, door)).toEqual([250, 350]);
  });

  it('drops an opening whose wall is gone', () => {
    expect(repair([]).openings).toEqual({});
  });

  it('finds the wall that replaced a known one', () => {
    const replacement = createWallBetween([-100, 0], [600, 0]);
    expect(relocateOpening(drawWalls([replacement]), door, wall)).toMatchObject({
      wallId: replacement.id,
      offsetCm: 400,
    });
  });
});

describe('createPlanFromWalls', () => {
  it('closes a room whose walls end on each other’s faces', () => {
    const plan = createPlanFromWalls([
      { x1: -13, y1: 0, x2: 413, y2: 0, thicknessCm: 26 },
      { x1: 400, y1: 13, x2: 400, y2: 313, thicknessCm: 26 },
      { x1: 387, y1: 300, x2: 13, y2: 300, thicknessCm: 26 },
      { x1: 0, y1: 313, x2: 0, y2: 13, thicknessCm: 26 },
    ]);
    expect(Object.keys(plan.walls)).toHaveLength(4);
    expect(getFloorAreas(plan)).toEqual([374 * 274]);
  });

  it('lines up two nearly aligned partitions halfway between them', () => {
    const plan = createPlanFromWalls([
      wall,
      createWallBetween([200, 0], [200, 300]),
      createWallBetween([208, 0], [208, -300]),
    ]);
    expect(describeWalls(plan)).toEqual(['0,0 204,0', '204,0 204,-300', '204,0 204,300', '204,0 500,0']);
  });

  it('splits an over-long wall into equal segments', () => {
    const plan = createPlanFromWalls([createWallBetween([0, 0], [12_000, 0])]);
    expect(Object.values(plan.walls).map(getWallLength)).toEqual([4000, 4000, 4000]);
  });

  it.each([
    [1, 5],
    [200, 60],
    [NaN, 10],
  ])('brings the thickness %d to %d', (thicknessCm, expectedCm) => {
    expect(createPlanFromWalls([{ ...wall, thicknessCm }]).walls[wall.id].thicknessCm).toBe(expectedCm);
  });

  it('drops a wall with a coordinate that is not finite', () => {
    expect(createPlanFromWalls([{ ...wall, x2: Infinity }]).walls).toEqual({});
  });

  it('stays within the wall limit when crossings would multiply the walls', () => {
    const offsets = Array.from({ length: 60 }, (_, index) => index * 50);
    const plan = createPlanFromWalls(
      offsets.flatMap((offset) => [
        createWallBetween([offset, 0], [offset, 3000]),
        createWallBetween([0, offset], [3000, offset]),
      ]),
    );
    expect(findPlanViolation(plan)).toBeNull();
    expect(Object.keys(plan.walls).length).toBeGreaterThan(LIMITS.maxWallCount / 2);
  });
});
